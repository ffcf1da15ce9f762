import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'clear @p minecraft:dirt -1',
    mistake: 'clear @s',
    hint: 'That takes everything.',
  },
  {
    alternative: 'execute as @a run clear @s tnt',
    mistake: 'clear @s tnt',
    hint: 'should reach Mia',
  },
  {
    alternative: 'clear @s minecraft:emerald -1 3',
    mistake: 'clear @s emerald 3',
    hint: 'The amount is the second number',
  },
];
