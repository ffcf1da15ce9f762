import type { Task } from '../scheduler';
import type { LineFix } from './fix';
import { getFixes } from './getFixes';
import type { LineContext } from './lineContext';
import { validateLine } from './validateLine';

/** Ends the work on a line even if its fixes were to undo each other. */
const MAX_FIXES_PER_LINE = 40;

export interface FixAllResult {
  readonly text: string;
  readonly fixCount: number;
}

/** Applies every automatic fix to the text of a file. Lines without a diagnostic never change. */
export function* fixAll(fileText: string, context: LineContext): Task<FixAllResult> {
  const lineTexts = fileText.split('\n');
  const results: FixAllResult[] = [];
  for (const lineText of lineTexts) {
    results.push(yield* fixLine(lineText, context, MAX_FIXES_PER_LINE));
    yield results.length / lineTexts.length;
  }
  return joinResults(results);
}

function* fixLine(text: string, context: LineContext, maxFixCount: number): Task<FixAllResult> {
  const fix = maxFixCount > 0 ? yield* findAutomaticFix(text, context) : undefined;
  if (!fix) return { text, fixCount: 0 };
  const results: FixAllResult[] = [];
  for (const lineText of fix.text.split('\n'))
    results.push(yield* fixLine(lineText, context, maxFixCount - 1));
  const result = joinResults(results);
  return { ...result, fixCount: result.fixCount + 1 };
}

function* findAutomaticFix(text: string, context: LineContext): Task<LineFix | undefined> {
  for (const diagnostic of validateLine(text, context)) {
    yield;
    const [bestFix] = getFixes(text, diagnostic, context);
    if (bestFix?.kind === 'replaceLine' && bestFix.isAutomatic) return bestFix;
  }
  return undefined;
}

function joinResults(results: readonly FixAllResult[]): FixAllResult {
  return {
    text: results.map(({ text }) => text).join('\n'),
    fixCount: results.reduce((sum, { fixCount }) => sum + fixCount, 0),
  };
}
