import { createTestInput } from '../../dev/testing/createTestInput';
import { FLAG_CANCELED } from './motionEvent';

const THIRD_FINGER = { x: 700, y: 300 };

beforeEach(() => jest.useFakeTimers({ now: 0 }));

/** By default the fingers are level, 200 dp apart, around the centre of the source. */
function createFingerPair({ degrees = 0, scale = 1, x = 500, y = 250 } = {}) {
  const radians = (degrees * Math.PI) / 180;
  return [-100, 100].map((radius) => ({
    x: x + radius * scale * Math.cos(radians),
    y: y + radius * scale * Math.sin(radians),
  }));
}

/** Puts two fingers down and moves them through `poses`, the arguments of `createFingerPair`. */
function performGesture(poses, options = {}) {
  const testInput = createTestInput(options);
  testInput.fingers.addFingers(...createFingerPair());
  for (const pose of poses) testInput.fingers.moveFingers(...createFingerPair(pose));
  return testInput;
}

describe('pinch and pan', () => {
  it('sends the totals since the gesture began', () => {
    const { fingers, gestures } = performGesture([{ scale: 1.5 }, { scale: 2, x: 600, y: 150 }]);
    fingers.liftAllFingers();
    const centroid = { x: 0.5, y: 0.5 };
    expect(gestures).toEqual([
      { phase: 'begin', centroid },
      { phase: 'update', centroid, pinch: 1.5, pan: { x: 0, y: 0 } },
      { phase: 'update', centroid, pinch: 2, pan: { x: 0.1, y: -0.2 } },
      { phase: 'end', centroid, pinch: 2, pan: { x: 0.1, y: -0.2 } },
    ]);
  });

  it('works while palm rejection is on', () => {
    const { gestures } = performGesture([{ scale: 2 }], { settings: { palmRejection: true } });
    expect(gestures.at(-1)).toMatchObject({ pinch: 2 });
  });

  it('ignores a gesture that begins in the letterbox', () => {
    const sourceBounds = { x: 0, y: 300, width: 1000, height: 500 };
    expect(performGesture([{ y: 400 }], { sourceBounds }).gestures).toEqual([]);
  });

  it('ends the gesture on cancel() and ignores the rest of it', () => {
    const { input, fingers, gestures } = performGesture([{ scale: 2 }]);
    input.cancel();
    fingers.moveFingers(...createFingerPair({ scale: 3 }));
    expect(gestures.map(({ phase }) => phase)).toEqual(['begin', 'update', 'end']);
  });
});

describe('rotation', () => {
  it('is not sent at 5° of twist', () => {
    const { gestures } = performGesture([{ degrees: 5, x: 550 }]);
    expect(gestures.at(-1)).not.toHaveProperty('rotate');
  });

  it.each([
    { degrees: 12, expected: 4 },
    { degrees: -12, expected: -4 },
  ])(
    'is $expected°, counted from the threshold, at $degrees° of twist',
    ({ degrees, expected }) => {
      expect(performGesture([{ degrees }]).gestures.at(-1).rotate).toBeCloseTo(expected);
    },
  );

  it('does not start with more than 10% scale change', () => {
    const { gestures } = performGesture([{ degrees: 12, scale: 1.11 }]);
    expect(gestures.at(-1)).not.toHaveProperty('rotate');
  });

  it('continues through a later pinch', () => {
    const { gestures } = performGesture([{ degrees: 12 }, { degrees: 38, scale: 2 }]);
    expect(gestures.at(-1)).toMatchObject({ rotate: expect.closeTo(30), pinch: expect.closeTo(2) });
  });

  it('continues past 180° without a jump', () => {
    const { gestures } = performGesture([{ degrees: 90 }, { degrees: 170 }, { degrees: 208 }]);
    expect(gestures.at(-1).rotate).toBeCloseTo(200);
  });
});

