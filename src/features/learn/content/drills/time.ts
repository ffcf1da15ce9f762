import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';

export const TIME_DRILL = defineDrill({
  commandName: 'time',
  title: msg`Move the sun`,
  itemId: 'clock',
  tasks: [
    {
      instruction: msg`Bring out the stars. Set the time to <code>midnight</code>.`,
      example: 'time set sunrise',
      starter: 'time set ',
      solution: 'time set midnight',
      explanation: msg`<code>time set</code> jumps straight to that moment of the day.`,
    },
    {
      instruction: msg`Time is also a number: noon is 6000, and sunset is 12000. Set it to exactly halfway between them.`,
      example: 'time set 2000',
      starter: 'time ',
      solution: 'time set 9000',
      explanation: msg`The two are 6000 apart, so go 3000 past noon.`,
      runs: [{ scene: { timeOfDay: 1000 } }, { scene: { timeOfDay: 14000 } }],
    },
    {
      instruction: msg`A whole day is 24000 ticks long. Use <code>add</code> to skip 3 of its 24 hours, whatever the time is now.`,
      solution: 'time add 3000',
      explanation: msg`One hour in the game is 1000 ticks. <code>add</code> counts on from the time it is now.`,
      runs: [{ scene: { timeOfDay: 9000 } }, { scene: { timeOfDay: 1000 } }],
      mistakes: [
        { pattern: /add\s+3$/, hint: msg`That is 3 ticks, not 3 hours. How many ticks make one hour?` },
        {
          pattern: /^time\s+set/,
          hint: msg`<code>set</code> always lands on the same time. You need to move forward from now.`,
        },
      ],
    },
  ],
});
