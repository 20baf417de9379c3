import sharp from 'sharp';

import { createNodeGraphics } from '../../dev/stream/createNodeGraphics';
import { createViewport } from '../../dev/stream/createViewport';
import { readFramePixels } from '../../dev/stream/readFramePixels';
import { trackSkiaObjects } from '../../dev/stream/trackSkiaObjects';
import { waitUntil } from '../../dev/testing/waitUntil';
import { FrameCompositor } from './FrameCompositor';

const PICTURE_BOUNDS = { x: 0, y: 0, width: 600, height: 300 };
const DOT = { x: 10, y: 10, width: 1, height: 1 };

async function createCompositor(graphicsOverrides = () => ({})) {
  const tracked = trackSkiaObjects(await createNodeGraphics());
  const graphics = { ...tracked.graphics, ...graphicsOverrides(tracked.graphics) };
  const frames = [];
  const compositor = new FrameCompositor(graphics, (frame) => frames.push(frame));
  const readPixels = (bounds, { frame = frames.at(-1), scale = 1 } = {}) => [
    ...readFramePixels(graphics.skia, frame, bounds, scale),
  ];
  return { ...tracked, compositor, frames, readPixels };
}

/** A JPEG has half the size of `bounds`. */
async function createMessage(color, { bounds = PICTURE_BOUNDS, encoding = 'png', ...fields } = {}) {
  const scale = encoding === 'jpeg' ? 0.5 : 1;
  const size = { width: bounds.width * scale, height: bounds.height * scale };
  const image = sharp({ create: { ...size, channels: 3, background: color } });
  return {
    frameId: 0,
    isLast: true,
    sourceRevision: 1,
    picture: createViewport(PICTURE_BOUNDS),
    rectangles: [{ ...bounds, encoding, data: await image.toFormat(encoding).toBuffer() }],
    penTimestamp: null,
    ...fields,
  };
}

async function sendFrame(compositor, color, options) {
  await compositor.handleFrameMessage(await createMessage(color, options));
}

describe('picture', () => {
  it('draws a rectangle over the previous frame', async () => {
    const { compositor, readPixels } = await createCompositor();
    await sendFrame(compositor, 'white');

    await sendFrame(compositor, 'red', { bounds: DOT });

    expect(readPixels({ ...DOT, x: 9, width: 3 })).toEqual([0xffffff, 0xff0000, 0xffffff]);
  });

  it('stretches a reduced JPEG to its rectangle', async () => {
    const { compositor, readPixels } = await createCompositor();
    await sendFrame(compositor, 'red');

    await sendFrame(compositor, 'white', {
      bounds: { ...PICTURE_BOUNDS, width: 100 },
      encoding: 'jpeg',
    });

    expect(readPixels({ x: 99, y: 299, width: 2, height: 1 })).toEqual([0xffffff, 0xff0000]);
  });

  it('keeps a JPEG visible between many small rectangles', async () => {
    const { compositor, readPixels } = await createCompositor();
    await sendFrame(compositor, 'white', { encoding: 'jpeg' });

    for (let offset = 0; offset < 100; offset += 2) {
      await sendFrame(compositor, 'red', { bounds: { ...DOT, x: offset, y: offset } });
    }

    expect(readPixels({ ...DOT, x: 9, width: 3 })).toEqual([0xffffff, 0xff0000, 0xffffff]);
  });

  it('filters across the edge between two tiles when it is enlarged', async () => {
    const { compositor, readPixels } = await createCompositor();
    await sendFrame(compositor, '#000000');

    await sendFrame(compositor, '#000080', { bounds: { ...PICTURE_BOUNDS, x: 256, width: 10 } });

    const edge = { x: 510, y: 20, width: 4, height: 1 };
    expect(readPixels(edge, { scale: 2 })).toEqual([0x00, 0x20, 0x60, 0x80]);
  });

  it('shows no line between a JPEG and its refined part when it is enlarged', async () => {
    const { compositor, readPixels } = await createCompositor();
    await sendFrame(compositor, 'white', { encoding: 'jpeg' });

    await sendFrame(compositor, 'white', { bounds: { ...PICTURE_BOUNDS, width: 10 } });

    const edge = { x: 19, y: 20, width: 2, height: 1 };
    expect(readPixels(edge, { scale: 2 })).toEqual([0xffffff, 0xffffff]);
  });

  it('leaves a presented picture unchanged by later messages', async () => {
    const { compositor, frames, readPixels } = await createCompositor();
    await sendFrame(compositor, 'white');

    await sendFrame(compositor, 'red', { isLast: false });

    expect(readPixels(DOT, { frame: frames[0] })).toEqual([0xffffff]);
  });

  it('copies only one tile for a small change', async () => {
    const { compositor, snapshotSizes } = await createCompositor();
    await sendFrame(compositor, 'white');
    snapshotSizes.length = 0;

    await sendFrame(compositor, 'red', { bounds: DOT });

    expect(snapshotSizes).toEqual([{ width: 257, height: 257 }]);
  });
});

