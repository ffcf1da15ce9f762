import { decode } from 'fast-png';
import { getCharacterLook } from '../../../../src/core/art';
import { runTaskSync } from '../../../../src/core/scheduler';
import { renderThumbnail } from '../../../../src/features/preview/thumbnail/renderThumbnail';
import { buildContent } from '../buildContent';

it('centres a build that is far from the character', () => {
  const content = buildContent(['fill 5000 0 0 5009 9 9 red_concrete']);
  const { width, height, data } = decode(runTaskSync(renderThumbnail(content, getCharacterLook('explorer'))));
  const [red, green] = data.subarray(4 * ((height / 2) * width + width / 2));
  expect(red).toBeGreaterThan(2 * green);
});
