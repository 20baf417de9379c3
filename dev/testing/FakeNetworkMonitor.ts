import { createNanoEvents } from 'nanoevents';

import type { NetworkMonitor, NetworkState, Unsubscribe } from '@/services/types';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly events = createNanoEvents<{ state: (state: NetworkState) => void }>();

  constructor(private state: NetworkState = { type: 'lan', ipAddress: '192.0.2.10' }) {}

  subscribe(listener: (state: NetworkState) => void): Unsubscribe {
    listener(this.state);
    return this.events.on('state', listener);
  }

  /** Without `change`, it is an event that changes no field, such as a new signal strength. */
  emitEvent(change: Partial<NetworkState> = {}): void {
    this.state = { ...this.state, ...change };
    this.events.emit('state', this.state);
  }
}
