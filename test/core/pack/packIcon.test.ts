import { decode, encode } from 'fast-png';
import jpeg from 'jpeg-js';
import { decodeImage } from '../../../src/core/pack/decodeImage';
import { encodePackIcon, readPngSize } from '../../../src/core/pack/packIcon';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const WIDE_ICON = encodePackIcon({ width: 2, height: 1, pixels: Uint8Array.from([...RED, ...BLUE]) });

function getPixel(x: number, y: number) {
  const offset = (y * 256 + x) * 4;
  return [...decode(WIDE_ICON).data.slice(offset, offset + 4)];
}

it('encodes at 256×256', () => {
  expect(readPngSize(WIDE_ICON)).toEqual({ width: 256, height: 256 });
});

it('scales without blending neighbours', () => {
  expect([getPixel(127, 128), getPixel(128, 128)]).toEqual([RED, BLUE]);
});

it('pads a wide image with transparency', () => {
  expect([getPixel(0, 63), getPixel(0, 64)]).toEqual([[0, 0, 0, 0], RED]);
});

it.each([
  ['RGB', { channels: 3, data: Uint8Array.of(1, 2, 3) }, [1, 2, 3, 255]],
  ['grayscale with alpha', { channels: 2, data: Uint8Array.of(9, 128) }, [9, 9, 9, 128]],
  ['16-bit', { channels: 3, depth: 16 as const, data: Uint16Array.of(65535, 0, 0) }, RED],
  ['indexed', { channels: 1, palette: [[0, 0, 255]], data: Uint8Array.of(0) }, BLUE],
])('decodes a PNG that is %s', (_, image, expectedPixel) => {
  expect([...decodeImage(encode({ width: 1, height: 1, ...image }))!.pixels]).toEqual(expectedPixel);
});

it('decodes a JPEG', () => {
  const { data } = jpeg.encode({ width: 1, height: 1, data: Buffer.from([128, 128, 128, 255]) });
  expect([...decodeImage(data)!.pixels]).toEqual([128, 128, 128, 255]);
});

it('cannot decode a truncated PNG', () => {
  expect(decodeImage(WIDE_ICON.slice(0, 40))).toBeUndefined();
});
