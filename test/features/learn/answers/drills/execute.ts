import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'execute as @e[type=minecraft:cow] at @s run say Hello',
    mistake: 'execute as @e[type=cow] say Moo',
    hint: 'Write run before this command.',
  },
  {
    alternative: 'execute as @a at @s run fill ~ ~3 ~ ~ ~3 ~ red_wool',
    mistake: 'execute as @a run setblock ~ ~3 ~ red_wool',
    hint: 'The position still starts from you.',
  },
  {
    alternative: 'execute at @a if block ~ ~-1 ~ minecraft:gold_block run give @p emerald',
    mistake: 'execute as @a at @s if block ~ ~ ~ gold_block run give @s emerald',
    hint: 'Look one block lower.',
  },
];
