import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'title @p actionbar Over here',
    mistake: 'title @s subtitle Look up!',
    hint: 'No actionbar shows up',
  },
  {
    alternative: 'title @a title Hello\ntitle @a subtitle Have fun',
    mistake: 'title @a subtitle Have fun',
    hint: 'No title shows up',
  },
  {
    alternative: 'execute as @a run title @s times 20 100 40\ntitle @a title Well done',
    mistake: 'title @a times 1 5 2\ntitle @a title Victory!',
    hint: 'Seconds times 20',
  },
];
