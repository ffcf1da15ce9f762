import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createBlocks, createMob, FRIENDS_SCENE } from '../scenes';

export const TELEPORT_DRILL = defineDrill({
  commandName: 'teleport',
  title: msg`Travel in a blink`,
  itemId: 'ender_pearl',
  tasks: [
    {
      instruction: msg`The gold block is at <code>~3 ~2 ~-2</code>. Teleport yourself so that you stand on top of it.`,
      example: 'teleport @s ~ ~1 ~5',
      starter: 'teleport @s ',
      solution: 'teleport @s ~3 ~3 ~-2',
      explanation: msg`The position is where your feet go. Add 1 to the middle number to stand on a block.`,
      runs: [
        {
          scene: {
            ...FRIENDS_SCENE,
            blocks: [
              createBlocks('stone_bricks', [3, 0, -2], [3, 1, -2]),
              createBlocks('gold_block', [3, 2, -2]),
            ],
          },
        },
      ],
    },
    {
      instruction: msg`The flock has wandered off. Send every <code>sheep</code> to <code>~4 ~ ~</code>, next to the hay. You can write <code>tp</code> for short.`,
      example: 'tp @e[type=cow] ~ ~ ~6',
      starter: 'tp ',
      solution: 'tp @e[type=sheep] ~4 ~ ~',
      explanation: msg`First say who travels, then where to. <code>~</code> counts from you, not from them.`,
      runs: [
        {
          scene: {
            entities: [
              createMob('sheep', [-3, 0, 2]),
              createMob('sheep', [1, 0, -3]),
              createMob('pig', [1, 0, 3]),
            ],
            blocks: [createBlocks('hay_block', [5, 0, -1], [5, 0, 0])],
          },
        },
      ],
    },
    {
      instruction: msg`A number after the position turns you: 0 faces south, and 90 faces west. Teleport 5 blocks south, and land facing north.`,
      example: 'tp @s ~2 ~ ~ 90',
      solution: 'tp @s ~ ~ ~5 180',
      explanation: msg`Each quarter turn adds 90 degrees. North is two quarter turns from south.`,
      runs: [{}, { scene: { ...FRIENDS_SCENE, player: { rotation: { yaw: 90, pitch: 0 } } } }],
    },
  ],
});
