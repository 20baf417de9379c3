import type { PenPhase, PenSample, Rectangle } from '@nibwire/protocol';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { PointerInput } from '@/input/PointerInput';
import type { KeySender, PenButtonBinding, RawPointerEvent, SourceGesture } from '@/input/types';

import { FakeFingers } from './FakeFingers';
import { FakeStylus } from './FakeStylus';

interface TestInputOptions {
  settings?: Partial<Settings>;
  /** Defaults to 1000×500 at the view's origin. */
  sourceBounds?: Rectangle | null;
  penButtons?: Partial<Record<1 | 2, PenButtonBinding>>;
  isLocalZoomEnabled?: boolean;
  axes?: ConstructorParameters<typeof FakeStylus>[1];
}

interface TestInput {
  input: PointerInput;
  stylus: FakeStylus;
  fingers: FakeFingers;
  samples: PenSample[];
  /** The phase of each of `samples`. */
  phases: PenPhase[];
  gestures: SourceGesture[];
  taps: string[];
  /** Such as "hold Control+Z", "release Control+Z" and "tap B". */
  keyCalls: string[];
}

/** Connects a `PointerInput` to fake pointers, and records its output in arrays. */
export function createTestInput({
  settings,
  sourceBounds = { x: 0, y: 0, width: 1000, height: 500 },
  penButtons = {},
  isLocalZoomEnabled = false,
  axes,
}: TestInputOptions = {}): TestInput {
  const keyCalls: string[] = [];
  const input = new PointerInput({
    getSettings: () => ({ ...DEFAULT_SETTINGS, ...settings }),
    getSourceBounds: () => sourceBounds,
    getPenButtonBinding: (button) => penButtons[button] ?? { action: 'none' },
    isLocalZoomEnabled: () => isLocalZoomEnabled,
    keySender: createFakeKeySender(keyCalls),
  });
  const handleEvent = (event: RawPointerEvent): void => input.handlePointerEvent(event);
  const testInput: TestInput = {
    input,
    stylus: new FakeStylus(handleEvent, axes),
    fingers: new FakeFingers(handleEvent),
    samples: [],
    phases: [],
    gestures: [],
    taps: [],
    keyCalls,
  };

  input.events.on('pen', (samples) => {
    testInput.samples.push(...samples);
    testInput.phases.push(...samples.map(({ phase }) => phase));
  });
  input.events.on('gesture', (gesture) => testInput.gestures.push(gesture));
  input.events.on('tap', (command) => testInput.taps.push(command));
  return testInput;
}

function createFakeKeySender(keyCalls: string[]): KeySender {
  return {
    tapKeys: (keys) => keyCalls.push(`tap ${keys.join('+')}`),
    holdKeys(keys) {
      keyCalls.push(`hold ${keys.join('+')}`);
      return () => keyCalls.push(`release ${keys.join('+')}`);
    },
  };
}
