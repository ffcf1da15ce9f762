import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  { alternative: 'tag @p add "chaser"', mistake: 'tag @a add chaser', hint: 'reaches Mia' },
  {
    alternative: 'effect @e[tag=chaser,type=player] speed 30',
    mistake: 'effect @s speed 30',
    hint: 'should reach Mia',
  },
  {
    alternative: 'execute as @a unless entity @s[tag=chaser] run give @s snowball 16',
    mistake: 'give @a[tag=chaser] snowball 16',
    hint: 'reaches you',
  },
  {
    alternative: 'execute as @a[tag=chaser] at @s run tag @a[r=2, tag=!chaser] add caught',
    mistake: 'execute at @a[tag=chaser] run tag @a[r=2] add caught',
    hint: 'reaches Mia',
  },
  {
    alternative: 'effect @a[tag=caught] slowness 5 9 true',
    mistake: 'effect @a[tag=caught] slowness 9 5',
    hint: 'Check the seconds of slowness',
  },
  {
    alternative: 'tag @a[tag=caught] remove caught',
    mistake: 'tag @s remove caught',
    hint: 'should reach Leo',
  },
  {
    alternative: 'say Done\ntag @a[tag=chaser] remove chaser',
    mistake: 'tag @s remove chaser\nsay Done',
    hint: 'should reach Mia',
  },
];