describe('switches', () => {
  const poses = [{ degrees: 12 }, { degrees: 30, scale: 2, x: 600 }];

  it.each([
    { disabled: 'pinch', expected: ['pan', 'rotate'] },
    { disabled: 'pan', expected: ['pinch', 'rotate'] },
    { disabled: 'rotate', expected: ['pinch', 'pan'] },
  ])('sends only $expected when $disabled is off', ({ disabled, expected }) => {
    const { gestures } = performGesture(poses, { settings: { [disabled]: false } });
    expect(Object.keys(gestures.at(-1))).toEqual(['phase', 'centroid', ...expected]);
  });

  it('sends nothing when all three are off', () => {
    const settings = { pinch: false, pan: false, rotate: false };
    const { fingers, gestures } = performGesture(poses, { settings });
    fingers.liftAllFingers();
    expect(gestures).toEqual([]);
  });
});

describe('local zoom', () => {
  it('reports the gesture in view coordinates', () => {
    const { input, fingers } = performGesture([], { isLocalZoomEnabled: true });
    const onViewGesture = jest.fn();
    input.events.on('viewGesture', onViewGesture);
    fingers.moveFingers(...createFingerPair({ scale: 2, x: 530 }));
    expect(onViewGesture).toHaveBeenLastCalledWith({
      phase: 'update',
      centroid: { x: 500, y: 250 },
      translation: { x: 30, y: 0 },
      scale: 2,
      rotationDegrees: null,
    });
  });

  it('sends no gesture to the computer', () => {
    expect(performGesture([{ scale: 2 }], { isLocalZoomEnabled: true }).gestures).toEqual([]);
  });
});

describe('taps', () => {
  function finishTap({ fingers, taps }) {
    fingers.liftAllFingers();
    jest.runAllTimers();
    return taps;
  }

  it('reports a two-finger tap as undo', () => {
    expect(finishTap(performGesture([{ x: 504 }]))).toEqual(['undo']);
  });

  it('reports a three-finger tap as redo', () => {
    const testInput = performGesture([]);
    testInput.fingers.addFingers(THIRD_FINGER);
    expect(finishTap(testInput)).toEqual(['redo']);
  });

  it('sends no gesture and no ink', () => {
    const testInput = performGesture([{ x: 504 }]);
    finishTap(testInput);
    expect(testInput).toMatchObject({ gestures: [], samples: [] });
  });

  it('reports nothing when the switch is off', () => {
    expect(finishTap(performGesture([], { settings: { tapGestures: false } }))).toEqual([]);
  });

  it('ignores fingers that moved and came back', () => {
    expect(finishTap(performGesture([{ x: 520 }, { x: 500 }]))).toEqual([]);
  });

  it('ignores two contacts that rest for more than 300 ms', () => {
    const testInput = performGesture([]);
    jest.advanceTimersByTime(301);
    expect(finishTap(testInput)).toEqual([]);
  });

  it('ignores brief contacts beside a resting palm', () => {
    const testInput = createTestInput();
    testInput.fingers.addFingers(THIRD_FINGER);
    jest.advanceTimersByTime(1000);
    testInput.fingers.addFingers(...createFingerPair());
    expect(finishTap(testInput)).toEqual([]);
  });

  it('ignores contacts while the stylus hovers', () => {
    const testInput = createTestInput();
    testInput.stylus.emitHover();
    testInput.fingers.addFingers(...createFingerPair());
    expect(finishTap(testInput)).toEqual([]);
  });

  it('ignores contacts that end just before the stylus is reported', () => {
    const { fingers, stylus, taps } = performGesture([]);
    fingers.liftAllFingers();
    jest.advanceTimersByTime(99);
    stylus.emitHover();
    jest.runAllTimers();
    expect(taps).toEqual([]);
  });

  it('ignores contacts that Android flags as unintentional', () => {
    const testInput = performGesture([]);
    testInput.fingers.liftLastFinger(FLAG_CANCELED);
    expect(finishTap(testInput)).toEqual([]);
  });

  it('ignores cancelled contacts', () => {
    const testInput = performGesture([]);
    testInput.fingers.cancelFingers();
    expect(finishTap(testInput)).toEqual([]);
  });
});
