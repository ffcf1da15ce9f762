import { msg } from '@lingui/core/macro';
import type { Lab } from '../Lab';
import { LAB_SUMMARIES } from '../labSummaries';

const CROWN = 'fill ~-1 ~3 ~-1 ~1 ~5 ~1 cherry_leaves';

const POND = [
  'fill ~2 ~ ~2 ~6 ~ ~6 mossy_stone_bricks',
  'fill ~3 ~ ~3 ~5 ~ ~5 water',
  'setblock ~4 ~1 ~4 waterlily',
].join('\n');

export const FUNCTIONS_LAB: Lab = {
  ...LAB_SUMMARIES.functions,
  entryFunction: 'festival',
  outcome: msg`You made a glowing cherry park that grows around you.`,
  steps: [
    {
      title: msg`Call a function`,
      instruction: msg`One function can run another. That is a call. This pack already has <code>parts/pond</code>. Call it to start your park.`,
      example: 'function parts/bench',
      functionName: 'park',
      providedFunctions: { 'parts/pond': POND },
      starter: 'function ',
      solution: 'function parts/pond',
      requiredCommand: 'function',
      explanation: msg`<code>function</code> runs every line of that file. The name includes its folder.`,
    },
    {
      title: msg`Make your own part`,
      instruction: msg`This new function, <code>parts/tree</code>, only has leaves. Add a trunk of <code>cherry_log</code>, 3 blocks tall, starting at <code>~ ~ ~</code>.`,
      functionName: 'parts/tree',
      starter: `${CROWN}\nfill `,
      solution: `${CROWN}\nfill ~ ~ ~ ~ ~2 ~ cherry_log`,
      explanation: msg`Both corners count, so <code>~</code> to <code>~2</code> is 3 blocks.`,
    },
    {
      title: msg`Plant it over there`,
      instruction: msg`A function builds wherever it is called. Back in the park, call <code>parts/tree</code> from <code>~4 ~ ~-4</code>.`,
      example: 'execute positioned ~9 ~ ~ run function parts/pond',
      functionName: 'park',
      starter: 'execute ',
      solution: 'execute positioned ~4 ~ ~-4 run function parts/tree',
      requiredCommand: 'function',
      explanation: msg`Inside the called function, <code>~ ~ ~</code> is the spot that <code>positioned</code> chose.`,
      mistakes: [
        {
          pattern: /^function\s+\S+\s+~|\bat\s+~/,
          hint: msg`To call it from a position, start with <code>execute positioned</code>.`,
        },
      ],
    },
    {
      title: msg`Grow a grove`,
      instruction: msg`Plant two more trees, at <code>~-4 ~ ~-4</code> and <code>~-4 ~ ~4</code>.`,
      functionName: 'park',
      solution:
        'execute positioned ~-4 ~ ~-4 run function parts/tree\nexecute positioned ~-4 ~ ~4 run function parts/tree',
      requiredCommand: 'function',
      explanation: msg`You can call the same function as often as you like, one line each.`,
    },
    {
      title: msg`Change them all at once`,
      instruction: msg`Here, <code>~ ~ ~</code> is the foot of the trunk. Add one line that puts a <code>shroomlight</code> block 1 east and 2 up.`,
      functionName: 'parts/tree',
      solution: 'setblock ~1 ~2 ~ shroomlight',
      explanation: msg`Every tree comes from this function, so one <code>setblock</code> lights them all.`,
      runs: [{ entryFunction: 'park' }],
    },
    {
      title: msg`Open the festival`,
      instruction: msg`Calls can go many levels deep. In this last function, call <code>park</code>, then set the time to <code>night</code>.`,
      example: 'time set noon',
      functionName: 'festival',
      solution: 'function park\ntime set night',
      requiredCommand: 'function',
      explanation: msg`When a called function ends, the next line of the caller runs.`,
    },
  ],
};
