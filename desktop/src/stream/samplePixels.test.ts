import { samplePixels } from './samplePixels';

const INPUT = {
  size: { width: 3, height: 2 },
  pixels: Int32Array.of(0xffffffff, 0xff800000, 0xff008000, 0xffffffff, 0xff800000, 0xff000080),
};

it('copies the pixels of bounds at their own size', () => {
  const bounds = { x: 1, y: 1, width: 2, height: 1 };

  expect(samplePixels(INPUT, bounds, bounds).pixels.toString('hex')).toBe('800000000080');
});

it('averages each channel of four pixels at half the size', () => {
  const image = samplePixels(INPUT, { x: 1, y: 0, width: 2, height: 2 }, { width: 1, height: 1 });

  expect(image.pixels.toString('hex')).toBe('402020');
});
