import { createViewport } from '../../../dev/stream/createViewport';
import { FrameSender } from './FrameSender';

const BOUNDS = { x: 0, y: 0, width: 64, height: 64 };

/** Returns the messages of a frame whose rectangles have `byteCounts`. */
function sendFrame(byteCounts) {
  const messages = [];
  new FrameSender((message) => messages.push(message)).sendFrame({
    sourceRevision: 1,
    picture: createViewport(BOUNDS),
    penTimestamp: null,
    rectangles: byteCounts.map((byteCount) => ({
      ...BOUNDS,
      encoding: 'png',
      data: new Uint8Array(byteCount),
    })),
  });
  return messages;
}

it('sends a small frame as one message', () => {
  expect(sendFrame([200, 300])).toHaveLength(1);
});

it('starts a large frame with an empty message', () => {
  expect(sendFrame([10_000])[0].rectangles).toEqual([]);
});

it('marks only the last message of a frame', () => {
  const messages = sendFrame([10_000, 10_000]);

  expect(messages.map(({ isLast }) => isLast)).toEqual([false, false, true]);
});
