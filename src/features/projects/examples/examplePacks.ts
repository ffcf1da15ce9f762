import { msg } from '@lingui/core/macro';
import type { ExamplePack } from './ExamplePack';

const RUN_AS_WINNER = 'execute as @a[tag=rainbow_runner] at @s if block ~ ~-1 ~ gold_block run';

export const EXAMPLE_PACKS: readonly ExamplePack[] = [
  {
    id: 'cottage',
    name: msg`Cozy Cottage`,
    description: msg`A little home with a garden`,
    iconKey: 'cottage',
    parts: [
      { functionName: 'cottage/ground', comment: msg`A lawn, a path and a pond` },
      { functionName: 'cottage/walls', comment: msg`A hollow box with beams and windows` },
      { functionName: 'cottage/door', comment: msg`A door has a bottom half and a top half` },
      { functionName: 'cottage/roof', comment: msg`Rows of stairs make the roof` },
      { functionName: 'cottage/furniture', comment: msg`Furniture, and cookies in the chest` },
      { functionName: 'cottage/garden', comment: msg`A tree, flowers and a chicken` },
    ],
  },
  {
    id: 'lighthouse',
    name: msg`Lighthouse Bay`,
    description: msg`A striped tower by the sea`,
    iconKey: 'lighthouse',
    parts: [
      { functionName: 'lighthouse/bay', comment: msg`Sand, water and a rocky island` },
      { functionName: 'lighthouse/tower', comment: msg`Build the tower in white, then add red stripes` },
      { functionName: 'lighthouse/lamp', comment: msg`The light, and a ladder up to it` },
      { functionName: 'lighthouse/boat', comment: msg`A sailboat` },
    ],
  },
  {
    id: 'rainbow',
    name: msg`Rainbow Run`,
    description: msg`A jumping game with a prize`,
    iconKey: 'flag',
    parts: [
      { functionName: 'rainbow/pool', comment: msg`The start, and water for a soft landing` },
      { functionName: 'rainbow/jumps', comment: msg`Each jump is one block higher` },
      { functionName: 'rainbow/goal', comment: msg`The finish, on top of a cloud` },
    ],
    createTickLines: (i18n) => [
      `# ${i18n._(msg`Step on the emerald blocks to start`)}`,
      'execute as @a at @s if block ~ ~-1 ~ emerald_block run tag @s add rainbow_runner',
      '',
      `# ${i18n._(msg`Reach the gold blocks to win a diamond`)}`,
      `${RUN_AS_WINNER} title @s title ${i18n._(msg`You win!`)}`,
      `${RUN_AS_WINNER} give @s diamond`,
      `${RUN_AS_WINNER} tag @s remove rainbow_runner`,
    ],
  },
];
