import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'playsound random.levelup @p ~ ~ ~',
    mistake: 'playsound random.levelup @a',
    hint: 'Take another look at @a.',
  },
  {
    alternative: 'execute positioned ~5 ~ ~ run playsound note.bell @a ~ ~ ~',
    mistake: 'playsound note.bell @a',
    hint: 'still needs its position part',
  },
  {
    alternative: 'playsound mob.cat.meow @a ~~~ 1.0 0.50',
    mistake: 'playsound mob.cat.meow @a ~ ~ ~ 0.5',
    hint: 'quieter, not deeper',
  },
];
