import { decode } from 'fast-png';
import { readPngSize } from '../../../src/core/art/readPngSize';
import { createDefaultPackIcon } from '../../../src/core/pack/createDefaultPackIcon';
import { encodePackIcon } from '../../../src/core/pack/packIcon';
import { runTaskSync } from '../../../src/core/scheduler';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const WIDE_ICON = runTaskSync(
  encodePackIcon({ width: 2, height: 1, data: Uint8Array.from([...RED, ...BLUE]) }),
);

function getPixel(x: number, y: number) {
  const offset = (y * 256 + x) * 4;
  return [...decode(WIDE_ICON).data.slice(offset, offset + 4)];
}

it('encodes at 256×256', () => {
  expect(readPngSize(WIDE_ICON)).toEqual({ width: 256, height: 256 });
});

it('draws the default icon up to its last pixel', () => {
  const { data, palette } = decode(createDefaultPackIcon());
  expect(palette[data[256 * 256 - 1]]).toEqual([35, 134, 70]);
});

it('scales without blending neighbours', () => {
  expect([getPixel(127, 128), getPixel(128, 128)]).toEqual([RED, BLUE]);
});

it('pads a wide image with transparency', () => {
  expect([getPixel(0, 63), getPixel(0, 64)]).toEqual([[0, 0, 0, 0], RED]);
});
