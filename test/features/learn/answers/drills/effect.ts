import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'effect @p night_vision 60 0',
    mistake: 'effect @s night_vision',
    hint: 'you have 30, and the goal is 60',
  },
  {
    alternative: 'effect @e[type=player] speed 20 2 false',
    mistake: 'effect @a speed 20 3',
    hint: 'That is level 4',
  },
  {
    alternative: 'effect @p  invisibility 120 0 true',
    mistake: 'effect @s invisibility 2 0 true',
    hint: 'you have 2, and the goal is 120',
  },
];
