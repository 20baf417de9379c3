import { renderHook, waitFor } from '@testing-library/react-native';

import { FakeDevice } from '../../dev/testing/FakeDevice';
import { useStartup } from './useStartup';

async function mountAndGetStores(device: FakeDevice) {
  const { result, unmount } = renderHook(() => useStartup(device));
  await waitFor(() => expect(result.current.result).toHaveProperty('stores'), { timeout: 15_000 });
  unmount();
  return result.current.result.stores;
}

it('keeps its stores when the app is mounted again', async () => {
  const device = new FakeDevice();
  const firstStores = await mountAndGetStores(device);

  expect(await mountAndGetStores(device)).toBe(firstStores);
});
