import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  { alternative: 'execute at @s run function parts/pond', mistake: 'function pond', hint: 'pond' },
  {
    alternative: 'fill ~ ~2 ~ ~ ~ ~ minecraft:cherry_log\nfill ~-1 ~3 ~-1 ~1 ~5 ~1 cherry_leaves',
    mistake: 'fill ~-1 ~3 ~-1 ~1 ~5 ~1 cherry_leaves\nfill ~ ~ ~ ~ ~3 ~ cherry_log',
    hint: '1 block too tall',
  },
  {
    alternative: 'execute positioned ~4 ~ ~ positioned ~ ~ ~-4 run function parts/tree',
    mistake: 'execute positioned ~-4 ~ ~-4 run function parts/tree',
    hint: '8 blocks too far west',
  },
  {
    alternative:
      'execute positioned ~-4 ~ ~4 run function parts/tree\nexecute positioned ~-4 ~ ~-4 run function parts/tree',
    mistake: 'fill ~-4 ~ ~-4 ~-4 ~2 ~-4 cherry_log',
    hint: 'needs the function command',
  },
  {
    alternative: 'setblock ~1 ~2 ~0 minecraft:shroomlight',
    mistake: 'setblock ~2 ~1 ~ shroomlight',
    hint: '1 block too low',
  },
  { alternative: 'time set 13000\nfunction park', mistake: 'function park', hint: 'needs the time command' },
];
