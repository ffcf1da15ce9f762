import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'clone ~2 ~2 ~ ~2 ~ ~ ~5 ~ ~ masked',
    mistake: 'clone ~2 ~ ~ ~2 ~2 ~ ~5 ~2 ~',
    hint: '2 blocks too high',
  },
  {
    alternative: 'clone ~4 ~2 ~ ~2 ~ ~ ~2 ~ ~4 filtered normal stone_bricks',
    mistake: 'clone ~2 ~ ~ ~4 ~2 ~ ~2 ~ ~4',
    hint: 'also replaces chest that should stay',
  },
  {
    alternative: 'clone ~3 ~3 ~1 ~2 ~ ~ ~6 ~ ~ masked move',
    mistake: 'clone ~2 ~ ~ ~3 ~3 ~1 ~6 ~ ~',
    hint: 'Now there are two towers.',
  },
];
