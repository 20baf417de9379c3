import { addInkSample } from './testPadInk';

function createSegments(phases) {
  return phases.map((phase, timestamp) => ({ phase, timestamp })).reduce(addInkSample, []);
}

it('makes no ink of samples without contact', () => {
  expect(createSegments(['hover', 'up', 'leave'])).toEqual([]);
});

it('does not join a stroke to the previous one', () => {
  expect(createSegments(['down', 'move', 'up', 'down'])).toMatchObject([
    { strokeId: 1, samples: [{ timestamp: 0 }, { timestamp: 1 }] },
    { strokeId: 2, samples: [{ timestamp: 3 }] },
  ]);
});

it('continues a long stroke in a new segment without a gap', () => {
  expect(createSegments(['down', ...Array(64).fill('move')])).toMatchObject([
    { id: 1, strokeId: 1 },
    { id: 2, strokeId: 1, samples: [{ timestamp: 63 }, { timestamp: 64 }] },
  ]);
});

it('drops the oldest segment beyond 200', () => {
  expect(createSegments(Array(201).fill('down'))[0].id).toBe(2);
});
