import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'say Ein Baumhaus',
    mistake: 'say',
    hint: 'Your message goes here.',
  },
  {
    alternative: 'say §aAll clear§r',
    mistake: 'say Go!§a',
    hint: 'Check your § codes.',
  },
  {
    alternative: 'say @e[type=minecraft:wolf]',
    mistake: 'say Rex, Nova',
    hint: 'and the goal says Pip',
  },
];
