import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  { alternative: 'say   Hola', mistake: 'sayhello', hint: 'Put a space after say' },
  { alternative: 'give @p minecraft:bread 1', mistake: 'give @s apple', hint: 'should have bread' },
  {
    alternative: 'give @s torch 8\ngive @s torch 8',
    mistake: 'give @s torch 6',
    hint: 'You end up with 6 torch, and the goal is 16',
  },
  { alternative: ' time set 6000', mistake: '#time set noon', hint: 'skips lines that start with #' },
  { alternative: 'title @a title Go', mistake: 'title @s actionbar Go', hint: 'who sees them and where' },
  {
    alternative: 'give @s cookie 5\ngive @s minecraft:iron_sword',
    mistake: 'give @s iron_sword',
    hint: 'another give line',
  },
];
