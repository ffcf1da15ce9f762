import { groupEntities } from '../../../../src/features/preview/scene/groupEntities';
import { simulateLines } from '../buildContent';

function describeGroups(lines: string[]) {
  return groupEntities(simulateLines(lines).entities).map(({ entity, count }) => `${count} ${entity.type}`);
}

it('groups entities of one type in one block', () => {
  expect(describeGroups(['summon pig 3 0 0', 'summon pig 3 0 0', 'summon cow 3 0 0'])).toEqual([
    '1 player',
    '2 pig',
    '1 cow',
  ]);
});

it('limits the number of figures to 100', () => {
  expect(describeGroups(Array.from({ length: 150 }, (_, x) => `summon pig ${x} 0 0`))).toHaveLength(100);
});
