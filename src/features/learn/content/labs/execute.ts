import { msg } from '@lingui/core/macro';
import type { Lab } from '../Lab';
import { LAB_SUMMARIES } from '../labSummaries';
import { BARE_ENTITY_TYPE_MISTAKE } from '../mistakes';
import { createBlocks, createMob, createRun } from '../scenes';

const functionName = 'magic';
const PIG_RUN = createRun(
  createMob('pig', [3, 0, -1]),
  createMob('pig', [-2, 0, 3]),
  createMob('cow', [3, 0, 3]),
);

export const EXECUTE_LAB: Lab = {
  ...LAB_SUMMARIES.execute,
  entryFunction: functionName,
  outcome: msg`You made a magic spell. Cast it on a farm.`,
  steps: [
    {
      title: msg`Talking pigs`,
      instruction: msg`<code>execute as</code> makes someone else do the command after <code>run</code>. Make every <code>pig</code> speak instead of you.`,
      example: 'execute as @e[type=cow] run say Moo!',
      functionName,
      starter: 'execute as @s run say Oink!',
      solution: 'execute as @e[type=pig] run say Oink!',
      explanation: msg`The command runs once for each entity that <code>as</code> picks.`,
      runs: [PIG_RUN],
      mistakes: [BARE_ENTITY_TYPE_MISTAKE],
    },
    {
      title: msg`A lamp for every pig`,
      instruction: msg`This lamp appears above you, because <code>as</code> only changes who. <code>at</code> changes where. Use it instead, to put a lamp above each pig.`,
      functionName,
      starter: 'execute as @e[type=pig] run setblock ~ ~3 ~ glowstone',
      solution: 'execute at @e[type=pig] run setblock ~ ~3 ~ glowstone',
      explanation: msg`<code>at</code> moves <code>~ ~ ~</code> to each entity.`,
      runs: [PIG_RUN],
      mistakes: [
        {
          pattern: /as\s+\S+\s+run/,
          hint: msg`The position still starts from you. Which word changes where a command runs?`,
        },
      ],
    },
    {
      title: msg`Chickens, lift off`,
      instruction: msg`After <code>as</code>, <code>@s</code> means that entity. Add <code>at @s</code> just before <code>run</code>, so that each chicken goes 4 blocks up from its own spot.`,
      functionName,
      starter: 'execute as @e[type=chicken] run tp @s ~ ~4 ~',
      solution: 'execute as @e[type=chicken] at @s run tp @s ~ ~4 ~',
      explanation: msg`<code>execute</code> reads from left to right: first who, then where.`,
      runs: [createRun(createMob('chicken', [3, 0, -1]), createMob('chicken', [-2, 0, 3]))],
      mistakes: [
        {
          pattern: /at\s+@s\s+as/,
          hint: msg`Before <code>as</code>, <code>@s</code> is still you. Swap the order.`,
        },
      ],
    },
    {
      title: msg`Aim your spell`,
      instruction: msg`<code>positioned</code> runs a command from any spot. From 6 blocks east of you, <code>kill</code> each <code>zombie</code> within 2 blocks.`,
      example: 'execute positioned ~ ~ ~9 run kill @e[type=spider,r=4]',
      functionName,
      starter: 'execute positioned ',
      solution: 'execute positioned ~6 ~ ~ run kill @e[type=zombie,r=2]',
      explanation: msg`<code>r</code> now measures from the new position.`,
      runs: [
        createRun(
          createMob('zombie', [7, 0, 1]),
          createMob('zombie', [5, 0, -1]),
          createMob('zombie', [4, 0, 2]),
          createMob('cow', [6, 0, 0]),
        ),
      ],
    },
    {
      title: msg`Only on grass`,
      instruction: msg`<code>if block</code> tests a position first. Give yourself an <code>emerald</code>, but only if the block under your feet is a <code>grass_block</code>.`,
      example: 'execute if block ~ ~2 ~ stone run say Ouch!',
      functionName,
      solution: 'execute if block ~ ~-1 ~ grass_block run give @s emerald',
      explanation: msg`The block under your feet is at <code>~ ~-1 ~</code>.`,
      runs: [
        { scene: { blocks: [createBlocks('grass_block', [0, -1, 0])] } },
        { scene: { blocks: [createBlocks('sand', [0, -1, 0])] } },
      ],
      mistakes: [
        {
          pattern: /block\s+~0?\s*~0?\s*~0?\s/,
          hint: msg`<code>~ ~ ~</code> is the air around your feet. Look one block lower.`,
        },
      ],
    },
    {
      title: msg`One loyal friend`,
      instruction: msg`<code>unless</code> is the opposite of <code>if</code>. Summon a <code>wolf</code> where you stand, unless there is one already.`,
      example: 'execute if entity @e[type=cat] run say Meow!',
      functionName,
      solution: 'execute unless entity @e[type=wolf] run summon wolf',
      explanation: msg`<code>unless entity</code> goes on only when the selector finds nobody.`,
      runs: [{}, createRun(createMob('wolf', [3, 0, 0]))],
      mistakes: [
        {
          pattern: /unless\s+@/,
          hint: msg`Write <code>entity</code> before the selector, as in the example.`,
        },
        {
          pattern: /\bif\s+entity/,
          hint: msg`That needs a wolf to be there already. Which word is the opposite of <code>if</code>?`,
        },
      ],
    },
  ],
};
