import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'tellraw @a { "rawtext": [{ "text": "Once " }, { "text": "more" }] }',
    mistake: 'tellraw @a {"rawtext":[{"text":""}]}',
    hint: 'Nothing shows up in the chat yet.',
  },
  {
    alternative: 'tellraw @a { "rawtext": [{ "text": "Hi " }, { "selector": "@p" }, { "text": "!" }] }',
    mistake: 'tellraw @a {"rawtext":[{"text":"Hi @s"}]}',
    hint: 'Your message says Hi @s, and the goal says Hi Player.',
  },
  {
    alternative:
      'scoreboard objectives add visits dummy\nscoreboard players add @s visits 1\ntellraw @p {"rawtext":[{"score":{"objective":"visits","name":"*"}}]}',
    mistake:
      'scoreboard objectives add visits dummy\nscoreboard players add @s visits 1\ntellraw @s {"rawtext":[{"text":"1"}]}',
    hint: 'Your message says 1, and the goal says 5.',
  },
];
