import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'execute at @s run function lamp',
    mistake: 'function lamp.mcfunction',
    hint: 'There is no function called',
  },
  {
    alternative: 'function  hut/walls\n\nexecute at @s run function hut/windows',
    mistake: 'function hut/windows\nfunction hut/walls',
    hint: 'missing its glass',
  },
  {
    alternative:
      'execute positioned ~~~6 run function lamp\nexecute positioned ~~~3 run function lamp\nexecute positioned ~~~ run function lamp',
    mistake: 'function lamp\nfunction lamp\nfunction lamp',
    hint: 'This step needs the execute command.',
  },
];
