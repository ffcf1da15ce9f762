import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative:
      'scoreboard objectives add timer dummy\nscoreboard objectives setdisplay sidebar timer\nscoreboard players set "ticks" timer 0',
    mistake:
      'scoreboard objectives add timer dummy\nscoreboard objectives setdisplay sidebar timer\nscoreboard players set @s timer 0',
    hint: 'reaches you',
  },
  {
    alternative: 'scoreboard  players add "ticks" timer 1',
    mistake: 'scoreboard players set ticks timer 1',
    hint: 'ends up with 1 timer, and the goal is 40',
  },
  {
    alternative: 'execute if score ticks timer matches 60..60 as @a run title @s actionbar Ready',
    mistake: 'execute if score ticks timer matches 3 run title @a actionbar Ready',
    hint: 'just a blink',
  },
  {
    alternative:
      'execute at @a if score ticks timer matches 100 run summon minecraft:fireworks_rocket ~ ~3 ~',
    mistake: 'execute if score ticks timer matches 100 run summon fireworks_rocket ~ ~3 ~',
    hint: 'Add at @a before run',
  },
  {
    alternative: 'execute if score ticks timer matches 100 run scoreboard players remove ticks timer 100',
    mistake: 'scoreboard players set ticks timer 0',
    hint: 'never gets going',
  },
  {
    alternative: 'scoreboard objectives remove "timer"',
    mistake: 'scoreboard players reset ticks timer',
    hint: 'has timer where the goal',
  },
];
