import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createBlocks } from '../scenes';

export const WEATHER_DRILL = defineDrill({
  commandName: 'weather',
  title: msg`Make it rain`,
  itemId: 'water_bucket',
  tasks: [
    {
      instruction: msg`The crops are thirsty. Change the weather to <code>rain</code>.`,
      example: 'weather clear',
      starter: 'weather ',
      solution: 'weather rain',
      explanation: msg`There are three kinds of weather: <code>clear</code>, <code>rain</code> and <code>thunder</code>.`,
    },
    {
      instruction: msg`Start a short storm: <code>thunder</code> that lasts 600 ticks.`,
      example: 'weather rain 200',
      solution: 'weather thunder 600',
      explanation: msg`The number after the weather says how long it lasts. 600 ticks is 30 seconds.`,
      comparesArguments: true,
    },
    {
      instruction: msg`Save the picnic! Make the sky <code>clear</code> for exactly 5 minutes. One second is 20 ticks.`,
      solution: 'weather clear 6000',
      explanation: msg`Minutes times 60 gives seconds, and seconds times 20 gives ticks.`,
      runs: [
        {
          scene: {
            weather: 'rain',
            blocks: [createBlocks('red_carpet', [2, 0, -1], [4, 0, 1]), createBlocks('cake', [3, 0, 0])],
          },
        },
      ],
      comparesArguments: true,
      mistakes: [
        { pattern: /clear\s+300$/, hint: msg`300 is the number of seconds. Now turn it into ticks.` },
      ],
    },
  ],
});
