import { type Diagnostic, type DiagnosticCode, hasError } from './diagnostic';
import type { Fix, LineFix } from './fix';
import { type FixTarget, markAsManual } from './fixes/lineFixes';
import { proposeFixes } from './fixes/proposeFixes';
import { proposeRewrites } from './fixes/proposeRewrites';
import type { LineContext } from './lineContext';
import { parseLine } from './parseLine';
import { validateLine } from './validateLine';

const MAX_FIX_COUNT = 4;

/** These have many causes. A fix that only trades one for another error has probably misread the line. */
const AMBIGUOUS_CODES: readonly DiagnosticCode[] = [
  'invalidArgument',
  'missingRun',
  'missingSymbol',
  'unknownIdentifier',
];

/**
 * Returns the fixes for a diagnostic of the line `text`, best first. Each changed line has been checked to be
 * free of that diagnostic. A search for similar names takes milliseconds, so call this only for what is shown.
 */
export function getFixes(text: string, diagnostic: Diagnostic, context: LineContext): Fix[] {
  const target = { text, line: parseLine(text, context.engineVersion), context };
  const seenTexts = new Set([text]);
  const seenTitles = new Set<string>();
  const fixes = listCandidates(target, diagnostic).flatMap((fix): Fix[] => {
    if (fix.kind !== 'replaceLine') return [fix];
    const title = JSON.stringify(fix.title);
    if (seenTexts.has(fix.text) || seenTitles.has(title)) return [];
    seenTexts.add(fix.text);
    const verifiedFix = verifyFix(target, fix, diagnostic);
    if (!verifiedFix) return [];
    seenTitles.add(title);
    return [verifiedFix];
  });
  return [...fixes.filter(isAutomaticFix), ...fixes.filter((fix) => !isAutomaticFix(fix))].slice(
    0,
    MAX_FIX_COUNT,
  );
}

function listCandidates(target: FixTarget, diagnostic: Diagnostic): Fix[] {
  const rewrites = diagnostic.severity === 'error' ? proposeRewrites(target, diagnostic) : [];
  return [...rewrites, ...proposeFixes(target, diagnostic)];
}

/** Returns undefined when `fix` leaves the diagnostic in place, and a manual fix when it is unconfirmed. */
function verifyFix(
  { text, context }: FixTarget,
  fix: LineFix,
  { code, from }: Diagnostic,
): LineFix | undefined {
  const remaining = fix.text.split('\n').flatMap((lineText) => validateLine(lineText, context));
  // An edit before the diagnostic moves it by the change in length.
  const offsets = [from, from + fix.text.length - text.length];
  if (remaining.some((other) => other.code === code && offsets.includes(other.from))) return undefined;

  const isConfirmed =
    !AMBIGUOUS_CODES.includes(code) ||
    !hasError(parseLine(fix.text, context.engineVersion).diagnostics) ||
    countErrors(remaining) < countErrors(validateLine(text, context));
  return isConfirmed ? fix : markAsManual(fix);
}

function countErrors(diagnostics: readonly Diagnostic[]): number {
  return diagnostics.filter(({ severity }) => severity === 'error').length;
}

function isAutomaticFix(fix: Fix): boolean {
  return fix.kind === 'replaceLine' && fix.isAutomatic;
}
