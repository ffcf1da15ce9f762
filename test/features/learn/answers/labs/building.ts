import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'fill ~5 ~ ~1 ~1 ~ ~5 minecraft:stone_bricks',
    mistake: 'fill ~1 ~ ~1 ~6 ~ ~6 stone_bricks',
    hint: '1 block too long along x',
  },
  {
    alternative: 'fill ~3 ~3 ~3 ~3 ~2 ~3 gold_block',
    mistake: 'fill ~3 ~2 ~3 ~3 ~4 ~3 gold_block',
    hint: '1 block too tall',
  },
  {
    alternative: 'fill ~5 ~5 ~5 ~1 ~1 ~1 glass outline',
    mistake: 'fill ~1 ~1 ~1 ~5 ~5 ~5 glass hollow',
    hint: 'the gold is gone',
  },
  {
    alternative: 'fill ~ ~2 ~ ~9 ~2 ~9 cyan_stained_glass replace minecraft:glass',
    mistake: 'fill ~1 ~2 ~1 ~5 ~2 ~5 cyan_stained_glass',
    hint: 'fills the whole layer',
  },
  {
    alternative: 'clone ~5 ~5 ~5 ~1 ~ ~1 ~8 ~ ~1 masked',
    mistake: 'clone ~1 ~1 ~1 ~5 ~5 ~5 ~8 ~ ~1',
    hint: 'missing its stone_bricks',
  },
  {
    alternative: 'fill ~10 ~2 ~3 ~10 ~3 ~3 diamond_block',
    mistake: 'fill ~8 ~ ~1 ~12 ~5 ~5 gold_block replace diamond_block',
    hint: 'Swap the two blocks',
  },
];
