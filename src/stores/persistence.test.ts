import { deleteShortcut, insertShortcut } from '@/domain/shortcutProfile';
import { Database, NewerDatabaseError } from '@/services/database/Database';

import { FakeDevice } from '../../dev/testing/FakeDevice';
import { createStores } from './createStores';

const HOST = { name: 'Studio PC', os: 'windows' as const, addresses: [] };
const CREDENTIALS = { hostId: 'studio', deviceId: 'first', pairKey: new Uint8Array([1, 2, 3]) };
const NEW_CREDENTIALS = {
  hostId: 'studio',
  deviceId: 'second',
  pairKey: new Uint8Array([4, 5, 6]),
};

let device: FakeDevice;

beforeEach(() => {
  device = new FakeDevice();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

/** Returns the state that a new process loads from `device`. */
async function startApp() {
  const stores = await createStores(device);
  return {
    stores,
    ...stores.computerStore.getState(),
    ...stores.settingsStore.getState(),
    ...stores.shortcutStore.getState(),
  };
}

async function startPairedApp() {
  const app = await startApp();
  return { ...app, computer: await app.savePairing(HOST, CREDENTIALS) };
}

describe('computers', () => {
  it.each(['工作室 🎨', 'مكتب', `'); DROP TABLE computers; --`])(
    'keeps the name %j',
    async (name) => {
      const { computer, updateComputer } = await startPairedApp();

      await updateComputer(computer.id, { name });

      expect((await startApp()).computers).toMatchObject([{ name }]);
    },
  );

  it('deletes the pair key with the computer', async () => {
    const { computer, forgetComputer } = await startPairedApp();

    await forgetComputer(computer);

    expect(device.secureItems.size).toBe(0);
  });

  it('keeps the name when the computer is paired again', async () => {
    const { computer, updateComputer, savePairing } = await startPairedApp();
    await updateComputer(computer.id, { name: 'Upstairs' });

    await savePairing(HOST, NEW_CREDENTIALS);

    expect((await startApp()).computers).toMatchObject([{ name: 'Upstairs', deviceId: 'second' }]);
  });

  it('replaces the pair key when the computer is paired again', async () => {
    const { savePairing } = await startPairedApp();

    await savePairing(HOST, NEW_CREDENTIALS);

    expect([...device.secureItems.values()]).toEqual(['BAUG']);
  });
});

describe('shortcuts', () => {
  it('keeps a new shortcut at its index', async () => {
    const shortcut = { id: '7', label: '100', keys: ['Control', 'Numpad5'], mode: 'hold' };
    const { updateProfile } = await startApp();

    await updateProfile('mac', (profile) => insertShortcut(profile, shortcut, 2));

    expect((await startApp()).profiles.mac.shortcuts[2]).toEqual(shortcut);
  });

  it('keeps a label in another script', async () => {
    const shortcut = { id: '7', label: 'Слой 🎨', keys: ['N'], mode: 'tap' };
    const { updateProfile } = await startApp();

    await updateProfile('mac', (profile) => insertShortcut(profile, shortcut, 0));

    expect((await startApp()).profiles.mac.shortcuts[0].label).toBe('Слой 🎨');
  });

  it('leaves the other operating systems unchanged', async () => {
    const { updateProfile } = await startApp();

    await updateProfile('mac', (profile) => deleteShortcut(profile, 'brush'));

    expect((await startApp()).profiles.windows.shortcuts).toHaveLength(6);
  });

  it('does not restore the defaults to an emptied list', async () => {
    const { updateProfile } = await startApp();

    await updateProfile('mac', (profile) => ({ ...profile, shortcuts: [] }));

    expect((await startApp()).profiles.mac.shortcuts).toEqual([]);
  });
});

describe('a write that fails', () => {
  async function failRename() {
    const { computer, updateComputer, stores } = await startPairedApp();
    device.failStorageAfter(0);
    await updateComputer(computer.id, { name: 'Upstairs' });
    return stores;
  }

  it('is reverted in the store', async () => {
    const { computerStore } = await failRename();

    expect(computerStore.getState().computers).toMatchObject([{ name: 'Studio PC' }]);
  });

  it('is reverted together with an overlapping write that also fails', async () => {
    const { computer, updateComputer, stores } = await startPairedApp();
    device.failStorageAfter(0);

    await Promise.all([
      updateComputer(computer.id, { name: 'Upstairs' }),
      updateComputer(computer.id, { name: 'Downstairs' }),
    ]);

    expect(stores.computerStore.getState().computers).toMatchObject([{ name: 'Studio PC' }]);
  });

  it('does not revert a later write that succeeds', async () => {
    const { computer, updateComputer, stores } = await startPairedApp();
    jest.spyOn(Database.prototype, 'runStatements').mockRejectedValueOnce(new Error('disk full'));

    await Promise.all([
      updateComputer(computer.id, { name: 'Upstairs' }),
      updateComputer(computer.id, { name: 'Downstairs' }),
    ]);

    expect(stores.computerStore.getState().computers).toMatchObject([{ name: 'Downstairs' }]);
  });

  it('shows a toast', async () => {
    const { toastStore } = await failRename();

    expect(toastStore.getState().toast.message).toBe(
      'Couldn’t save. Free some storage and try again.',
    );
  });
});

describe('a process that is killed during a write', () => {
  it.each([0, 1, 2, 3, 4, 5])(
    'keeps every shortcut after %i operations',
    async (operationCount) => {
      const { updateProfile } = await startApp();
      await updateProfile('windows', (profile) => deleteShortcut(profile, 'brush'));

      device.failStorageAfter(operationCount);
      await updateProfile('windows', (profile) => deleteShortcut(profile, 'eraser'));

      expect((await startApp()).profiles.windows.shortcuts).toHaveLength(5);
    },
  );

  it.each([
    [0, 'first', 'AQID'],
    [1, 'first', 'AQID'],
    [2, 'first', 'AQID'],
    [3, 'first', 'AQID'],
    [4, 'second', 'BAUG'],
  ])(
    'keeps a computer with its matching key after %i operations',
    async (operationCount, deviceId, pairKey) => {
      const { savePairing } = await startPairedApp();

      device.failStorageAfter(operationCount);
      await savePairing(HOST, NEW_CREDENTIALS);

      const [computer] = (await startApp()).computers;
      expect([computer.deviceId, device.secureItems.get(computer.pairKeyId)]).toEqual([
        deviceId,
        pairKey,
      ]);
    },
  );
});

describe('a database from a newer version', () => {
  beforeEach(async () => {
    await startPairedApp();
    await (await device.openDatabase()).execAsync('PRAGMA user_version = 99');
  });

  it('is refused', async () => {
    await expect(startApp()).rejects.toThrow(NewerDatabaseError);
  });

  it('keeps its rows', async () => {
    await startApp().catch(() => {});

    const connection = await device.openDatabase();
    expect(await connection.getAllAsync('SELECT name FROM computers', [])).toEqual([
      { name: 'Studio PC' },
    ]);
  });
});
