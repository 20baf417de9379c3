import { createNanoEvents } from 'nanoevents';

import type { AppLifecycle, LifecycleEvent, Unsubscribe } from '@/services/types';

export class FakeLifecycle implements AppLifecycle {
  private readonly events = createNanoEvents<{ event: (event: LifecycleEvent) => void }>();

  subscribe(listener: (event: LifecycleEvent) => void): Unsubscribe {
    return this.events.on('event', listener);
  }

  emitEvent(event: LifecycleEvent): void {
    this.events.emit('event', event);
  }
}
