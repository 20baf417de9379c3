import sharp from 'sharp';

import { createViewport } from '../../../dev/stream/createViewport';
import { createNoisePattern, FakeScreen } from '../../../dev/stream/FakeScreen';
import { CapturedPicture } from './CapturedPicture';
import { ChangeEncoder } from './ChangeEncoder';
import { getMessageByteCount } from './FrameSender';
import { PictureLayout } from './PictureLayout';

/** One frame of a 5 Mbit/s link. */
const BYTE_BUDGET = 15_000;

function encodeScreen(size, pattern, byteBudget = BYTE_BUDGET) {
  const screen = new FakeScreen(size);
  screen.drawPattern(pattern);
  const source = { bounds: screen.bounds, pixelRatio: 1, sourceRevision: 1 };
  const picture = new CapturedPicture(
    screen.createCapturer(),
    new PictureLayout(source, createViewport(size)),
  );
  return new ChangeEncoder(picture).encodeChange(
    picture.captureRegions([screen.bounds]),
    byteBudget,
  );
}

it('keeps the first frame of a noisy 4K source within twice the budget of a slow link', async () => {
  const rectangles = await encodeScreen({ width: 3840, height: 2160 }, createNoisePattern(1));

  expect(getMessageByteCount(rectangles)).toBeLessThanOrEqual(30_000);
});

it('encodes a blank 1080p change at half its width, although more would fit the budget', async () => {
  const [{ data }] = await encodeScreen({ width: 1920, height: 1080 }, () => 0xeeeeee, 1_000_000);

  expect(await sharp(data).metadata()).toMatchObject({ width: 960 });
});

it('encodes a flat change the size of a menu as PNG', async () => {
  const rectangles = await encodeScreen({ width: 250, height: 400 }, () => 0xeeeeee);

  expect(rectangles).toMatchObject([{ encoding: 'png' }]);
});

it('encodes a textured brush dab as JPEG when its PNG exceeds the budget', async () => {
  const rectangles = await encodeScreen({ width: 150, height: 150 }, createNoisePattern(1));

  expect(new Set(rectangles.map(({ encoding }) => encoding))).toEqual(new Set(['jpeg']));
});
