import { pino } from 'pino';

import { FakeAdbServer } from '../../../dev/adb/FakeAdbServer';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { startDiscovery } from './startDiscovery';

const PIXEL = { serial: 'A1', model: 'Pixel_9', state: 'device' };
const REVERSE_PORT = 'tcp:41735;tcp:4000';

let adbServer;
let discovery;

beforeEach(async () => {
  adbServer = await FakeAdbServer.start();
});

afterEach(async () => {
  await discovery.close();
  await adbServer.close();
});

function startLoopbackDiscovery(host = '127.0.0.1') {
  const logger = pino({ enabled: false });
  discovery = startDiscovery({ host, port: 4000, adbServerPort: adbServer.port, logger });
}

function waitForServerStatus(status) {
  return waitUntil(() => discovery.getState().usb.status === status);
}

function waitForDeviceStatus(serial, status) {
  return waitUntil(() =>
    discovery
      .getState()
      .usb.devices?.find((device) => device.serial === serial && device.status === status),
  );
}

it('forwards the default port of a device that was plugged in before the start', async () => {
  adbServer.plugDevice(PIXEL);

  startLoopbackDiscovery();

  await waitForDeviceStatus('A1', 'forwarded');
  expect(adbServer.listReversePorts('A1')).toEqual([REVERSE_PORT]);
});

it('reports USB as disabled when the companion does not listen where adb connects', () => {
  startLoopbackDiscovery('127.0.0.2');

  expect(discovery.getState().usb).toEqual({ status: 'disabled' });
});

describe('while the adb server runs', () => {
  beforeEach(async () => {
    startLoopbackDiscovery();
    await waitForServerStatus('tracking');
  });

  it('reports the model of a forwarded device', async () => {
    adbServer.plugDevice(PIXEL);

    expect((await waitForDeviceStatus('A1', 'forwarded')).model).toBe('Pixel 9');
  });

  it('reports an unauthorised device', async () => {
    adbServer.plugDevice({ ...PIXEL, state: 'unauthorized' });

    const device = await waitUntil(() => discovery.getState().usb.devices[0]);
    expect(device).toEqual({ serial: 'A1', model: null, status: 'unauthorized' });
  });

  it('forwards the port once the device is authorised', async () => {
    adbServer.plugDevice({ ...PIXEL, state: 'unauthorized' });
    await waitForDeviceStatus('A1', 'unauthorized');

    adbServer.authorizeDevice('A1');

    await waitForDeviceStatus('A1', 'forwarded');
    expect(adbServer.listReversePorts('A1')).toEqual([REVERSE_PORT]);
  });

  it('forwards the port again when the device is replugged', async () => {
    adbServer.plugDevice(PIXEL);
    await waitForDeviceStatus('A1', 'forwarded');

    adbServer.unplugDevice('A1');
    adbServer.plugDevice(PIXEL);

    expect(await waitUntil(() => adbServer.listReversePorts('A1')[0])).toBe(REVERSE_PORT);
  });

  it('does not forward a port again when another device appears', async () => {
    adbServer.plugDevice(PIXEL);
    await waitForDeviceStatus('A1', 'forwarded');

    adbServer.plugDevice({ ...PIXEL, serial: 'B2' });

    await waitForDeviceStatus('B2', 'forwarded');
    expect(adbServer.listReversePorts('A1')).toEqual([REVERSE_PORT]);
  });

  it('retries a reverse port that the device refused', async () => {
    adbServer.shouldRefuseReversePorts = true;
    adbServer.plugDevice(PIXEL);
    await waitForDeviceStatus('A1', 'failed');

    adbServer.shouldRefuseReversePorts = false;

    await waitForDeviceStatus('A1', 'forwarded');
    expect(adbServer.listReversePorts('A1')).toEqual([REVERSE_PORT]);
  });

  it('forwards the port again after the adb server restarts', async () => {
    adbServer.plugDevice(PIXEL);
    await waitForDeviceStatus('A1', 'forwarded');
    adbServer.kill();
    await waitForServerStatus('noServer');

    adbServer.restart();
    adbServer.plugDevice(PIXEL);

    await waitForDeviceStatus('A1', 'forwarded');
    expect(adbServer.listReversePorts('A1')).toEqual([REVERSE_PORT]);
  });
});
