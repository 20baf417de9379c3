import { FakeDevice } from '../../dev/testing/FakeDevice';
import { waitUntil } from '../../dev/testing/waitUntil';
import { createStores } from './createStores';

it.each([
  ['is missing', () => Promise.resolve(null)],
  ['cannot be decrypted', () => Promise.reject(new Error('keystore failed'))],
])('ends as keyRefused when the pair key %s', async (_condition, getItem) => {
  const device = new FakeDevice();
  const { computerStore, sessionStore } = await createStores(device);
  const computer = await computerStore
    .getState()
    .savePairing(
      { name: 'Studio PC', os: 'windows', addresses: [] },
      { hostId: 'studio', deviceId: 'tablet', pairKey: new Uint8Array(32) },
    );
  device.secureStorage.getItem = getItem;

  sessionStore.getState().connect(computer);
  await waitUntil(() => sessionStore.getState().state === 'ended');

  expect(sessionStore.getState().endReason).toBe('keyRefused');
});
