import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'particle minecraft:heart_particle ~0~2~0',
    mistake: 'particle heart_particle ~ ~2 ~',
    hint: 'needs minecraft: in front',
  },
  {
    alternative: 'execute positioned ^ ^ ^3 run particle minecraft:villager_happy ~ ~ ~',
    mistake: 'particle minecraft:villager_happy ~ ~ ~3',
    hint: 'only works while you face south',
  },
  {
    alternative: 'execute as @e[type=cow] at @s run particle minecraft:heart_particle ~ ~2 ~',
    mistake: 'execute as @e[type=cow] run particle minecraft:heart_particle ~ ~2 ~',
    hint: 'The position still starts from you.',
  },
];
