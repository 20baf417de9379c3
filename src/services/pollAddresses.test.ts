import { fetchHostInfo } from '@/api/fetchHostInfo';

import { addCleanup } from '../../dev/testing/addCleanup';
import { getLoopbackAddress } from '../../dev/testing/getLoopbackAddress';
import { installFakeClock } from '../../dev/testing/installFakeClock';
import { pollAddresses } from './pollAddresses';

jest.mock('@/api/fetchHostInfo');

const REQUEST_TIMEOUT_MS = 3_000;
const FIFTY_PORTS = Array.from({ length: 50 }, (_, index) => 1_000 + index);

function pollSilentPorts(ports: number[]) {
  installFakeClock();
  jest
    .mocked(fetchHostInfo)
    .mockReset()
    .mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS, null)),
    );
  const onResult = jest.fn();
  const stopPolling = pollAddresses(() => ports.map((port) => getLoopbackAddress(port)), onResult);
  addCleanup(stopPolling);
  return { onResult, stopPolling };
}

it('sends one request to an address that is listed twice', () => {
  pollSilentPorts([1_000, 1_000]);

  expect(fetchHostInfo).toHaveBeenCalledTimes(1);
});

it('has at most 32 requests pending', () => {
  pollSilentPorts(FIFTY_PORTS);

  expect(fetchHostInfo).toHaveBeenCalledTimes(32);
});

it('reports every address of a long list', async () => {
  const { onResult } = pollSilentPorts(FIFTY_PORTS);

  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

  expect(onResult).toHaveBeenCalledTimes(50);
});

it('sends no further request once it is stopped', async () => {
  const { stopPolling } = pollSilentPorts(FIFTY_PORTS);

  stopPolling();
  await jest.runAllTimersAsync();

  expect(fetchHostInfo).toHaveBeenCalledTimes(32);
});

it('reports no result once it is stopped', async () => {
  const { onResult, stopPolling } = pollSilentPorts([1_000]);

  stopPolling();
  await jest.runAllTimersAsync();

  expect(onResult).not.toHaveBeenCalled();
});
