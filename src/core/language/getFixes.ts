import type { Diagnostic } from './diagnostic';
import type { Fix, LineFix } from './fix';
import { proposeFixes } from './fixes/proposeFixes';
import type { LineContext } from './lineContext';
import { parseLine } from './parseLine';
import { validateLine } from './validateLine';

const MAX_FIX_COUNT = 4;

/**
 * Returns the fixes for a diagnostic of the line `text`, best first. Each changed line has been checked to be
 * free of that diagnostic. A search for similar names takes milliseconds, so call this only for what is shown.
 */
export function getFixes(text: string, diagnostic: Diagnostic, context: LineContext): Fix[] {
  const line = parseLine(text, context.engineVersion);
  const seenTexts = new Set([text]);
  const fixes = proposeFixes({ text, line, context }, diagnostic).filter((fix) => {
    if (fix.kind !== 'replaceLine') return true;
    if (seenTexts.has(fix.text)) return false;
    seenTexts.add(fix.text);
    return removesDiagnostic(text, fix, diagnostic, context);
  });
  return fixes.slice(0, MAX_FIX_COUNT);
}

function removesDiagnostic(
  text: string,
  fix: LineFix,
  { code, from }: Diagnostic,
  context: LineContext,
): boolean {
  // An edit before the diagnostic moves it by the change in length.
  const movedFrom = from + fix.text.length - text.length;
  return !fix.text
    .split('\n')
    .flatMap((lineText) => validateLine(lineText, context))
    .some(
      (remaining) => remaining.code === code && (remaining.from === from || remaining.from === movedFrom),
    );
}
