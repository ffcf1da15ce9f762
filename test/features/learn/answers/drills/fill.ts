import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'fill ~4 ~0 ~4  ~1 ~0 ~1 minecraft:oak_planks',
    mistake: 'fill 1 0 1 4 0 4 oak_planks',
    hint: 'only works while you stand on this spot',
  },
  {
    alternative: 'fill ~5 ~ ~ ~1 ~2 ~ brick_block',
    mistake: 'fill ~1 ~ ~ ~5 ~3 ~ brick_block',
    hint: 'Your build is 1 block too tall.',
  },
  {
    alternative: 'fill ~2 ~1 ~ ~4 ~1 ~ glass replace minecraft:dirt',
    mistake: 'fill ~2 ~1 ~ ~4 ~1 ~ glass',
    hint: 'also replaces brick_block that should stay',
  },
];
