import { describeScene } from '../../../../src/features/preview/scene/describeScene';
import { i18n } from '../../../support/i18n';
import { buildContent } from '../buildContent';

function describeLines(lines) {
  return describeScene(buildContent(lines), i18n).replaceAll('\u00A0', ' ');
}

it('gives the size of the build', () => {
  expect(describeLines(['fill 1 0 1 2 2 4 stone'])).toBe('24 blocks · 2 × 3 × 4, Player');
});

it('names an entity without its formatting codes', () => {
  expect(describeLines(['summon pig "§6Rosie" 3 0 3'])).toBe('Player, Rosie');
});
