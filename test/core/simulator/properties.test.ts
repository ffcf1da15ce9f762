import * as fc from 'fast-check';
import { getPropertyOptions } from '../../support/getPropertyOptions';
import { anyLine } from '../language/anyLine';
import { simulateCode } from './simulateCode';

const SETUP_LINES = ['scoreboard objectives add coins dummy', 'summon pig ~1 ~ ~'];

it('keeps every position finite, whatever the commands', async () => {
  const property = fc.property(fc.array(anyLine, { minLength: 1, maxLength: 12 }), (lines) => {
    const { entities } = simulateCode([...SETUP_LINES, ...lines], { tickCount: 2 });
    const coordinates = entities.flatMap(({ position }) => Object.values(position));
    expect(coordinates.filter((coordinate) => !Number.isFinite(coordinate))).toEqual([]);
  });
  await fc.assert(property, getPropertyOptions(300));
});
