import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createPlayer, createRun, FRIENDS_SCENE } from '../scenes';

export const ENCHANT_DRILL = defineDrill({
  commandName: 'enchant',
  title: msg`Enchant your tools`,
  itemId: 'enchanted_book',
  tasks: [
    {
      instruction: msg`<code>enchant</code> works on the item in your hand. Make your tool last longer with <code>unbreaking</code>.`,
      example: 'enchant @s mending',
      starter: 'enchant @s ',
      solution: 'enchant @s unbreaking',
      explanation: msg`Name the player, then the enchantment. In the game, it has to suit the item they hold.`,
      runs: [{ scene: FRIENDS_SCENE }],
      comparesArguments: true,
    },
    {
      instruction: msg`You are holding a pickaxe. Make it dig faster with <code>efficiency</code> at level 5.`,
      example: 'enchant @s fortune 2',
      starter: 'enchant ',
      solution: 'enchant @s efficiency 5',
      explanation: msg`The level goes last. Without it, you get level 1.`,
      runs: [{ scene: FRIENDS_SCENE }],
      comparesArguments: true,
    },
    {
      instruction: msg`Every player with the tag <code>archer</code> holds a bow. Give those bows <code>flame</code>, and <code>power</code> at level 3.`,
      example: 'enchant @a[tag=knight] sharpness 2',
      solution: 'enchant @a[tag=archer] flame\nenchant @a[tag=archer] power 3',
      explanation: msg`One line adds one enchantment, so use the same selector twice.`,
      runs: [
        createRun(
          createPlayer('Mia', [3, 0, 1], { tags: ['archer'] }),
          createPlayer('Leo', [-3, 0, 2], { tags: ['archer'] }),
        ),
      ],
      comparesArguments: true,
    },
  ],
});
