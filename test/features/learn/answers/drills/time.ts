import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'time set 18000',
    mistake: 'time set night',
    hint: 'time ends up as 13000, and the goal is 18000',
  },
  {
    alternative: 'time set noon\ntime add 3000',
    mistake: 'time set 3000',
    hint: 'time ends up as 3000, and the goal is 9000',
  },
  {
    alternative: 'time add 1000\ntime add 2000',
    mistake: 'time set 3000',
    hint: 'always lands on the same time',
  },
];
