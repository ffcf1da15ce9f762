import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'tp ~3 ~3 ~-2',
    mistake: 'teleport @s ~3 ~2 ~-2',
    hint: '1 block too low',
  },
  {
    alternative: 'execute as @e[type=sheep] run teleport @s ~4 ~ ~',
    mistake: 'tp @e[type=!player] ~4 ~ ~',
    hint: 'reaches one pig',
  },
  {
    alternative: 'teleport ~ ~ ~5 -180 0',
    mistake: 'tp @s ~ ~ ~5 270',
    hint: 'facing the wrong way',
  },
];
