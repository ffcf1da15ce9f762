import type { ExpectedValue } from '../diagnostic';
import type { LineFix } from '../fix';
import { findArgument } from '../getArgument';
import { getRangeText, type TextRange } from '../textRange';
import { createReplacement, type FixTarget, markAsManual } from './lineFixes';

const COMPARISON_PATTERN = /^([<>]=?|==?|!=) *(-?\d+)\b/;
const MISTYPED_RANGE_PATTERN = /^(\d+)-(\d+)$|^(-?\d*)\.{3,}(-?\d*)$/;

/** Rewrites a comparison with a number, such as `>= 5`, or a mistyped range, such as `1-5`, as a range. */
export function proposeRanges(target: FixTarget, range: TextRange, expected: ExpectedValue): LineFix[] {
  const { text, line } = target;
  if (expected.type === 'integerRange') {
    const token = getRangeText(text, range);
    if (MISTYPED_RANGE_PATTERN.test(token)) {
      return [createReplacement(target, range, token.replace(MISTYPED_RANGE_PATTERN, '$1$3..$2$4'))];
    }
    // In `coins=>5`, the equals sign of the pair is part of the comparison.
    const comparison = text[range.from - 1] === '=' ? token.replace(/^([<>])=?/, '$1=') : token;
    const [, operator, number] = COMPARISON_PATTERN.exec(comparison) ?? [];
    return operator ? [createReplacement(target, range, formatRange(operator, Number(number)))] : [];
  }

  const clause = line.command ? undefined : line.clauses.at(-1);
  if (!clause || !findArgument(clause, 'objective')) return [];
  const { from } = findArgument(clause, 'operator') ?? range;
  const [comparison, operator, number] = COMPARISON_PATTERN.exec(text.slice(from)) ?? [];
  if (!comparison || !operator) return [];
  return [
    createReplacement(
      target,
      { from, to: from + comparison.length },
      `matches ${formatRange(operator, Number(number))}`,
    ),
  ];
}

/** Rewrites `coins>5` in `scores` as `coins=6..`. `offset` is the end of the objective. */
export function proposeScoreFilterRange(target: FixTarget, offset: number): LineFix[] {
  const [comparison, operator, number] = COMPARISON_PATTERN.exec(target.text.slice(offset)) ?? [];
  if (!comparison || !operator) return [];
  return [
    createReplacement(
      target,
      { from: offset, to: offset + comparison.length },
      `=${formatRange(operator, Number(number))}`,
    ),
  ];
}

/** Exchanges the first and the last number in `range`. */
export function proposeSwappedBounds(target: FixTarget, range: TextRange): LineFix[] {
  // Splitting on a capturing pattern leaves the numbers at the odd indexes.
  const [prefix, first, ...rest] = getRangeText(target.text, range).split(/(-?\d+(?:\.\d+)?)/);
  const swappedText = [prefix, rest.at(-2), ...rest.slice(0, -2), first, rest.at(-1)].join('');
  return [markAsManual(createReplacement(target, range, swappedText))];
}

function formatRange(operator: string, number: number): string {
  switch (operator) {
    case '>':
      return `${number + 1}..`;
    case '>=':
      return `${number}..`;
    case '<':
      return `..${number - 1}`;
    case '<=':
      return `..${number}`;
    case '!=':
      return `!${number}`;
    default:
      return String(number);
  }
}
