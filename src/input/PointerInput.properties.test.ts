import { gestureMessageSchema, penMessageSchema } from '@nibwire/protocol';
import fc from 'fast-check';

import { createTestInput } from '../../dev/testing/createTestInput';
import { createRawPointerEvent } from '../../dev/testing/rawPointerEvents';
import { FLAG_CANCELED, MotionAction, MotionButton, ToolType } from './motionEvent';

const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });

const pointerArbitrary = fc.record({
  toolType: fc.oneof(
    { weight: 8, arbitrary: fc.constant(ToolType.FINGER) },
    fc.constantFrom(...Object.values(ToolType)),
  ),
  x: fc.integer({ min: -100, max: 1100 }),
  y: fc.integer({ min: -100, max: 600 }),
  pressure: generateNumber(0, 2),
  tilt: generateNumber(0, 2),
  orientation: generateNumber(-Math.PI, Math.PI),
});

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.values(MotionAction)),
  pointers: fc.array(pointerArbitrary, { minLength: 1, maxLength: 3 }),
  buttonState: fc.constantFrom(0, ...Object.values(MotionButton)),
  flags: fc.constantFrom(0, 0, 0, FLAG_CANCELED),
  delayMs: fc.constantFrom(0, 4, 60, 400),
});

/** Checks the output of 100 event sequences, most of which Android would never produce. */
function checkRandomSequences(checkOutput) {
  const property = fc.property(fc.array(stepArbitrary, { minLength: 30 }), (steps) => {
    const testInput = createTestInput({
      penButtons: { 1: { action: 'eraser' }, 2: { action: 'shortcut', keys: ['B'], mode: 'hold' } },
    });
    for (const { action, pointers, delayMs, ...eventValues } of steps) {
      const event = createRawPointerEvent(
        action,
        pointers.map((pointer, id) => ({ ...pointer, id })),
        { ...eventValues, actionIndex: pointers.length - 1 },
      );
      testInput.input.handlePointerEvent(event);
      jest.advanceTimersByTime(delayMs);
    }
    testInput.input.cancel();
    checkOutput(testInput);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
}

const joinWords = (words) => words.map((word) => `${word} `).join('');

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it('closes every stroke that it opens', () => {
  checkRandomSequences(({ phases }) => {
    expect(joinWords(phases)).toMatch(/^(hover |leave |down (move )*(up |cancel ))*$/);
  });
});

it('ends every gesture that it begins', () => {
  checkRandomSequences(({ gestures }) => {
    expect(joinWords(gestures.map(({ phase }) => phase))).toMatch(/^(begin (update )+end )*$/);
  });
});

it('releases every key that it holds', () => {
  checkRandomSequences(({ keyCalls }) => {
    expect(joinWords(keyCalls)).toMatch(/^(hold B release B )*$/);
  });
});

it('emits only values that the protocol accepts', () => {
  checkRandomSequences(({ samples, gestures }) => {
    const sourceRevision = 0;
    const results = [
      ...gestures.map((gesture) => gestureMessageSchema.safeParse({ ...gesture, sourceRevision })),
      ...samples.map((sample) =>
        penMessageSchema.safeParse({ target: 'source', sourceRevision, samples: [sample] }),
      ),
    ];
    expect(results.filter(({ success }) => !success)).toEqual([]);
  });
});
