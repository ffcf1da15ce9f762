import { createError, type Diagnostic } from '../diagnostic';
import { getClosingSymbol, type UnclosedSymbol } from './brackets';

export function createUnclosedError(text: string, { offset, insertionOffset }: UnclosedSymbol): Diagnostic {
  const opening = text.charAt(offset);
  return createError(
    { from: offset, to: offset + 1 },
    { code: 'unbalancedBrace', opening, closing: getClosingSymbol(opening), insertionOffset },
  );
}
