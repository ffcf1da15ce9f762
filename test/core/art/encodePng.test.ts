import { decode } from 'fast-png';
import { getBackdrop, paintBackdrop } from '../../../src/core/art';
import { encodePng } from '../../../src/core/art/encodePng';
import { runTaskSync } from '../../../src/core/scheduler';

it('encodes a PNG that another decoder reads back unchanged', () => {
  const image = paintBackdrop(getBackdrop(2), 300, 200);
  const { data } = decode(runTaskSync(encodePng(image)), { checkCrc: true });
  expect(Buffer.from(data).equals(image.data)).toBe(true);
});
