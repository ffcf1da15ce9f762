import type { DiagnosticOf } from '../diagnostic';
import type { LineFix } from '../fix';
import { getRangeText, replaceRange, type TextRange } from '../textRange';
import { validateLine } from '../validateLine';
import { replaceSmartPunctuation } from '../validation/smartPunctuation';
import {
  createInsertion,
  createLineReplacement,
  createQuotation,
  createReplacement,
  type FixTarget,
  markAsManual,
  resolvesAllErrors,
} from './lineFixes';
import { proposeScoreFilterRange } from './rangeFixes';

const MAX_CLOSING_SYMBOL_COUNT = 8;

/** Inserts the missing closing symbol, and those of the enclosing brackets that end at the same offset. */
export function proposeClosingSymbols(
  target: FixTarget,
  diagnostic: DiagnosticOf<'unbalancedBrace'>,
): LineFix[] {
  const { text, context } = target;
  const { insertionOffset } = diagnostic;
  let symbols = diagnostic.closing;
  while (symbols.length < MAX_CLOSING_SYMBOL_COUNT) {
    const endOffset = insertionOffset + symbols.length;
    const next = validateLine(createInsertion(target, insertionOffset, symbols).text, context)
      .filter((remaining) => remaining.code === 'unbalancedBrace')
      .find((remaining) => remaining.insertionOffset === endOffset);
    if (!next) break;
    symbols += next.closing;
  }
  const fix = createInsertion(target, insertionOffset, symbols);
  // The game runs a message with an unclosed symbol, and closing it changes what players see.
  const lastValue = target.line.command?.arguments.at(-1)?.value;
  if (lastValue?.kind === 'message' && diagnostic.from >= lastValue.from) return [markAsManual(fix)];
  if (diagnostic.closing !== '"') return [fix];

  // An unclosed string takes the rest of the line. It most likely ends before a bracket or a separator.
  const separators = [...text.slice(diagnostic.from).matchAll(/[\]},=]/g)].slice(0, MAX_CLOSING_SYMBOL_COUNT);
  const confirmedFix = separators
    .map(({ index }) => createInsertion(target, diagnostic.from + index, '"'))
    .find((candidate) => resolvesAllErrors(target, candidate));
  return [confirmedFix ?? (resolvesAllErrors(target, fix) ? fix : markAsManual(fix))];
}

/** Supplies the `=`, `:` or `,` that is missing at the diagnostic's offset. */
export function proposeSeparators(
  target: FixTarget,
  { from, symbol }: DiagnosticOf<'missingSymbol'>,
): LineFix[] {
  const rest = target.text.slice(from);
  const replaceNext = (length: number, replacement: string): LineFix =>
    createReplacement(target, { from, to: from + length }, replacement);

  if (rest.startsWith('!=')) return [replaceNext(2, '=!')];
  if (/^[<>]/.test(rest))
    return proposeScoreFilterRange(target, from).filter((fix) => resolvesAllErrors(target, fix));
  if (symbol === ':' && rest.startsWith('=')) return [replaceNext(1, symbol)];

  const gap = { from, to: from + rest.length - rest.trimStart().length };
  const insertion = createReplacement(target, gap, symbol, { action: 'insert', text: symbol });
  const quotations = symbol === ',' ? proposeQuotedValue(target, from) : [];
  return quotations.length > 0 ? quotations : [insertion];
}

/** Quotes a filter's value that contains spaces: `name=Big Bob`. `offset` is the end of its first word. */
function proposeQuotedValue(target: FixTarget, offset: number): LineFix[] {
  const { text } = target;
  const [remainingWords] = /^ [^"=,[\]{}]+(?=[,\]])/.exec(text.slice(offset)) ?? [];
  if (!remainingWords) return [];
  const equalsOffset = text.lastIndexOf('=', offset);
  const from = equalsOffset + (text[equalsOffset + 1] === '!' ? 2 : 1);
  return [createQuotation(target, { from, to: offset + remainingWords.length })].filter((fix) =>
    resolvesAllErrors(target, fix),
  );
}

/** Rewrites `key:value` as `key=value`, where the parser read the whole pair as one key. */
export function proposeEqualsForColon(target: FixTarget, key: TextRange): LineFix[] {
  const keyText = getRangeText(target.text, key);
  if (!keyText.includes(':')) return [];
  return [createReplacement(target, key, keyText.replace(':', '='))].filter((fix) =>
    resolvesAllErrors(target, fix),
  );
}

export function proposePlainPunctuation(
  { text, context }: FixTarget,
  { severity }: DiagnosticOf<'smartPunctuation'>,
): LineFix[] {
  const fix = createLineReplacement(replaceSmartPunctuation(text, context.engineVersion), {
    action: 'usePlainPunctuation',
  });
  return [severity === 'error' ? fix : markAsManual(fix)];
}

export function proposeCommentMove({ text }: FixTarget, comment: TextRange): LineFix[] {
  const indentation = text.slice(0, text.length - text.trimStart().length);
  const lines = [indentation + getRangeText(text, comment), replaceRange(text, comment, '').trimEnd()];
  return [createLineReplacement(lines.join('\n'), { action: 'moveComment' })];
}
