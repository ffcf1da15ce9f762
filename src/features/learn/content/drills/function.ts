import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';

const LAMP_FUNCTIONS = { lamp: 'fill ~2 ~ ~ ~2 ~2 ~ oak_fence\nsetblock ~2 ~3 ~ glowstone\n' };

export const FUNCTION_DRILL = defineDrill({
  commandName: 'function',
  title: msg`Call a function`,
  itemId: 'chain_command_block',
  tasks: [
    {
      instruction: msg`This pack has a finished function called <code>lamp</code>. Call it to build a street lamp.`,
      example: 'function castle',
      starter: 'function ',
      solution: 'function lamp',
      explanation: msg`<code>function</code> runs every line of that file. Leave <code>.mcfunction</code> off the name.`,
      providedFunctions: LAMP_FUNCTIONS,
    },
    {
      instruction: msg`The folder <code>hut</code> holds two functions: <code>windows</code> and <code>walls</code>. Call both, in an order that leaves a hut with windows.`,
      example: 'function castle/tower',
      solution: 'function hut/walls\nfunction hut/windows',
      explanation: msg`The folder comes first, then a slash. Lines run from the top, so the walls go up before the windows go in.`,
      providedFunctions: {
        'hut/walls': 'fill ~2 ~ ~-4 ~6 ~3 ~ oak_planks hollow\n',
        'hut/windows': 'fill ~3 ~1 ~-4 ~5 ~2 ~ glass replace oak_planks\n',
      },
    },
    {
      instruction: msg`Light a whole street. Call <code>lamp</code> three times: from where you stand, from 3 blocks south and from 6 blocks south.`,
      example: 'execute positioned ~10 ~ ~ run function castle',
      solution:
        'function lamp\nexecute positioned ~ ~ ~3 run function lamp\nexecute positioned ~ ~ ~6 run function lamp',
      explanation: msg`<code>positioned</code> moves the spot that every <code>~</code> in the function counts from.`,
      providedFunctions: LAMP_FUNCTIONS,
    },
  ],
});
