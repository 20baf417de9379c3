import type { PenSample } from '@nibwire/protocol';

import { createPenMessage } from '../../dev/testing/createPenMessage';
import { StrokePreview } from './StrokePreview';

const LIFETIME_MS = 200;
const STROKE: Partial<PenSample>[] = [
  { phase: 'down', x: 10, timestamp: 1 },
  { phase: 'move', x: 20, timestamp: 2 },
  { phase: 'move', x: 30, timestamp: 3 },
];

let path: string;
let preview: StrokePreview;

function addSamples(samples: Partial<PenSample>[]) {
  preview.addSamples(createPenMessage(samples).samples, LIFETIME_MS);
}

function countSegments() {
  return path.split('M').length - 1;
}

beforeEach(() => {
  jest.useFakeTimers();
  path = '';
  preview = new StrokePreview((nextPath) => (path = nextPath));
});

afterEach(() => jest.useRealTimers());

it('shows a segment for each contact sample at once', () => {
  addSamples(STROKE);

  expect(countSegments()).toBe(3);
});

it('removes the segments that a frame has caught up with', () => {
  addSamples(STROKE);

  preview.confirmSamples(2);

  expect(countSegments()).toBe(1);
});

it('keeps newer ink when older ink expires', () => {
  addSamples(STROKE);
  jest.advanceTimersByTime(150);
  addSamples([{ x: 40, timestamp: 150 }]);

  jest.advanceTimersByTime(50);

  expect(countSegments()).toBe(1);
});

it('leaves no ink when no frame arrives', () => {
  addSamples(STROKE);
  jest.advanceTimersByTime(150);
  addSamples([{ x: 40, timestamp: 150 }]);

  jest.advanceTimersByTime(LIFETIME_MS);

  expect(path).toBe('');
});

it('does not join a stroke to the previous one', () => {
  addSamples([...STROKE, { phase: 'up', timestamp: 4 }, { phase: 'down', x: 90, timestamp: 5 }]);

  preview.confirmSamples(4);

  expect(path).toMatch(/^M90\.00 [^L]+L90\.00 /);
});

it.each<[string, Partial<PenSample>]>([
  ['the eraser', { phase: 'down', tool: 'eraser' }],
  ['a right click', { phase: 'down', buttons: 1 }],
  ['hover', { phase: 'hover' }],
])('shows no ink for %s', (_, sample) => {
  addSamples([sample]);

  expect(path).toBe('');
});

it('leaves no timer after clear', () => {
  addSamples(STROKE);

  preview.clear();

  expect({ path, timerCount: jest.getTimerCount() }).toEqual({ path: '', timerCount: 0 });
});
