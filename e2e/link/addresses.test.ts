import { addCleanup } from '../../dev/testing/addCleanup';
import { createTestClient, waitForSessionState } from '../../dev/testing/connectClient';
import { getLoopbackAddress } from '../../dev/testing/getLoopbackAddress';
import { installFakeClock } from '../../dev/testing/installFakeClock';
import { startRawCompanion } from '../../dev/testing/rawLink/startRawCompanion';
import {
  startPairedComputer,
  startTestComputer,
  startTestProxy,
} from '../../dev/testing/startTestSession';
import { waitUntil } from '../../dev/testing/waitUntil';

let computer;
beforeEach(async () => {
  installFakeClock();
  computer = await startPairedComputer();
});

/** Another address of the computer. `hasEvent` tells whether an event has entered it. */
async function startRoute(link) {
  let traffic = '';
  const proxy = await startTestProxy(computer.port, { onData: (data) => (traffic += data) });
  return {
    ...proxy,
    address: getLoopbackAddress(proxy.port, link),
    hasEvent: (event) => traffic.includes(event),
  };
}

function connectToAddresses(addresses, preferredLink = 'auto') {
  const { controller, target } = createTestClient(computer);
  addCleanup(() => controller.disconnect());
  controller.setPreferredLink(preferredLink);
  controller.connect({ ...target, getAddresses: () => addresses });
  return controller;
}

const waitForAddress = async (controller) =>
  (await waitForSessionState(controller, 'streaming')).address;

describe('a computer with several addresses', () => {
  it('is reached at the one that answers', async () => {
    const [vpn, ethernet, wifi] = await Promise.all(['wifi', 'wifi', 'wifi'].map(startRoute));
    vpn.stallNetwork();
    await ethernet.close();
    const controller = connectToAddresses([vpn.address, ethernet.address, wifi.address]);
    expect(await waitForAddress(controller)).toEqual(wifi.address);
  });

  it('is reached when another computer has its saved address', async () => {
    const otherComputer = await startTestComputer();
    const addresses = [getLoopbackAddress(otherComputer.port)];
    const controller = connectToAddresses(addresses);
    await waitUntil(() => otherComputer.logEntries.some((entry) => entry.reason === 'wrongHost'));
    addresses.push(getLoopbackAddress(computer.port));
    jest.advanceTimersByTime(1_000);
    expect((await waitForAddress(controller)).port).toBe(computer.port);
  });

  it('is reached when one address forges a refusal first', async () => {
    const forger = await startRawCompanion();
    const wifi = await startRoute('wifi');
    wifi.stallNetwork();
    const controller = connectToAddresses([getLoopbackAddress(forger.port), wifi.address]);
    const { peer } = await forger.acceptAuth();
    peer.sendFrame('42["refused",{"reason":"keyRefused"}]');
    await peer.waitForClose();
    wifi.resumeTraffic();
    expect(await waitForAddress(controller)).toEqual(wifi.address);
  });
});

describe('the preferred link', () => {
  let wifi;
  let usb;
  beforeEach(async () => {
    [wifi, usb] = await Promise.all(['wifi', 'usb'].map(startRoute));
  });

  it.each(['wifi', 'usb'])('%s is used when it is chosen', async (link) => {
    const controller = connectToAddresses([wifi.address, usb.address], link);
    expect((await waitForAddress(controller)).link).toBe(link);
  });

  it('auto selects USB although Wi-Fi answers first', async () => {
    usb.stallNetwork();
    const controller = connectToAddresses([wifi.address, usb.address]);
    await waitUntil(() => wifi.hasEvent('session:accept'));
    usb.resumeTraffic();
    expect((await waitForAddress(controller)).link).toBe('usb');
  });

  it('auto starts no session on the link that it did not select', async () => {
    await waitForAddress(connectToAddresses([wifi.address, usb.address]));
    expect(wifi.hasEvent('companion:status')).toBe(false);
  });

  it('auto selects Wi-Fi when USB is silent', async () => {
    usb.stallNetwork();
    const controller = connectToAddresses([wifi.address, usb.address]);
    await waitUntil(() => wifi.hasEvent('session:accept'));
    const address = await waitUntil(() => {
      jest.advanceTimersByTime(10);
      return controller.getSnapshot().address;
    });
    expect(address.link).toBe('wifi');
  });

  it('applies to a handshake that is in progress', async () => {
    const controller = connectToAddresses([wifi.address, usb.address]);

    controller.setPreferredLink('wifi');

    expect((await waitForAddress(controller)).link).toBe('wifi');
  });

  it('applies to a running session', async () => {
    const controller = connectToAddresses([wifi.address, usb.address]);
    await waitForAddress(controller);
    controller.setPreferredLink('wifi');
    expect((await waitForAddress(controller)).link).toBe('wifi');
  });
});
