import { buildContent } from '../buildContent';

const PIG_ON_TOWER = ['fill 2 0 2 2 4 2 stone', 'summon pig 2 5 2'];

function listFigureTypes(maxY: number) {
  return buildContent(PIG_ON_TOWER, maxY).entityGroups.map(({ entity }) => entity.type);
}

it('keeps a figure that stands on the top visible layer', () => {
  expect(listFigureTypes(4)).toEqual(['player', 'pig']);
});

it('cuts a figure away with the layer that it stands on', () => {
  expect(listFigureTypes(3)).toEqual(['player']);
});
