import { networkInterfaces } from 'node:os';
import { isDeepStrictEqual } from 'node:util';

import type { HostInfo } from '@nibwire/protocol';
import { createNanoEvents } from 'nanoevents';
import type { Logger } from 'pino';

import { MdnsAnnouncer } from './MdnsAnnouncer';
import { isListeningOn, listUsableAddresses } from './networkAddresses';
import type { Discovery, DiscoveryEvents, DiscoveryState } from './types';
import { UsbForwarder } from './UsbForwarder';

// Node has no notification of interface changes.
const INTERFACE_POLL_INTERVAL_MS = 3_000;

interface DiscoveryOptions {
  hostInfo: HostInfo;
  /** The address that the companion listens on; undefined for every interface. */
  host: string | undefined;
  port: number;
  adbServerPort: number;
  logger: Logger;
}

/** Lets devices find the companion, over mDNS and over USB. */
export function startDiscovery(options: DiscoveryOptions): Discovery {
  const { hostInfo, host, port, adbServerPort, logger } = options;
  const events = createNanoEvents<DiscoveryEvents>();
  const isUsbEnabled = isListeningOn(host, '127.0.0.1');
  let state: DiscoveryState = {
    addresses: [],
    usb: { status: isUsbEnabled ? 'noServer' : 'disabled' },
  };

  function updateState(changes: Partial<DiscoveryState>): void {
    state = { ...state, ...changes };
    events.emit('stateChange');
  }

  const announcer = new MdnsAnnouncer(hostInfo, port, logger);
  function updateAddresses(): void {
    const addresses = listUsableAddresses(networkInterfaces(), host);
    if (isDeepStrictEqual(addresses, state.addresses)) return;
    updateState({ addresses });
    void announcer.setAddresses(addresses);
  }
  updateAddresses();
  const pollTimer = setInterval(updateAddresses, INTERFACE_POLL_INTERVAL_MS);

  const usbForwarder = new UsbForwarder({
    adbServerPort,
    companionPort: port,
    onStateChange: (usb) => updateState({ usb }),
  });
  if (isUsbEnabled) void usbForwarder.watchServer();

  return {
    events,
    getState: () => state,
    close() {
      clearInterval(pollTimer);
      usbForwarder.close();
      return announcer.setAddresses([]);
    },
  };
}
