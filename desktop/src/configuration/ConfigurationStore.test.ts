import { mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '../../../dev/testing/createTemporaryDirectory';
import { installFakeClock } from '../../../dev/testing/installFakeClock';
import { StartupError } from '../StartupError';
import { ConfigurationStore } from './ConfigurationStore';

const DEVICE_ID = '22222222-2222-4222-8222-222222222222';
const SAVED_FILE = `{
  "formatVersion": 1,
  "hostId": "11111111-1111-4111-8111-111111111111",
  "pairedDevices": [{
    "deviceId": "${DEVICE_ID}",
    "name": "タブレット 🎨",
    "pairKey": "AwMDAwMDAwMDAwMDAwMDAwMDAwMDAwMDAwMDAwMDAwM=",
    "lastUsedAt": "2026-03-01T10:00:00.000Z"
  }]
}`;
const UNUSABLE_FILES = [
  ['is empty', '', 'is damaged'],
  ['is truncated', SAVED_FILE.slice(0, 120), 'is damaged'],
  ['has a short key', SAVED_FILE.replace('AwMD', ''), 'is damaged'],
  ['has a newer format', '{"formatVersion":2}', 'newer version of Nibwire'],
];
const itWithFileModes = process.platform === 'win32' ? it.skip : it;

let directory;
let filePath;
beforeEach(() => {
  directory = createTemporaryDirectory();
  filePath = join(directory, 'configuration.json');
});

function openStore(content = SAVED_FILE) {
  writeFileSync(filePath, content);
  return new ConfigurationStore(directory);
}

describe('ConfigurationStore', () => {
  it('keeps the hostId that it generated', () => {
    const { hostId } = new ConfigurationStore(directory);
    expect(new ConfigurationStore(directory).hostId).toBe(hostId);
  });

  it('lists the saved devices without their keys', () => {
    expect(openStore().listDevices()).toEqual([
      { deviceId: DEVICE_ID, name: 'タブレット 🎨', lastUsedAt: '2026-03-01T10:00:00.000Z' },
    ]);
  });

  it('reads a file that an editor saved with a byte order mark', () => {
    expect(openStore(`\uFEFF${SAVED_FILE}`).listDevices()).toHaveLength(1);
  });

  it('saves the key of an added device', () => {
    const credentials = openStore().addDevice('Phone');
    expect(new ConfigurationStore(directory).findDevice(credentials.deviceId)).toEqual({
      name: 'Phone',
      credentials,
    });
  });

  it('saves a removal', () => {
    openStore().removeDevice(DEVICE_ID);
    expect(new ConfigurationStore(directory).listDevices()).toEqual([]);
  });

  it('saves the time of the last use', () => {
    installFakeClock();
    jest.setSystemTime(new Date('2026-04-02T08:30:00Z'));
    openStore().recordDeviceUse(DEVICE_ID);
    const [device] = new ConfigurationStore(directory).listDevices();
    expect(device.lastUsedAt).toBe('2026-04-02T08:30:00.000Z');
  });

  it('keeps a device that another instance added', () => {
    const store = openStore();
    new ConfigurationStore(directory).addDevice('Phone');

    store.removeDevice(DEVICE_ID);

    expect(new ConfigurationStore(directory).listDevices()).toMatchObject([{ name: 'Phone' }]);
  });

  it('does not restore a device that another instance removed', () => {
    const store = openStore();
    new ConfigurationStore(directory).removeDevice(DEVICE_ID);

    store.recordDeviceUse(DEVICE_ID);

    expect(new ConfigurationStore(directory).listDevices()).toEqual([]);
  });

  itWithFileModes('makes the file readable by its owner only', () => {
    openStore().addDevice('Phone');
    expect(statSync(filePath).mode & 0o777).toBe(0o600);
  });

  it.each(UNUSABLE_FILES)('names the cause when the file %s', (_case, content, expectedMessage) => {
    expect(() => openStore(content)).toThrow(expectedMessage);
  });

  it.each(UNUSABLE_FILES)('does not overwrite a file that %s', (_case, content) => {
    expect(() => openStore(content)).toThrow(StartupError);
    expect(readFileSync(filePath, 'utf8')).toBe(content);
  });

  it('throws a StartupError when the file cannot be read', () => {
    mkdirSync(filePath);
    expect(() => new ConfigurationStore(directory)).toThrow(StartupError);
  });

  it('does not list a device that it could not save', () => {
    const store = new ConfigurationStore(directory);
    rmSync(filePath);
    mkdirSync(filePath);
    expect(() => store.addDevice('Phone')).toThrow();
    expect(store.listDevices()).toEqual([]);
  });
});
