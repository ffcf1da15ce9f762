import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { FRIENDS_SCENE } from '../scenes';

export const REPLACEITEM_DRILL = defineDrill({
  commandName: 'replaceitem',
  title: msg`Gear up`,
  itemId: 'diamond_chestplate',
  tasks: [
    {
      instruction: msg`<code>replaceitem</code> puts an item straight into one slot. Put a <code>golden_helmet</code> on your head.`,
      example: 'replaceitem entity @s slot.armor.feet 0 iron_boots',
      starter: 'replaceitem entity @s slot.armor.head 0 ',
      solution: 'replaceitem entity @s slot.armor.head 0 golden_helmet',
      explanation: msg`The item comes after the slot and its number. Whatever was in that slot is gone.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      instruction: msg`Put a <code>shield</code> in every player’s spare hand. That slot is called <code>slot.weapon.offhand</code>.`,
      example: 'replaceitem entity @a slot.armor.feet 0 iron_boots',
      starter: 'replaceitem entity ',
      solution: 'replaceitem entity @a slot.weapon.offhand 0 shield',
      explanation: msg`A slot always needs a number. When there is only one of its kind, that number is 0.`,
      runs: [{ scene: FRIENDS_SCENE }],
      mistakes: [
        {
          pattern: /offhand\s+shield/,
          hint: msg`Put a <code>0</code> after the slot’s name, as in the example.`,
        },
      ],
    },
    {
      instruction: msg`The chest at <code>~2 ~ ~</code> has 27 slots. Hide 5 of <code>diamond</code> in the very last one. The example fills the first.`,
      example: 'replaceitem block ~ ~ ~3 slot.container 0 apple 2',
      starter: 'setblock ~2 ~ ~ chest\nreplaceitem ',
      solution: 'setblock ~2 ~ ~ chest\nreplaceitem block ~2 ~ ~ slot.container 26 diamond 5',
      explanation: msg`Slots count from 0, so the last of 27 is number 26.`,
    },
  ],
});
