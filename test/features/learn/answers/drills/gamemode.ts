import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'gamemode c @s',
    mistake: 'gamemode creative @a',
    hint: 'reaches Mia, but it shouldn’t',
  },
  {
    alternative: 'gamemode 2 @a',
    mistake: 'gamemode @a adventure',
    hint: 'first the mode, then who gets it',
  },
  {
    alternative: 'gamemode s @a[m=1]',
    mistake: 'gamemode survival @a',
    hint: 'reaches Leo, but it shouldn’t',
  },
];
