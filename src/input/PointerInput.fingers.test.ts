import { createTestInput } from '../../dev/testing/createTestInput';
import { createRawPointerEvent } from '../../dev/testing/rawPointerEvents';
import { FLAG_CANCELED, MotionAction, ToolType } from './motionEvent';

const LEFT = { x: 400, y: 250 };
const RIGHT = { x: 600, y: 250 };
const FAR_RIGHT = { x: 800, y: 250 };

beforeEach(() => jest.useFakeTimers({ now: 0 }));

function dragOneFinger(fingers) {
  fingers.addFingers(LEFT);
  jest.advanceTimersByTime(80);
  fingers.moveFingers(RIGHT);
  fingers.liftAllFingers();
}

describe('finger stroke', () => {
  it('draws with the settings of a fresh install', () => {
    const { fingers, phases } = createTestInput();
    dragOneFinger(fingers);
    expect(phases).toEqual(['down', 'move', 'up', 'leave']);
  });

  it('has pressure 0.5 whatever the curve', () => {
    const { fingers, samples } = createTestInput({ settings: { curve: 'firm' } });
    dragOneFinger(fingers);
    expect(samples.map(({ pressure }) => pressure)).toEqual([0.5, 0.5, 0, 0]);
  });

  it('sends its buffered samples after 80 ms', () => {
    const { fingers, samples } = createTestInput();
    fingers.addFingers(LEFT);
    fingers.moveFingers(RIGHT);
    jest.advanceTimersByTime(80);
    expect(samples).toMatchObject([
      { phase: 'down', x: 0.4 },
      { phase: 'move', x: 0.6 },
    ]);
  });

  it('makes a dot of a tap shorter than 80 ms', () => {
    const { fingers, phases } = createTestInput();
    fingers.addFingers(LEFT);
    fingers.liftAllFingers();
    expect(phases).toEqual(['down', 'up', 'leave']);
  });

  it('becomes a gesture without ink when a second finger lands after 50 ms', () => {
    const { fingers, samples, gestures } = createTestInput();
    fingers.addFingers(LEFT);
    jest.advanceTimersByTime(50);
    fingers.addFingers(RIGHT);
    fingers.moveFingers(LEFT, FAR_RIGHT);
    jest.runAllTimers();
    expect(samples).toEqual([]);
    expect(gestures).toMatchObject([{ phase: 'begin' }, { pinch: 2 }]);
  });

  it('ends when a second finger lands after 80 ms', () => {
    const { fingers, phases } = createTestInput();
    fingers.addFingers(LEFT);
    jest.advanceTimersByTime(80);
    fingers.addFingers(RIGHT);
    expect(phases).toEqual(['down', 'move', 'up', 'leave']);
  });

  it('does not start from the finger that remains after a gesture', () => {
    const { fingers, samples } = createTestInput();
    fingers.addFingers(LEFT, RIGHT);
    fingers.liftLastFinger();
    fingers.moveFingers(FAR_RIGHT);
    jest.runAllTimers();
    expect(samples).toEqual([]);
  });

  it('is discarded when Android flags the contact as unintentional', () => {
    const { fingers, samples } = createTestInput();
    fingers.addFingers(LEFT);
    fingers.liftLastFinger(FLAG_CANCELED);
    jest.runAllTimers();
    expect(samples).toEqual([]);
  });

  it('draws again after a finger disappeared without an event', () => {
    const { fingers, phases } = createTestInput();
    fingers.addFingers(FAR_RIGHT);
    jest.runAllTimers();
    fingers.discardFingers();
    dragOneFinger(fingers);
    expect(phases).toEqual(['down', 'cancel', 'down', 'move', 'up', 'leave']);
  });
});

