import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'tag @p add "hero"',
    mistake: 'tag @s add Hero',
    hint: 'You should have hero.',
  },
  {
    alternative: 'tag @a[tag=winner] remove winner',
    mistake: 'tag @s remove winner',
    hint: 'should reach Mia',
  },
  {
    alternative: 'tag @a[tag=rookie] add knight\ntag @a[tag=knight] remove rookie',
    mistake: 'tag @a remove rookie\ntag @a[tag=rookie] add knight',
    hint: 'Mia should have knight.',
  },
];
