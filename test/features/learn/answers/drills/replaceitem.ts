import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'replaceitem entity @p slot.armor.head 0 destroy minecraft:golden_helmet 1',
    mistake: 'replaceitem entity @s slot.armor.head 0 iron_helmet',
    hint: 'should have golden_helmet',
  },
  {
    alternative: 'execute as @a run replaceitem entity @s slot.weapon.offhand 0 shield',
    mistake: 'replaceitem entity @a slot.weapon.offhand shield',
    hint: 'Put a 0 after the slot',
  },
  {
    alternative: 'setblock ~2 ~ ~ chest\nreplaceitem block ~2~~ slot.container 26 keep diamond 5',
    mistake: 'setblock ~2 ~ ~ chest\nreplaceitem block ~2 ~ ~ slot.container 27 diamond 5',
    hint: 'Slots count from 0.',
  },
];
