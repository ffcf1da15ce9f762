import { suggestImageParameters } from '../../../../src/core/builders/image/suggestImageParameters';
import { runTaskSync } from '../../../../src/core/scheduler';
import { paintImage, parseImage } from './createPicture';

const getSuggestion = (...rows) => runTaskSync(suggestImageParameters(parseImage(...rows)));

it('suggests a statue for a picture that is already cut out', () => {
  expect(getSuggestion('...', '.R.', '...')).toMatchObject({ shape: 'statue', removesBackground: false });
});

it('suggests cutting a subject out of its plain background', () => {
  expect(getSuggestion('WWW', 'WRW', 'WWW')).toMatchObject({ shape: 'statue', removesBackground: true });
});

it('suggests a wall for a picture without a plain background', () => {
  expect(getSuggestion('RBW', 'BWR', 'WRB')).toMatchObject({ shape: 'wall', removesBackground: false });
});

it('suggests a wall for a close-up whose texture fills the photo', () => {
  const isEye = (x, y) => Math.hypot(x - 10, y - 10) < 3;
  const fur = paintImage(20, 20, (x, y) => (isEye(x, y) ? 0x101010 : 0x906840 + (x % 2) * 0x101010));
  expect(runTaskSync(suggestImageParameters(fur)).shape).toBe('wall');
});

it('keeps the background of a picture of one color', () => {
  expect(getSuggestion('WW', 'WW').removesBackground).toBe(false);
});

it('gives pixel art a whole number of blocks for each pixel', () => {
  expect(getSuggestion('.....', '.RBR.', '.....').width).toBe(9);
});
