import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createPlayer, createRun, FRIENDS_SCENE } from '../scenes';

export const GIVE_DRILL = defineDrill({
  commandName: 'give',
  title: msg`Hand out items`,
  itemId: 'diamond',
  tasks: [
    {
      instruction: msg`<code>@s</code> means you. Give yourself a <code>diamond</code>.`,
      example: 'give @s apple',
      starter: 'give @s ',
      solution: 'give @s diamond',
      explanation: msg`<code>give</code> needs to know who gets the item, then which item.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      instruction: msg`<code>@a</code> means all players. Give everyone two full stacks of <code>cobblestone</code>. A stack holds 64.`,
      example: 'give @a torch 10',
      starter: 'give ',
      solution: 'give @a cobblestone 128',
      explanation: msg`The amount counts single items. The game sorts them into stacks for you.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      instruction: msg`Arrows are no use without a bow. Give 16 of <code>arrow</code> to every player who has a <code>bow</code>.`,
      example: 'give @a[hasitem={item=bowl}] beetroot 6',
      solution: 'give @a[hasitem={item=bow}] arrow 16',
      explanation: msg`The filter <code>hasitem</code> looks through each player’s inventory.`,
      runs: [
        createRun(createPlayer('Mia', [3, 0, 1], { items: { bow: 1 } }), createPlayer('Leo', [-3, 0, 2])),
        { scene: { ...FRIENDS_SCENE, player: { items: { bow: 1 } } } },
      ],
    },
  ],
});
