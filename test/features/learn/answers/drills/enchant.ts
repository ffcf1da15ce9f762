import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'enchant @p unbreaking 1',
    mistake: 'enchant @s mending',
    hint: 'Take another look at mending.',
  },
  {
    alternative: 'enchant @p  efficiency  5',
    mistake: 'enchant @s efficiency',
    hint: 'still needs its level part',
  },
  {
    alternative: 'enchant @e[tag=archer] power 3\nenchant @a[tag=archer] flame 1',
    mistake: 'enchant @a[tag=archer] power 2\nenchant @a[tag=archer] flame',
    hint: 'Take another look at 2.',
  },
];
