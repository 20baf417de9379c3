import { createNanoEvents } from 'nanoevents';

import type { SessionEvents, SessionSnapshot } from './types';

export const IDLE_SNAPSHOT: SessionSnapshot = {
  state: 'idle',
  endReason: null,
  computerId: null,
  address: null,
  delayMs: null,
  heldKeys: [],
  source: null,
  status: null,
};

/** The snapshot and its listeners. An update that changes no value notifies nobody. */
export class SessionState {
  readonly events = createNanoEvents<SessionEvents>();
  private snapshot = IDLE_SNAPSHOT;

  getSnapshot(): SessionSnapshot {
    return this.snapshot;
  }

  updateSnapshot(fields: Partial<SessionSnapshot>): void {
    const changedEntries = Object.entries(fields).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(this.snapshot[name as keyof SessionSnapshot]),
    );
    if (changedEntries.length === 0) return;
    this.snapshot = { ...this.snapshot, ...Object.fromEntries(changedEntries) };
    this.events.emit('change', this.snapshot);
  }
}
