import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'setblock ~2~~ minecraft:pumpkin',
    mistake: 'setblock ~2 ~ ~ melon_block',
    hint: 'You used melon_block, and the goal uses pumpkin.',
  },
  {
    alternative: 'setblock ~2 ~0 ~0 oak_log["pillar_axis" = "x"] replace',
    mistake: 'setblock ~2 ~ ~ oak_log',
    hint: 'check the block states',
  },
  {
    alternative: 'execute if block ~ ~ ~3 air run setblock ~ ~ ~3 lantern',
    mistake: 'setblock ~ ~ ~3 lantern',
    hint: 'What if a chest is already there?',
  },
];
