import { getSolutionPrefix, planStepSetup } from '../../../src/core/labs';
import { createContext } from './checkCode';

const SOLUTIONS = ['say one', 'say two', 'say three'];

describe('planStepSetup', () => {
  const planSetup = (stepIndex: number, text: string) =>
    planStepSetup(createContext(SOLUTIONS, stepIndex, text, { starter: 'say ' }), 'Title');

  it('appends the next step below the learner’s lines', () => {
    expect(planSetup(1, '# [1]\nsay mine')).toMatchObject([{ text: '# [1]\nsay mine\n# [2] Title\nsay ' }]);
  });

  it('recognizes a heading in another language', () => {
    expect(planSetup(1, '# [1]\nsay mine\n# [2] Título\n')).toEqual([]);
  });

  it('restores a deleted step before the later ones', () => {
    expect(planSetup(1, '# [1]\nsay a\n# [3]\nsay c')).toMatchObject([
      { text: '# [1]\nsay a\n# [2] Title\nsay \n# [3]\nsay c' },
    ]);
  });

  it('does not overwrite a provided function that the pack already has', () => {
    const context = createContext(SOLUTIONS, 0, 'say mine', { providedFunctions: { main: 'say provided' } });
    expect(planStepSetup(context, 'Title')).toEqual([]);
  });
});

describe('getSolutionPrefix', () => {
  it('continues from the words that the learner has right', () => {
    expect(getSolutionPrefix('give @s torch 16', 'give @s apple', 1)).toBe('give @s torch …');
  });

  it('skips the lines that the learner has right', () => {
    expect(getSolutionPrefix('say hi\ntime set noon', 'say hi', 2)).toBe('time set …');
  });
});
