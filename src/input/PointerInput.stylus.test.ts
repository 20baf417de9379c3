import { createTestInput } from '../../dev/testing/createTestInput';
import { MotionAction, ToolType } from './motionEvent';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

describe('pen state', () => {
  it('sends one up and no contact for the hover that follows a stroke', () => {
    const { stylus, phases } = createTestInput();
    stylus.emitStroke();
    for (let index = 0; index < 20; index++) stylus.emitHover();
    expect(phases).toEqual(['down', 'move', 'up', ...Array(20).fill('hover')]);
  });

  it('applies the minimum pressure only while the pen is in contact', () => {
    const { stylus, samples } = createTestInput({ settings: { minPressure: 0.3 } });
    stylus.emitStroke({ pressure: 0.1 });
    stylus.emitHover({ pressure: 0.1 });
    stylus.emitDown({ pressure: 0.1 });
    expect(samples).toMatchObject([
      { phase: 'down', pressure: 0.3 },
      { phase: 'move', pressure: 0.3 },
      { phase: 'up', pressure: 0 },
      { phase: 'hover', pressure: 0 },
      { phase: 'down', pressure: 0.3 },
    ]);
  });

  it('sends a contact with raw pressure 0 as a stroke', () => {
    const { stylus, phases } = createTestInput();
    stylus.emitDown({ pressure: 0 });
    stylus.emitUp({ pressure: 0 });
    expect(phases).toEqual(['down', 'up']);
  });

  it('keeps the contact of a pen that is held still for 3 s', () => {
    const { stylus, phases } = createTestInput();
    stylus.emitDown();
    jest.advanceTimersByTime(3000);
    expect(phases).toEqual(['down']);
  });

  it('sends no leave for the hover exit that precedes a down', () => {
    const { stylus, phases } = createTestInput();
    stylus.emitHover();
    stylus.emitHoverExit();
    stylus.emitDown();
    jest.runAllTimers();
    expect(phases).toEqual(['hover', 'down']);
  });

  it('sends leave 50 ms after a hover exit', () => {
    const { stylus, phases } = createTestInput();
    stylus.emitHover();
    stylus.emitHoverExit();
    jest.advanceTimersByTime(50);
    expect(phases).toEqual(['hover', 'leave']);
  });

  it('sends leave after the stroke of a stylus that cannot hover', () => {
    const { stylus, phases } = createTestInput();
    stylus.emitStroke();
    jest.runAllTimers();
    expect(phases).toEqual(['down', 'move', 'up', 'leave']);
  });

  it('ends a stroke whose up event was lost before it starts the next', () => {
    const { stylus, phases } = createTestInput();
    stylus.emitDown();
    stylus.emitDown();
    expect(phases).toEqual(['down', 'up', 'down']);
  });

  it('cancels the stroke on ACTION_CANCEL', () => {
    const { stylus, phases } = createTestInput();
    stylus.emitDown();
    stylus.emitAction(MotionAction.CANCEL);
    jest.runAllTimers();
    expect(phases).toEqual(['down', 'cancel']);
  });

  it('ignores the rest of a stroke after cancel()', () => {
    const { input, stylus, phases } = createTestInput();
    stylus.emitDown();
    input.cancel();
    stylus.emitMove();
    stylus.emitUp();
    expect(phases).toEqual(['down', 'cancel']);
  });

  it('reads Samsung action codes 211, 213 and 212 as down, move and up', () => {
    const { stylus, phases } = createTestInput();
    for (const action of [211, 213, 212]) stylus.emitAction(action);
    expect(phases).toEqual(['down', 'move', 'up']);
  });

  it('sends every batched sample in order, the first and last included', () => {
    const { stylus, samples } = createTestInput();
    const createSample = (index) => ({ x: 500 + index * 0.6, timestamp: index * 4 });
    stylus.emitDown(createSample(0));
    stylus.emitMove({ history: [1, 2, 3].map(createSample), ...createSample(4) });
    stylus.emitUp({ history: [5, 6, 7].map(createSample), ...createSample(8) });
    expect(samples.map(({ timestamp }) => timestamp)).toEqual([0, 4, 8, 12, 16, 20, 24, 28, 32]);
  });
});

