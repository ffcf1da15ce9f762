import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createBlocks, createMob, createPlayer, createRun, FRIENDS_SCENE } from '../scenes';

export const EXECUTE_DRILL = defineDrill({
  commandName: 'execute',
  title: msg`Who, where and if`,
  itemId: 'command_block',
  tasks: [
    {
      instruction: msg`<code>execute as</code> lets someone else run a command. Make every <code>cow</code> say something.`,
      example: 'execute as @e[type=cat] run say Meow',
      starter: 'execute as @e[type=cow] ',
      solution: 'execute as @e[type=cow] run say Moo',
      explanation: msg`The command after <code>run</code> happens once for each target.`,
      runs: [
        createRun(createMob('cow', [3, 0, 0]), createMob('cow', [-3, 0, 2]), createMob('pig', [1, 0, 3])),
      ],
    },
    {
      instruction: msg`<code>execute at</code> changes where a command runs. Give every player an umbrella: one <code>red_wool</code>, 3 blocks above their feet.`,
      example: 'execute at @e[type=pig] run setblock ~ ~2 ~ glass',
      starter: 'execute ',
      solution: 'execute at @a run setblock ~ ~3 ~ red_wool',
      explanation: msg`<code>at</code> runs the command once for each target, and <code>~</code> counts from there.`,
      runs: [{ scene: FRIENDS_SCENE }],
      mistakes: [
        {
          pattern: /^execute\s+as\s+\S+\s+run/,
          hint: msg`The position still starts from you. Which word changes where a command runs?`,
        },
      ],
    },
    {
      instruction: msg`Chain <code>as</code>, <code>at</code> and <code>if block</code>. Give an <code>emerald</code> to each player who stands on a <code>gold_block</code>.`,
      example: 'execute as @a at @s if block ~ ~ ~ water run say Splash',
      solution: 'execute as @a at @s if block ~ ~-1 ~ gold_block run give @s emerald',
      explanation: msg`After <code>as @a</code>, <code>@s</code> is each player in turn. <code>at @s</code> moves the test to them.`,
      runs: [
        {
          scene: {
            entities: [createPlayer('Mia', [3, 1, 0]), createPlayer('Leo', [-3, 1, 2])],
            blocks: [createBlocks('gold_block', [3, 0, 0]), createBlocks('stone', [-3, 0, 2])],
          },
        },
        {
          scene: {
            entities: [createPlayer('Leo', [-3, 1, 2])],
            blocks: [createBlocks('gold_block', [-3, 0, 2])],
          },
        },
      ],
      mistakes: [
        {
          pattern: /if block ~ ~ ~ /,
          hint: msg`<code>~ ~ ~</code> is the air around your feet. Look one block lower.`,
        },
      ],
    },
  ],
});
