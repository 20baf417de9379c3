import { encode } from '@msgpack/msgpack';

import { createNodeGraphics } from '../../../dev/stream/createNodeGraphics';
import { createViewport } from '../../../dev/stream/createViewport';
import { createNoisePattern, FakeScreen } from '../../../dev/stream/FakeScreen';
import { StreamReceiver } from '../../../dev/stream/StreamReceiver';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { createFrameStream } from './createFrameStream';

const LARGE_SIZE = { width: 640, height: 480 };
const DOT = { x: 30, y: 40, width: 1, height: 1 };
const black = () => 0x000000;
const redAndBlueLines = (x) => (x % 2 === 0 ? 0xff0000 : 0x0000ff);

let screen;
let stream;
let receiver;

afterEach(() => receiver.close());

/** Resolves when the white screen is displayed losslessly, with no message recorded. */
async function startStream({ size = { width: 320, height: 240 }, hasNotifications = true } = {}) {
  screen = new FakeScreen(size);
  stream = createFrameStream(() => screen.createCapturer({ hasNotifications }));
  receiver = new StreamReceiver(stream, await createNodeGraphics());
  stream.setSource({ bounds: screen.bounds, pixelRatio: 1, sourceRevision: 1 });
  stream.setViewport(createViewport(size));
  await waitUntil(() => getSentArea('png') === size.width * size.height);
  receiver.messages.length = 0;
}

function getSentArea(encoding) {
  return receiver.messages
    .flatMap(({ rectangles }) => rectangles)
    .filter((rectangle) => rectangle.encoding === encoding)
    .reduce((area, { width, height }) => area + width * height, 0);
}

function waitForMessage(index = 0) {
  return waitUntil(() => receiver.messages[index]);
}

function movePen(position, { isInContact = true, timestamp = 1 } = {}) {
  stream.setPenActivity({ position, isInContact, timestamp });
}

describe('changes', () => {
  it('sends only the changed pixels of a reported region, as PNG', async () => {
    await startStream();

    screen.drawPattern((x, y) => (x === 30 && y === 40 ? 0x000000 : 0xffffff));

    expect((await waitForMessage()).rectangles).toMatchObject([{ ...DOT, encoding: 'png' }]);
  });

  it('sends nothing while polls find no change', async () => {
    await startStream({ hasNotifications: false });

    await waitUntil(() => screen.captureCount > 5);

    expect(receiver.messages).toEqual([]);
  });

  it('finds a change by polling when the OS reports none', async () => {
    await startStream({ hasNotifications: false });

    screen.drawPattern(black, DOT);

    expect((await waitForMessage()).rectangles).toMatchObject([DOT]);
  });

  it('sends a large change as JPEG', async () => {
    await startStream({ size: LARGE_SIZE });

    screen.drawPattern(redAndBlueLines);

    expect((await waitForMessage()).rectangles[0].encoding).toBe('jpeg');
  });

  it('keeps every message under 16 KB, even of noise', async () => {
    await startStream({ size: LARGE_SIZE });

    screen.drawPattern(createNoisePattern(1));
    await receiver.waitForPixels(screen.readPixels());

    const byteCounts = receiver.messages.map((message) => encode(message).length);
    expect(Math.max(...byteCounts)).toBeLessThan(16_000);
  });

  it('sends a full frame for a viewport that is set again', async () => {
    await startStream();

    stream.setViewport(createViewport(screen.bounds));

    expect((await waitForMessage()).rectangles).toMatchObject([{ width: 320, height: 240 }]);
  });

  it('captures nothing while the source is paused', async () => {
    await startStream();
    stream.setSource(null);
    screen.captureCount = 0;

    screen.drawPattern(black);

    expect(screen.captureCount).toBe(0);
  });
});

