import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'summon minecraft:cow ~3~0~0',
    mistake: 'summon cow 3 0 0',
    hint: 'only works while you stand on this spot',
  },
  {
    alternative: 'summon minecraft:wolf "Rex" ~0 ~0 ~2',
    mistake: 'summon wolf ~ ~ ~2',
    hint: 'The name should be Rex.',
  },
  {
    alternative: 'summon iron_golem ^-3^^\nsummon iron_golem ^3^^',
    mistake: 'summon iron_golem ~3 ~ ~\nsummon iron_golem ~-3 ~ ~',
    hint: 'only works while you face south',
  },
];
