import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  { alternative: 'give @e[type=player] cake', mistake: 'give @p cake', hint: 'should reach Mia' },
  {
    alternative: 'effect @e[ type = minecraft:chicken ] levitation 3',
    mistake: 'effect @e[type=!player] levitation 3',
    hint: 'reaches one pig',
  },
  {
    alternative: 'give @a[r=5.0] minecraft:firework_rocket 8',
    mistake: 'give @a[r=20] firework_rocket 8',
    hint: 'reaches Leo',
  },
  { alternative: 'kill @e[r=8, type=zombie]', mistake: 'kill @e[type=zombie]', hint: 'zombies far away' },
  {
    alternative: 'effect @e[type=!minecraft:player] jump_boost 30 0',
    mistake: 'effect @e[type=player] jump_boost 30',
    hint: 'reaches you',
  },
  {
    alternative: 'teleport @e[c=1,type=sheep] ~ ~ ~',
    mistake: 'tp @e[type=sheep] @s',
    hint: 'brings every sheep',
  },
];