describe('refinement', () => {
  it('makes 1 px red and blue lines pixel-exact after a scroll', async () => {
    await startStream({ size: LARGE_SIZE });

    for (let offset = 0; offset < 3; offset++) {
      screen.drawPattern((x) => redAndBlueLines(x + offset));
      await waitForMessage(receiver.messages.length);
    }

    const pixels = await receiver.waitForPixels(screen.readPixels());
    expect([...pixels.subarray(0, 3)]).toEqual([0xff0000, 0x0000ff, 0xff0000]);
  });

  it('waits for the end of an open stroke', async () => {
    await startStream({ size: LARGE_SIZE });
    movePen(DOT);
    screen.drawPattern(() => 0x808080);
    await waitForMessage();

    const strokeEndMs = performance.now() + 200;
    await waitUntil(() => {
      movePen(DOT);
      return performance.now() > strokeEndMs;
    });

    expect(getSentArea('png')).toBe(0);
  });

  it('refines a static part while a video plays beside it', async () => {
    await startStream({ size: LARGE_SIZE });
    let videoFrameIndex = 0;
    const videoTimer = setInterval(() => {
      const color = videoFrameIndex++;
      screen.drawPattern(() => color, { x: 128, y: 0, width: 512, height: 480 });
    }, 10);

    screen.drawPattern(redAndBlueLines);
    const pixels = await receiver
      .waitForPixels([0xff0000, 0x0000ff], { x: 0, y: 0, width: 2, height: 1 })
      .finally(() => clearInterval(videoTimer));

    expect([...pixels]).toEqual([0xff0000, 0x0000ff]);
  });
});

describe('pen', () => {
  it('labels a frame with the last sample before its capture', async () => {
    await startStream();
    movePen({ x: 30, y: 40 }, { timestamp: 500 });

    screen.drawPattern(black, DOT);
    movePen({ x: 31, y: 40 }, { timestamp: 504 });

    expect((await waitForMessage()).penTimestamp).toBe(500);
  });

  it('sends the change near the pen before a distant one', async () => {
    await startStream();
    movePen({ x: 300, y: 220 });

    screen.drawPattern((x, y) => (x === y + 80 && (y === 0 || y === 220) ? 0x000000 : 0xffffff));

    await waitForMessage(1);
    expect(receiver.messages).toMatchObject([
      { rectangles: [{ x: 300, y: 220 }] },
      { rectangles: [{ x: 80, y: 0 }] },
    ]);
  });
});

describe('a link that stops acknowledging', () => {
  /** Draws noise until the stream no longer captures it. */
  async function fillWindow() {
    receiver.withholdAcknowledgements();
    let skippedChangeCount = 0;
    let captureCount = 0;
    await waitUntil(() => {
      screen.drawPattern(createNoisePattern(screen.captureCount));
      skippedChangeCount = screen.captureCount === captureCount ? skippedChangeCount + 1 : 0;
      captureCount = screen.captureCount;
      return skippedChangeCount > 30;
    });
  }

  it('gets only the newest pixels when it resumes', async () => {
    await startStream();
    await fillWindow();
    for (const color of [0x111111, 0x222222, 0x333333]) screen.drawPattern(() => color);
    screen.captureCount = 0;

    receiver.resumeAcknowledgements();
    await receiver.waitForPixels([0x333333], DOT);

    expect(screen.captureCount).toBe(1);
  });
});

describe('capturer', () => {
  it('reports a failure once while it retries', async () => {
    await startStream();
    screen.captureError = new Error('access denied');
    screen.captureCount = 0;

    screen.drawPattern(black, DOT);
    await waitUntil(() => screen.captureCount >= 2);

    expect(receiver.errorMessages).toEqual(['access denied']);
  });

  it('clears the failure and shows what it missed when capture works again', async () => {
    await startStream();
    screen.captureError = new Error('access denied');
    screen.drawPattern(black, DOT);
    await waitUntil(() => receiver.errorMessages[0]);

    screen.captureError = null;
    await receiver.waitForPixels([0x000000], DOT);

    expect(receiver.errorMessages).toEqual(['access denied', null]);
  });

  it('is closed when the session ends', async () => {
    await startStream();

    stream.endSession();

    expect(screen.openCapturerCount).toBe(0);
  });
});
