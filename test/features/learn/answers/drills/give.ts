import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'give @p minecraft:diamond 1',
    mistake: 'give @s diamonds',
    hint: 'There is no item called',
  },
  {
    alternative: 'give @a cobblestone 64\ngive @a cobblestone 64',
    mistake: 'give @a cobblestone 2',
    hint: 'You end up with 2 cobblestone, and the goal is 128',
  },
  {
    alternative: 'give @a[hasitem={quantity=1..,item=minecraft:bow}] arrow 16',
    mistake: 'give @a arrow 16',
    hint: 'reaches you',
  },
];
