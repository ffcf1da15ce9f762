import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'scoreboard objectives add coins dummy "Gold coins"',
    mistake: 'scoreboard objectives add Coins dummy',
    hint: 'Capital letters count',
  },
  {
    alternative: 'execute as @a run scoreboard players set @s coins 10',
    mistake: 'scoreboard players set @s coins 10',
    hint: 'should reach Mia',
  },
  {
    alternative: 'scoreboard objectives setdisplay sidebar coins descending',
    mistake: 'scoreboard objectives setdisplay list coins',
    hint: 'The sidebar should show coins',
  },
  {
    alternative: 'scoreboard players add @p coins 5',
    mistake: 'scoreboard players set @s coins 5',
    hint: 'You end up with 5 coins, and the goal is 15',
  },
  {
    alternative: 'execute if score @s coins matches 20.. run give @s diamond',
    mistake: 'give @s[scores={coins=20}] diamond',
    hint: 'exactly 20',
  },
  {
    alternative: 'scoreboard players remove @s[scores={coins=!..19}] coins 20',
    mistake: 'scoreboard players remove @s coins 20',
    hint: 'even when you have too few',
  },
];
