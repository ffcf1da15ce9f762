import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'setblock ~3~0~0 minecraft:gold_block',
    mistake: 'setblock ~ 3 ~ ~ gold_block',
    hint: 'with no space',
  },
  {
    alternative: 'setblock ~-3 ~0 ~0 emerald_block',
    mistake: 'setblock ~-2 ~ ~ emerald_block',
    hint: '1 block too far east',
  },
  {
    alternative: 'setblock ~ ~ ~-3 redstone_block\nsetblock ~ ~ ~3 diamond_block',
    mistake: 'setblock ~ ~ ~3 diamond_block\nsetblock ~ ~ ~-2 redstone_block',
    hint: '1 block too far south',
  },
  {
    alternative: 'fill ~ ~1 ~-3 ~ ~1 ~-3 lantern',
    mistake: 'setblock ~ ~2 ~-3 lantern',
    hint: '1 block too high',
  },
  {
    alternative: 'summon minecraft:parrot ~3 ~1 ~0',
    mistake: 'summon parrot ~3 ~ ~',
    hint: '1 block too low',
  },
  {
    alternative: 'summon wolf ^0 ^0 ^2',
    mistake: 'summon wolf ~ ~ ~2',
    hint: 'only works while you face south',
  },
];
