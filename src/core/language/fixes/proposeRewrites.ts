import type { LineFix } from '../fix';
import type { TextRange } from '../textRange';
import { createReplacement, type FixTarget, markAsManual, resolvesAllErrors } from './lineFixes';
import { AUTOMATIC_REWRITE_RULES, MANUAL_REWRITE_RULES, type RewriteRule } from './rewriteRules';

/** Each match costs one validation of the line, so these two limits bound the work. */
const MAX_REWRITTEN_LINE_LENGTH = 1000;
const MAX_DISTANCE_FROM_ERROR = 32;

/** Applies each rewrite rule near the error at `errorRange`, and keeps the results that have no error. */
export function proposeRewrites(target: FixTarget, errorRange: TextRange): LineFix[] {
  if (target.text.length > MAX_REWRITTEN_LINE_LENGTH) return [];
  return [
    ...AUTOMATIC_REWRITE_RULES.flatMap((rule) => applyRule(target, errorRange, rule)),
    ...MANUAL_REWRITE_RULES.flatMap((rule) => applyRule(target, errorRange, rule)).map(markAsManual),
  ].filter((fix) => resolvesAllErrors(target, fix));
}

/** Returns one fix for each match. The parser notices a mistake at or after its cause, never before. */
function applyRule(target: FixTarget, errorRange: TextRange, [pattern, replacement]: RewriteRule): LineFix[] {
  return [...target.text.matchAll(pattern)].flatMap(({ 0: matchedText, index: from }) => {
    const to = from + matchedText.length;
    if (from > errorRange.to || to < errorRange.from - MAX_DISTANCE_FROM_ERROR) return [];
    return [createReplacement(target, { from, to }, matchedText.replace(pattern, replacement))];
  });
}
