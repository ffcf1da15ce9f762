import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';

export const SUMMON_DRILL = defineDrill({
  commandName: 'summon',
  title: msg`Summon a mob`,
  itemId: 'allay_spawn_egg',
  tasks: [
    {
      instruction: msg`This <code>cow</code> appears right where you stand. Summon it at <code>~3 ~ ~</code> instead, 3 blocks east of you.`,
      example: 'summon pig ~ ~ ~5',
      starter: 'summon cow ',
      solution: 'summon cow ~3 ~ ~',
      explanation: msg`The mob comes first, then its position: east, up, south.`,
    },
    {
      instruction: msg`Summon a <code>wolf</code> named <code>Rex</code>, 2 blocks south of you.`,
      example: 'summon cat Luna ~1 ~ ~',
      starter: 'summon ',
      solution: 'summon wolf Rex ~ ~ ~2',
      explanation: msg`The name goes between the mob and its position. A name with spaces needs double quotes.`,
    },
    {
      instruction: msg`You need two guards. Summon an <code>iron_golem</code> 3 blocks to your left and another 3 to your right, whichever way you face.`,
      example: 'summon snow_golem ^1 ^ ^4',
      solution: 'summon iron_golem ^3 ^ ^\nsummon iron_golem ^-3 ^ ^',
      explanation: msg`With <code>^</code>, the numbers mean left, up and forward. A minus turns left into right.`,
    },
  ],
});
