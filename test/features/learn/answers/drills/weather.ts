import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'weather rain 1200',
    mistake: 'weather thunder',
    hint: 'weather ends up as thunder, and the goal is rain',
  },
  {
    alternative: 'weather  THUNDER  600',
    mistake: 'weather thunder',
    hint: 'still needs its duration part',
  },
  {
    alternative: 'weather  CLEAR  6000',
    mistake: 'weather clear 300',
    hint: 'Now turn it into ticks.',
  },
];
