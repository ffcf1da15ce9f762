import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createMob, createRun, FRIENDS_SCENE } from '../scenes';

export const RIDE_DRILL = defineDrill({
  commandName: 'ride',
  title: msg`Hitch a ride`,
  itemId: 'saddle',
  tasks: [
    {
      instruction: msg`Why walk? Finish the line to ride off on a new <code>camel</code>.`,
      example: 'ride @s summon_ride horse',
      starter: 'ride @s summon_ride ',
      solution: 'ride @s summon_ride camel',
      explanation: msg`<code>summon_ride</code> makes a mob and seats the rider on it.`,
      runs: [{ scene: FRIENDS_SCENE }],
      comparesArguments: true,
    },
    {
      instruction: msg`<code>start_riding</code> uses a ride that is already there. Hop into the nearest <code>minecart</code>.`,
      example: 'ride @s start_riding @e[type=boat,c=1]',
      starter: 'ride ',
      solution: 'ride @s start_riding @e[type=minecart,c=1]',
      explanation: msg`<code>c=1</code> keeps only the closest match.`,
      runs: [
        createRun(
          createMob('minecart', [3, 0, 0]),
          createMob('minecart', [-4, 0, 3]),
          createMob('pig', [0, 0, 2]),
        ),
      ],
      comparesArguments: true,
      mistakes: [
        {
          pattern: /\[\s*type\s*=\s*minecart\s*\]/,
          hint: msg`You can only ride one at a time. Add a count.`,
        },
      ],
    },
    {
      instruction: msg`<code>summon_rider</code> works the other way round: it makes the passenger. Put a new <code>skeleton</code> on every <code>spider</code>.`,
      example: 'ride @e[type=chicken] summon_rider zombie',
      solution: 'ride @e[type=spider] summon_rider skeleton',
      explanation: msg`Here the selector picks the rides. The new rider goes after <code>summon_rider</code>.`,
      runs: [
        createRun(
          createMob('spider', [3, 0, 0]),
          createMob('spider', [-3, 0, 2]),
          createMob('pig', [1, 0, 3]),
        ),
      ],
      comparesArguments: true,
    },
  ],
});