describe('pressure', () => {
  it.each([
    { curve: 'soft', raw: 0.25, expected: 0.435 },
    { curve: 'linear', raw: 0.25, expected: 0.25 },
    { curve: 'firm', raw: 0.25, expected: 0.109 },
    { curve: 'linear', raw: 1.3, expected: 1 },
  ] as const)('sends $expected for raw $raw with the $curve curve', ({ curve, raw, expected }) => {
    const { stylus, samples } = createTestInput({ settings: { curve } });
    stylus.emitDown({ pressure: raw });
    expect(samples[0].pressure).toBeCloseTo(expected, 3);
  });

  it('applies the minimum pressure after the curve', () => {
    const { stylus, samples } = createTestInput({ settings: { curve: 'firm', minPressure: 0.2 } });
    stylus.emitDown({ pressure: 0.25 });
    expect(samples[0].pressure).toBe(0.2);
  });

  it('sends 0.5 for a stylus without a pressure axis', () => {
    const { stylus, samples } = createTestInput({ axes: { hasPressureAxis: false } });
    stylus.emitDown({ pressure: 1 });
    expect(samples[0].pressure).toBe(0.5);
  });

  it('sends 0.5 for a mouse', () => {
    const { stylus, samples } = createTestInput();
    stylus.emitDown({ toolType: ToolType.MOUSE, pressure: 1 });
    expect(samples[0].pressure).toBe(0.5);
  });
});

describe('tilt', () => {
  it.each([
    { direction: 'to the right', orientation: -Math.PI / 2, tiltX: 45, tiltY: 0 },
    { direction: 'to the left', orientation: Math.PI / 2, tiltX: -45, tiltY: 0 },
    { direction: 'toward the user', orientation: 0, tiltX: 0, tiltY: 45 },
    { direction: 'away from the user', orientation: Math.PI, tiltX: 0, tiltY: -45 },
  ])('sends ($tiltX, $tiltY) for a pen leaning 45° $direction', ({ orientation, tiltX, tiltY }) => {
    const { stylus, samples } = createTestInput();
    stylus.emitDown({ tilt: Math.PI / 4, orientation });
    expect(samples).toMatchObject([{ tiltX: expect.closeTo(tiltX), tiltY: expect.closeTo(tiltY) }]);
  });

  it('stays within 90° for a flat pen without an orientation axis', () => {
    const { stylus, samples } = createTestInput();
    stylus.emitDown({ tilt: Math.fround(Math.PI / 2), orientation: 0 });
    expect(samples).toMatchObject([{ tiltX: expect.closeTo(0), tiltY: 90 }]);
  });

  it.each([
    ['the tilt switch is off', { settings: { tiltEnabled: false } }],
    ['the device has no tilt axis', { axes: { hasTiltAxis: false } }],
  ])('sends no tilt when %s', (_condition, options) => {
    const { stylus, samples } = createTestInput(options);
    stylus.emitDown({ tilt: 0.5, orientation: 1 });
    expect(samples).toMatchObject([{ tiltX: 0, tiltY: 0 }]);
  });
});

describe('capabilities', () => {
  it.each([
    { hasPressure: true, hasTilt: false },
    { hasPressure: false, hasTilt: true },
  ])('reports %j from the axes of the device', ({ hasPressure, hasTilt }) => {
    const axes = { hasPressureAxis: hasPressure, hasTiltAxis: hasTilt };
    const { input, stylus } = createTestInput({ axes });
    const onStrokeStart = jest.fn();
    input.events.on('strokeStart', onStrokeStart);
    stylus.emitDown();
    expect(onStrokeStart).toHaveBeenCalledWith({ kind: 'stylus', hasPressure, hasTilt });
  });
});
