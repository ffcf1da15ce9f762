import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'spawnpoint @a ~0 ~0 ~0',
    mistake: 'spawnpoint @p ~ ~ ~',
    hint: 'Take another look at @p.',
  },
  {
    alternative: 'spawnpoint @p ~4~1~-2',
    mistake: 'spawnpoint @s ~4 ~ ~-2',
    hint: 'Take another look at ~4 ~ ~-2.',
  },
  {
    alternative: 'spawnpoint @a[tag=!red] ~-5~~\nspawnpoint @a[tag="red"] ~5~~',
    mistake: 'spawnpoint @a[tag=red] ~ ~ ~5\nspawnpoint @a[tag=!red] ~-5 ~ ~',
    hint: 'Take another look at ~ ~ ~5.',
  },
];
