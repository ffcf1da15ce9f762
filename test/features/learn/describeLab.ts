import type { MessageDescriptor } from '@lingui/core';
import { checkStep, planStepSetup } from '../../../src/core/labs';
import { createLineContext, validateLine, validatePack } from '../../../src/core/language';
import { applyFileChanges } from '../../../src/core/pack/applyFileChanges';
import type { PackFiles } from '../../../src/core/pack/packFiles';
import { readPackSource } from '../../../src/core/pack/readPackSource';
import { runTaskSync } from '../../../src/core/scheduler';
import type { Lab } from '../../../src/features/learn/content/Lab';
import { getHint } from '../../../src/features/learn/hints/getHint';
import { planFix } from '../../core/labs/checkCode';
import { i18n } from '../../support/i18n';

// The preview's index also exports screens, which cannot load without React Native.
jest.mock('../../../src/features/preview', () =>
  jest.requireActual('../../../src/features/preview/warnings/describeWarning'),
);

/** Test answers to one step. */
export interface StepAnswers {
  /** Correct, but written differently from the solution. */
  alternative: string;
  mistake: string;
  /** Part of the first hint for `mistake`, in English and without `<code>` tags. */
  hint: string;
}

/** Declares the tests that every step of a Lab or drill must pass. */
export function describeLab(lab: Lab, answers: readonly StepAnswers[] = []) {
  describe.each(lab.steps.map((step, stepIndex) => ({ step, stepIndex, stepNumber: stepIndex + 1 })))(
    `${lab.id}, step $stepNumber`,
    ({ step, stepIndex }) => {
      const createSource = (code: string) => readPackSource(writeAnswers(lab, stepIndex, code));
      const checkCode = (code: string) =>
        runTaskSync(checkStep({ source: createSource(code), steps: lab.steps, stepIndex }));

      it('fails with the starter', () => {
        expect(checkCode(step.starter ?? '')).toBeDefined();
      });

      it('passes with the solution', () => {
        expect(checkCode(step.solution)).toBeUndefined();
      });

      it('has a solution without diagnostics', () => {
        expect(runTaskSync(validatePack(createSource(step.solution)))).toEqual([]);
      });

      it('fails with the solution commented out', () => {
        expect(checkCode(step.solution.replace(/^/gm, '# '))).toEqual({ kind: 'commentedOut' });
      });

      it('passes with a differently written answer', () => {
        const { alternative } = answers[stepIndex]!;
        expect(alternative).not.toBe(step.solution);
        expect(checkCode(alternative)).toBeUndefined();
      });

      it('gives a typical mistake its own hint', () => {
        const { mistake, hint } = answers[stepIndex]!;
        const difference = checkCode(mistake);
        expect(difference).toBeDefined();
        const { message } = getHint(step, { code: mistake, difference: difference! }, 0);
        expect(formatPlainText(message)).toContain(hint);
      });

      it('passes after a fix of the typical mistake', () => {
        const files = writeAnswers(lab, stepIndex, answers[stepIndex]!.mistake);
        const context = { source: readPackSource(files), steps: lab.steps, stepIndex };
        const source = readPackSource(applyFileChanges(files, planFix(context).changes));
        expect(runTaskSync(checkStep({ ...context, source }))).toBeUndefined();
      });

      it('shows no invalid example', () => {
        const context = createLineContext(createSource(step.solution));
        const diagnostics = (step.example ?? '').split('\n').flatMap((line) => validateLine(line, context));
        expect(diagnostics.filter(({ code }) => code !== 'unknownFunction')).toEqual([]);
      });
    },
  );
}

export function formatPlainText(message: MessageDescriptor) {
  return i18n._(message).replace(/<\/?code>/g, '');
}

/** Returns `files` after a learner solved the steps before `lastStepIndex` and answered that one with `code`. */
export function writeAnswers(lab: Lab, lastStepIndex: number, code: string, files: PackFiles = new Map()) {
  const steps = lab.steps.map((step, stepIndex) => ({
    ...step,
    starter: stepIndex === lastStepIndex ? code : step.solution,
  }));
  for (let stepIndex = 0; stepIndex <= lastStepIndex; stepIndex++) {
    files = applyFileChanges(
      files,
      planStepSetup({ source: readPackSource(files), steps, stepIndex }, 'Title'),
    );
  }
  return files;
}