describe('queue', () => {
  it('presents the messages of one frame together', async () => {
    const { compositor, frames } = await createCompositor();

    await sendFrame(compositor, 'white', { isLast: false });
    await sendFrame(compositor, 'red', { bounds: DOT, penTimestamp: 42 });

    expect(frames).toMatchObject([{ size: { width: 600, height: 300 }, penTimestamp: 42 }]);
  });

  it('keeps the order when the first message decodes slowly', async () => {
    const slowMessage = await createMessage('white', { penTimestamp: 1 });
    const fastMessage = await createMessage('red', { penTimestamp: 2 });
    const { compositor, frames } = await createCompositor((graphics) => ({
      async decodeImage(bytes) {
        if (bytes === slowMessage.rectangles[0].data) await graphics.waitForUiFrame();
        return graphics.decodeImage(bytes);
      },
    }));

    await Promise.all(
      [slowMessage, fastMessage].map((message) => compositor.handleFrameMessage(message)),
    );

    expect(frames).toMatchObject([{ penTimestamp: 1 }, { penTimestamp: 2 }]);
  });

  it('rejects a message that is not an image', async () => {
    const { compositor } = await createCompositor();
    const message = await createMessage('white');
    message.rectangles[0].data = Uint8Array.of(1, 2, 3);

    await expect(compositor.handleFrameMessage(message)).rejects.toThrow(
      '3 bytes are not a PNG or JPEG image',
    );
  });

  it('handles the message after a rejected one', async () => {
    const { compositor, readPixels } = await createCompositor();
    const rectangles = [{ ...DOT, encoding: 'png', data: Uint8Array.of(1, 2, 3) }];
    await sendFrame(compositor, 'white', { rectangles }).catch(() => undefined);

    await sendFrame(compositor, 'red');

    expect(readPixels(DOT)).toEqual([0xff0000]);
  });
});

describe('disposal', () => {
  it('keeps a replaced picture until the UI thread has drawn a frame', async () => {
    const { compositor, frames, liveObjects } = await createCompositor(() => ({
      waitForUiFrame: () => new Promise(() => undefined),
    }));
    await sendFrame(compositor, 'white');

    await sendFrame(compositor, 'red');

    expect(liveObjects.has(frames[0].picture)).toBe(true);
  });

  it('disposes every Skia object after overlays and a change of size', async () => {
    const { compositor, liveObjects } = await createCompositor();
    await sendFrame(compositor, 'white', { encoding: 'jpeg' });
    await sendFrame(compositor, 'white', { encoding: 'jpeg' });
    await sendFrame(compositor, 'red', { bounds: DOT });
    await sendFrame(compositor, 'blue', { bounds: DOT });
    await sendFrame(compositor, 'red', { picture: createViewport({ width: 700, height: 300 }) });

    compositor.dispose();

    await waitUntil(() => liveObjects.size === 0);
  });

  it('discards a message that finishes decoding after dispose', async () => {
    const { compositor, frames, liveObjects } = await createCompositor();
    const result = compositor.handleFrameMessage(await createMessage('white'));

    compositor.dispose();
    await result;

    expect({ frames, liveObjectCount: liveObjects.size }).toEqual({
      frames: [],
      liveObjectCount: 0,
    });
  });
});
