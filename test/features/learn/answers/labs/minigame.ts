import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'setblock ~5 ~3 ~0 gold_block\nfunction hill/build',
    mistake: 'function hill/build\nsetblock ~5 ~4 ~ gold_block',
    hint: '1 block too high',
  },
  {
    alternative:
      'scoreboard objectives add points dummy Points\nscoreboard players set @a points 0\nscoreboard objectives setdisplay sidebar points',
    mistake: 'scoreboard objectives add points dummy\nscoreboard players set @a points 0',
    hint: 'another scoreboard line',
  },
  {
    alternative: 'give @a[r=10] wind_charge 16\ntag @a[r=10] add playing',
    mistake: 'tag @a add playing\ngive @a wind_charge 16',
    hint: 'reaches Leo',
  },
  {
    alternative:
      'execute as @a at @s if block ~ ~-1 ~ gold_block run scoreboard players add @s[tag=playing] points 1',
    mistake: 'execute as @a[tag=playing] if block ~ ~-1 ~ gold_block run scoreboard players add @s points 1',
    hint: 'should reach Mia',
  },
  {
    alternative: 'title @a title @s wins\ngive @s golden_helmet 1',
    mistake: 'give @s golden_helmet\ntitle @s title Winner',
    hint: 'should reach Mia',
  },
  {
    alternative: 'tag @a[tag=playing] remove playing',
    mistake: 'tag @s remove playing',
    hint: 'should reach Mia',
  },
  {
    alternative: 'execute as @a[tag=playing] if score @s points matches 200.. run function hill/win',
    mistake: 'execute as @a[scores={points=200..}] run function hill/win',
    hint: 'wins again on every tick',
  },
];
