import path from 'node:path';

import { createNanoEvents } from 'nanoevents';

import { formatPageUrl } from '../../desktop/src/control/controlClient';
import {
  type ControlServer,
  startControlServer,
} from '../../desktop/src/control/startControlServer';
import type { DiscoveryEvents, DiscoveryState } from '../../desktop/src/discovery/types';
import {
  type FakeComputer,
  type FakeComputerOptions,
  startFakeComputer,
} from '../fakeComputer/startFakeComputer';

export interface TestControlServer extends Omit<ControlServer, 'close'>, FakeComputer {
  /** Includes the token. */
  pageUrl: string;
  setDiscoveryState(changes: Partial<DiscoveryState>): void;
}

/** Starts the real control server for a fake computer, with a discovery that sends no traffic. */
export async function startTestControlServer(
  options: FakeComputerOptions = {},
): Promise<TestControlServer> {
  const computer = await startFakeComputer({
    ...options,
    shouldAllowPairing: false,
    hasPaintedDesktop: false,
  });
  const events = createNanoEvents<DiscoveryEvents>();
  const discoveryState: DiscoveryState = {
    addresses: [{ interfaceName: 'Wi-Fi', address: '192.0.2.24' }],
    usb: { status: 'tracking', devices: [] },
  };
  const server = await startControlServer({
    companion: computer.companion,
    discovery: { events, getState: () => discoveryState },
    pageDirectory: path.join(__dirname, '../../desktop/ui/dist'),
    onQuit: () => void server.close(),
  });

  return {
    ...server,
    ...computer,
    pageUrl: formatPageUrl(server.access),
    setDiscoveryState(changes) {
      Object.assign(discoveryState, changes);
      events.emit('stateChange');
    },
    async close() {
      await server.close();
      await computer.close();
    },
  };
}
