import { hasIdentifier } from '../../../src/core/catalog';
import { DRILLS } from '../../../src/features/learn/content/drills';
import { describeLab } from './describeLab';

for (const drill of DRILLS) describeLab(drill, jest.requireActual(`./answers/drills/${drill.topic}`).ANSWERS);

it('covers 28 different commands', () => {
  expect(new Set(DRILLS.map(({ topic }) => topic)).size).toBe(28);
});

it('uses a catalog item for every cover', () => {
  expect(DRILLS.map(({ itemId }) => itemId).filter((id) => !hasIdentifier('item', id))).toEqual([]);
});