describe('palm rejection', () => {
  const settings = { palmRejection: true };

  it('keeps a finger from drawing', () => {
    const { fingers, samples } = createTestInput({ settings });
    dragOneFinger(fingers);
    expect(samples).toEqual([]);
  });

  it('sends only the whole stroke when a palm lands 80 ms before the stylus and stays', () => {
    const { input, samples, gestures } = createTestInput({ settings });
    const palm = { id: 0, toolType: ToolType.FINGER, x: 900 };
    const emitAction = (action, pointers) =>
      input.handlePointerEvent(
        createRawPointerEvent(action, pointers, { actionIndex: pointers.length - 1 }),
      );

    emitAction(MotionAction.DOWN, [palm]);
    jest.advanceTimersByTime(80);
    emitAction(MotionAction.POINTER_DOWN, [palm, { id: 1, x: 100 }]);
    emitAction(MotionAction.MOVE, [palm, { id: 1, x: 200 }]);
    emitAction(MotionAction.POINTER_UP, [palm, { id: 1, x: 200 }]);

    expect(gestures).toEqual([]);
    expect(samples).toMatchObject([
      { phase: 'down', x: 0.1 },
      { phase: 'move', x: 0.2 },
      { phase: 'up', x: 0.2 },
    ]);
  });

  it.each([
    { attemptCount: 1, expectedCount: 0 },
    { attemptCount: 2, expectedCount: 1 },
  ])('emits $expectedCount fingerIgnored for $attemptCount attempts', (testCase) => {
    const { input, fingers } = createTestInput({ settings });
    const onFingerIgnored = jest.fn();
    input.events.on('fingerIgnored', onFingerIgnored);
    for (let index = 0; index < testCase.attemptCount; index++) dragOneFinger(fingers);
    expect(onFingerIgnored).toHaveBeenCalledTimes(testCase.expectedCount);
  });

  it('emits no fingerIgnored once a stylus has been seen', () => {
    const { input, stylus, fingers } = createTestInput({ settings });
    const onFingerIgnored = jest.fn();
    input.events.on('fingerIgnored', onFingerIgnored);
    stylus.emitStroke();
    jest.advanceTimersByTime(1000);
    dragOneFinger(fingers);
    dragOneFinger(fingers);
    expect(onFingerIgnored).not.toHaveBeenCalled();
  });

  it.each([
    { tool: 'STYLUS', expectedCount: 1 },
    { tool: 'MOUSE', expectedCount: 0 },
  ])('emits $expectedCount firstStylusContact for two $tool strokes', ({ tool, expectedCount }) => {
    const { input, stylus } = createTestInput();
    const onFirstContact = jest.fn();
    input.events.on('firstStylusContact', onFirstContact);
    stylus.emitStroke({ toolType: ToolType[tool] });
    stylus.emitStroke({ toolType: ToolType[tool] });
    expect(onFirstContact).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('stylus priority', () => {
  it('sends no gesture for two fingers while the stylus hovers', () => {
    const { stylus, fingers, gestures } = createTestInput();
    stylus.emitHover();
    jest.advanceTimersByTime(1000);
    fingers.addFingers(LEFT, RIGHT);
    fingers.moveFingers(LEFT, FAR_RIGHT);
    expect(gestures).toEqual([]);
  });

  it.each([
    { delayMs: 299, expectedPhases: [] },
    { delayMs: 300, expectedPhases: ['down', 'move', 'up', 'leave'] },
  ])('sends $expectedPhases for a finger $delayMs ms after the stylus left', (testCase) => {
    const { stylus, fingers, phases } = createTestInput();
    stylus.emitHoverExit();
    jest.advanceTimersByTime(testCase.delayMs);
    dragOneFinger(fingers);
    expect(phases).toEqual(testCase.expectedPhases);
  });

  it('cancels a finger stroke when the stylus comes into range', () => {
    const { stylus, fingers, phases } = createTestInput();
    fingers.addFingers(LEFT);
    jest.runAllTimers();
    stylus.emitHover();
    expect(phases).toEqual(['down', 'cancel', 'hover']);
  });

  it('ends a gesture when the stylus comes into range', () => {
    const { stylus, fingers, gestures } = createTestInput();
    fingers.addFingers(LEFT, RIGHT);
    fingers.moveFingers(LEFT, FAR_RIGHT);
    stylus.emitHover();
    expect(gestures.map(({ phase }) => phase)).toEqual(['begin', 'update', 'end']);
  });
});
