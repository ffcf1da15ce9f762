import type { StepAnswers } from '../../describeLab';

export const ANSWERS: StepAnswers[] = [
  {
    alternative: 'msg @p Buy milk',
    mistake: 'tell @a Buy milk',
    hint: 'reaches Mia, but it shouldn’t',
  },
  {
    alternative: 'w @a[tag="spy"] Open sesame',
    mistake: 'tell @a Open sesame',
    hint: 'reaches Mia, but it shouldn’t',
  },
  {
    alternative: 'tell @a[c=1,rm=0.1] Hello',
    mistake: 'tell @a[rm=1] Hello',
    hint: 'reaches Leo, but it shouldn’t',
  },
];
