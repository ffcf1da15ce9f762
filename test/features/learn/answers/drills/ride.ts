import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'ride @p summon_ride minecraft:camel',
    mistake: 'ride @s summon_ride horse',
    hint: 'Take another look at horse.',
  },
  {
    alternative: 'ride @p start_riding @e[c=1, type=minecraft:minecart] teleport_rider',
    mistake: 'ride @s start_riding @e[type=minecart]',
    hint: 'only ride one at a time',
  },
  {
    alternative: 'execute as @e[type=spider] run ride @s summon_rider skeleton',
    mistake: 'ride @e[type=skeleton] summon_rider spider',
    hint: 'Take another look at @e[type=skeleton].',
  },
];
