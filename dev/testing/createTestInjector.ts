import type { GestureMessage, HostOs, PenSample, Rectangle } from '@nibwire/protocol';

import { InputInjector } from '../../desktop/src/input/InputInjector';
import type { PenActivity } from '../../desktop/src/stream/types';
import { createFakePlatform } from '../fakeComputer/createFakePlatform';
import type { FakeInputDevices } from '../fakeComputer/FakeInputDevices';
import { FAKE_DISPLAY } from '../fakeComputer/layout';
import { createPenMessage } from './createPenMessage';

interface TestInjector {
  injector: InputInjector;
  injected: FakeInputDevices;
  injectSamples: (...samples: Partial<PenSample>[]) => PenActivity | null;
  injectGestures: (...messages: Partial<GestureMessage>[]) => void;
  /** Returns the injected pen actions, separated by spaces. */
  getPenActions: () => string;
}

/** Returns an injector over a fake platform, with `bounds` as revision 1 of its source. */
export function createTestInjector({
  os = 'windows',
  bounds = FAKE_DISPLAY.bounds,
}: { os?: HostOs; bounds?: Rectangle } = {}): TestInjector {
  const platform = createFakePlatform({ os });
  const injector = new InputInjector(platform);
  const sourceRevision = 1;
  injector.setSource({ bounds, pixelRatio: 1, sourceRevision });
  return {
    injector,
    injected: platform.injected,
    injectSamples: (...samples) => injector.injectPen(createPenMessage(samples)),
    injectGestures: (...messages) => {
      const centroid = { x: 0.5, y: 0.5 };
      for (const message of messages) {
        injector.injectGesture({ phase: 'update', sourceRevision, centroid, ...message });
      }
    },
    getPenActions: () => platform.injected.penEvents.map(({ action }) => action).join(' '),
  };
}
