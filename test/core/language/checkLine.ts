import { getFixes, type LineContext, validateLine } from '../../../src/core/language';

export const CONTEXT: LineContext = {
  engineVersion: [1, 21, 130],
  functionNames: ['main', 'house/roof'],
  objectiveNames: ['coins', 'timer', 'lap1'],
};

/** Lists each diagnostic as `severity code: underlined text`. */
export function listProblems(text: string, context?: Partial<LineContext>) {
  return validateLine(text, { ...CONTEXT, ...context }).map(
    ({ severity, code, from, to }) => `${severity} ${code}: ${text.slice(from, to)}`,
  );
}

/** Lists the fixes of the line's first diagnostic. */
export function listFixes(text: string, overrides?: Partial<LineContext>) {
  const context = { ...CONTEXT, ...overrides };
  return getFixes(text, validateLine(text, context)[0]!, context);
}

export function applyBestFix(text: string, overrides?: Partial<LineContext>) {
  return listFixes(text, overrides).find((fix) => fix.kind === 'replaceLine')?.text;
}
