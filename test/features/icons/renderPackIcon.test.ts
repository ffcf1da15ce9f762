import { decode } from 'fast-png';
import { readPngSize } from '../../../src/core/art/readPngSize';
import { DEFAULT_ICON_CHOICE } from '../../../src/features/icons/iconChoice';
import { renderPackIcon } from '../../../src/features/icons/renderPackIcon';

function getHeartPixel(x, y) {
  const { data, width, palette } = decode(renderPackIcon({ iconPackId: 'starter', iconKey: 'heart' }));
  return palette[data[y * width + x]];
}

it('renders a 256 × 256 PNG', () => {
  expect(readPngSize(renderPackIcon(DEFAULT_ICON_CHOICE))).toEqual({ width: 256, height: 256 });
});

it('draws the chosen icon in the middle', () => {
  expect(getHeartPixel(128, 128)).toEqual([0xea, 0x46, 0x3d]);
});

it('prefers the background of an icon to that of its icon pack', () => {
  expect(getHeartPixel(0, 0)).toEqual([0xff, 0xb1, 0xc9]);
});

it('names a choice that does not exist', () => {
  expect(() => renderPackIcon({ iconPackId: 'starter', iconKey: 'rocket' })).toThrow('"starter/rocket"');
});
