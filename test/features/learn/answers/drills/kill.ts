import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'kill @e[ type = minecraft:creeper ]',
    mistake: 'kill @e[type=!player]',
    hint: 'reaches one pig',
  },
  {
    alternative: 'execute as @e[family=monster] run kill @s',
    mistake: 'kill @e[type=zombie]',
    hint: 'misses at least one spider',
  },
  {
    alternative: 'kill @e[name=!"Bob", type=zombie]',
    mistake: 'kill @e[type=zombie,name=Bob]',
    hint: 'Poor Bob!',
  },
];
