import type { LineFix } from '../fix';
import { listCommandNodes } from '../listCommandNodes';
import type { Argument } from '../syntaxTree';
import { getRangeText, type TextRange } from '../textRange';
import { formatUpgradedBlock } from './formatUpgradedBlock';
import {
  createQuotation,
  createReplacement,
  type FixTarget,
  markAsManual,
  resolvesAllErrors,
} from './lineFixes';
import { proposeJoinedWords } from './nameFixes';

const TWO_TOKENS_PATTERN = /^(\S+) +(\S+)/;

/** Tries small changes to the unexpected token in `range` and its neighbours, and keeps those that make the line valid. */
export function proposeRearrangements(target: FixTarget, range: TextRange): LineFix[] {
  const previous = findPreviousArgument(target, range.from);
  const guesses = [
    ...(previous ? listPairGuesses(target, previous, range) : []),
    ...listTokenGuesses(target, range),
  ];
  return guesses.filter((fix) => resolvesAllErrors(target, fix));
}

function listPairGuesses(target: FixTarget, { parameter, value }: Argument, range: TextRange): LineFix[] {
  const { text, context } = target;
  const token = getRangeText(text, range);
  const pairRange = { from: value.from, to: range.to };
  const guesses = parameter.registry ? proposeJoinedWords(target, value.from) : [];

  if (value.kind === 'block' && /^-?\d+$/.test(token)) {
    guesses.push(
      createReplacement(
        target,
        pairRange,
        formatUpgradedBlock(value.name, Number(token), false, context.engineVersion),
      ),
    );
  }
  if (value.to < range.from) guesses.push(createSwap(target, pairRange, getRangeText(text, value), token));
  if (value.kind === 'string' && !value.isQuoted && !parameter.registry && /^[^"@[\]{}]+$/.test(token)) {
    guesses.push(markAsManual(createQuotation(target, pairRange)));
  }
  return guesses;
}

function listTokenGuesses(target: FixTarget, range: TextRange): LineFix[] {
  const { from } = range;
  const token = getRangeText(target.text, range);
  const guesses: LineFix[] = [];
  if (token.startsWith('='))
    guesses.push(createReplacement(target, { from, to: from + 1 }, '', { action: 'remove', text: '=' }));
  const [bothTokens, first = '', second = ''] = TWO_TOKENS_PATTERN.exec(target.text.slice(from)) ?? [];
  if (bothTokens) guesses.push(createSwap(target, { from, to: from + bothTokens.length }, first, second));
  if (/^[-+\d.]+$/.test(token)) guesses.push(markAsManual(createQuotation(target, range)));
  return guesses;
}

function createSwap(target: FixTarget, range: TextRange, first: string, second: string): LineFix {
  return markAsManual(createReplacement(target, range, `${second} ${first}`, { action: 'swapArguments' }));
}

/** Returns the last argument that was parsed, when at most spaces lie between it and `offset`. */
function findPreviousArgument({ text, line }: FixTarget, offset: number): Argument | undefined {
  const argument = listCommandNodes(line).at(-1)?.arguments.at(-1);
  return argument?.value.to === text.slice(0, offset).trimEnd().length ? argument : undefined;
}
