import { scalePixels } from './scalePixels';

function scaleToHex(rows, gridSize) {
  const size = { width: rows[0].length, height: rows.length };
  const image = scalePixels({ size, pixels: Int32Array.from(rows.flat()) }, gridSize, {
    x: 0,
    y: 0,
    ...gridSize,
  });
  return image.pixels.toString('hex').match(/.{6}/g);
}

it('drops the unused byte of each pixel', () => {
  expect(scaleToHex([[0xff102030, 0x00405060]], { width: 2, height: 1 })).toEqual([
    '102030',
    '405060',
  ]);
});

it('averages each channel of four pixels at half the size', () => {
  const rows = [
    [0xff0000, 0x00ff00],
    [0xff0000, 0x000000],
  ];

  expect(scaleToHex(rows, { width: 1, height: 1 })).toEqual(['804000']);
});

it('divides a pixel between the two that it overlaps', () => {
  expect(scaleToHex([[0x000000, 0x000090, 0x000000]], { width: 2, height: 1 })).toEqual([
    '000030',
    '000030',
  ]);
});

it('keeps white exact at an uneven ratio', () => {
  const rows = Array(7).fill(Array(7).fill(0xffffffff));

  expect(scaleToHex(rows, { width: 3, height: 1 })).toEqual(['ffffff', 'ffffff', 'ffffff']);
});
