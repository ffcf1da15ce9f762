import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'gamerule keepInventory true',
    mistake: 'gamerule keepinventory',
    hint: 'doesn’t set keepinventory yet',
  },
  {
    alternative: 'gamerule randomTickSpeed 10',
    mistake: 'gamerule randomtickspeed 100',
    hint: 'ends up as 100, and the goal is 10',
  },
  {
    alternative: 'gamerule doWeatherCycle false\ngamerule doDaylightCycle false',
    mistake: 'gamerule dodaylightcycle false',
    hint: 'another gamerule line',
  },
];
