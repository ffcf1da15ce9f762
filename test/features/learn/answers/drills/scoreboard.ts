import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'scoreboard objectives add "stars" dummy "My stars"',
    mistake: 'scoreboard objectives add Stars dummy',
    hint: 'Capital letters count.',
  },
  {
    alternative:
      'execute as @a run scoreboard players add @s stars 3\nscoreboard objectives setdisplay sidebar stars',
    mistake: 'scoreboard objectives setdisplay sidebar stars\nscoreboard players set @a stars 3',
    hint: 'You end up with 3 stars, and the goal is 5',
  },
  {
    alternative:
      'scoreboard players set team stars 0\nexecute as @a run scoreboard players operation team stars += @s stars',
    mistake: 'scoreboard players set team stars 0\nscoreboard players operation @a stars += team stars',
    hint: 'Swap the two sides.',
  },
];
