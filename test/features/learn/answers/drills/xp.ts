import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'xp 5 @s',
    mistake: 'xp 5L',
    hint: 'level ends up as 5, and the goal is 0',
  },
  {
    alternative: 'execute as @a run xp 30l @s',
    mistake: 'xp 30 @a',
    hint: 'Those are points.',
  },
  {
    alternative: 'execute as @a[lm=5] run xp -5L',
    mistake: 'xp -5L @a',
    hint: 'reaches Mia, but it shouldn’t',
  },
];
