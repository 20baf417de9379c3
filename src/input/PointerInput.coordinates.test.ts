import { createTestInput } from '../../dev/testing/createTestInput';

// A 16:9 source in a 1280×800 view.
const LETTERBOXED_BOUNDS = { x: 0, y: 40, width: 1280, height: 720 };

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it('gives a stylus and a finger at one point equal coordinates', () => {
  const { stylus, fingers, samples } = createTestInput({ sourceBounds: LETTERBOXED_BOUNDS });
  fingers.addFingers({ x: 320, y: 220 });
  fingers.liftAllFingers();
  stylus.emitDown({ x: 320, y: 220 });
  expect(samples.filter(({ phase }) => phase === 'down')).toMatchObject([
    { x: 0.25, y: 0.25 },
    { x: 0.25, y: 0.25 },
  ]);
});

it('ignores a stroke that starts in the letterbox', () => {
  const { stylus, samples } = createTestInput({ sourceBounds: LETTERBOXED_BOUNDS });
  stylus.emitDown({ y: 20 });
  stylus.emitMove({ y: 400 });
  stylus.emitUp({ y: 400 });
  expect(samples).toEqual([]);
});

it('clamps a stroke that leaves the picture', () => {
  const { stylus, samples } = createTestInput({ sourceBounds: LETTERBOXED_BOUNDS });
  stylus.emitDown();
  stylus.emitMove({ x: 1400, y: 20 });
  expect(samples[1]).toMatchObject({ phase: 'move', x: 1, y: 0 });
});

it('sends one leave when the stylus hovers into the letterbox', () => {
  const { stylus, phases } = createTestInput({ sourceBounds: LETTERBOXED_BOUNDS });
  for (const y of [50, 30, 20]) stylus.emitHover({ y });
  expect(phases).toEqual(['hover', 'leave']);
});

it('maps through source bounds that local zoom has made larger than the view', () => {
  const sourceBounds = { x: -2000, y: -1000, width: 4000, height: 2000 };
  const { stylus, samples } = createTestInput({ sourceBounds });
  stylus.emitDown({ x: 500, y: 250 });
  expect(samples).toMatchObject([{ x: 0.625, y: 0.625 }]);
});

it('sends nothing while there are no source bounds', () => {
  const { stylus, samples } = createTestInput({ sourceBounds: null });
  stylus.emitHover();
  stylus.emitStroke();
  expect(samples).toEqual([]);
});
