import { createFakeMac } from '../../../../dev/macos/createFakeMac';

let mac;

beforeEach(() => {
  mac = createFakeMac();
});

afterEach(() => mac.close());

const region = { x: -30, y: 20, width: 5, height: 3 };

it.each([
  ['nominal', 1, 16],
  ['best', 2, 8],
])('requests the %s resolution for pixel ratio %i', (_name, pixelRatio, imageOption) => {
  mac.capturer.captureRegion(region, pixelRatio);
  expect(mac.captures).toEqual([{ region, listOption: 1, imageOption }]);
});

it('returns the physical pixels of a Retina region', () => {
  expect(mac.capturer.captureRegion(region, 2)).toEqual({
    width: 10,
    height: 6,
    bytesPerRow: 40,
    pixels: Buffer.alloc(240, 0xab),
  });
});

it('copies the image over the whole of an sRGB bitmap in BGRx order', () => {
  mac.capturer.captureRegion(region, 2);
  expect(mac.drawnBitmaps).toEqual([
    {
      width: 10,
      height: 6,
      bytesPerRow: 40,
      bitsPerComponent: 8,
      bitmapInfo: 0x2006,
      colorSpace: 'kCGColorSpaceSRGB',
      blendMode: 17,
      destination: { x: 0, y: 0, width: 10, height: 6 },
    },
  ]);
});

it('sizes the pixels for each region in turn', () => {
  const images = [1, 2, 1].map((pixelRatio) => mac.capturer.captureRegion(region, pixelRatio));
  expect(images.map(({ pixels }) => pixels.length)).toEqual([60, 240, 60]);
});

it.each([
  ['CGWindowListCreateImage', 'macOS returned NULL instead of a CGImage'],
  ['CGBitmapContextCreate', 'macOS returned NULL instead of a CGContext'],
])('throws without a leak when %s returns NULL', (functionName, expectedMessage) => {
  mac.functions[functionName] = () => null;
  expect(() => mac.capturer.captureRegion(region, 1)).toThrow(expectedMessage);
});
