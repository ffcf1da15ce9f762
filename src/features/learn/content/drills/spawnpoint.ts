import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createBlocks, createPlayer, FRIENDS_SCENE } from '../scenes';

export const SPAWNPOINT_DRILL = defineDrill({
  commandName: 'spawnpoint',
  title: msg`Set a checkpoint`,
  itemId: 'compass',
  tasks: [
    {
      instruction: msg`A spawn point is where you come back after you die. This line sets only yours. Set it for all players with <code>@a</code>.`,
      starter: 'spawnpoint @s ~ ~ ~',
      solution: 'spawnpoint @a ~ ~ ~',
      explanation: msg`Each player has their own spawn point. <code>~ ~ ~</code> puts it where you stand now.`,
      runs: [{ scene: FRIENDS_SCENE }],
      comparesArguments: true,
    },
    {
      instruction: msg`The gold block at <code>~4 ~ ~-2</code> is a checkpoint. Set your own spawn point on top of it.`,
      example: 'spawnpoint @s ~ ~ ~6',
      starter: 'spawnpoint ',
      solution: 'spawnpoint @s ~4 ~1 ~-2',
      explanation: msg`The position is where your feet go. Add 1 to the middle number to stand on a block.`,
      runs: [{ scene: { ...FRIENDS_SCENE, blocks: [createBlocks('gold_block', [4, 0, -2])] } }],
      comparesArguments: true,
    },
    {
      instruction: msg`Set up two bases. Players with the tag <code>red</code> spawn 5 blocks east of you. Pick everyone else with <code>!</code>, and let them spawn 5 blocks west.`,
      example: 'spawnpoint @a[tag=!winner] ~ ~ ~-8',
      solution: 'spawnpoint @a[tag=red] ~5 ~ ~\nspawnpoint @a[tag=!red] ~-5 ~ ~',
      explanation: msg`Write one line for each base. <code>tag=!red</code> picks everyone without the tag, and west needs a minus.`,
      runs: [
        {
          scene: {
            entities: [createPlayer('Mia', [2, 0, 2], { tags: ['red'] }), createPlayer('Leo', [-2, 0, 2])],
            blocks: [
              createBlocks('red_carpet', [4, 0, -1], [6, 0, 1]),
              createBlocks('blue_carpet', [-6, 0, -1], [-4, 0, 1]),
            ],
          },
        },
      ],
      comparesArguments: true,
    },
  ],
});
