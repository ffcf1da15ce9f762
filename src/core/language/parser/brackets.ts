const CLOSING_SYMBOLS: Readonly<Record<string, string>> = { '[': ']', '{': '}' };

/** Returns the symbol that closes a bracket, a brace or a quote. */
export function getClosingSymbol(opening: string): string {
  return CLOSING_SYMBOLS[opening] ?? opening;
}

/** Returns the offset of the quote that closes the one at `openingOffset`. */
export function findStringEnd(text: string, openingOffset: number): number | undefined {
  let offset = text.indexOf('"', openingOffset + 1);
  while (offset !== -1 && isEscaped(text, offset)) offset = text.indexOf('"', offset + 1);
  return offset === -1 ? undefined : offset;
}

function isEscaped(text: string, offset: number): boolean {
  let backslashCount = 0;
  while (text[offset - backslashCount - 1] === '\\') backslashCount++;
  return backslashCount % 2 === 1;
}

/** Returns the offset of the bracket that closes the one at `openingOffset`. Other kinds are ignored. */
export function findClosingBracket(text: string, openingOffset: number): number | undefined {
  const opening = text.charAt(openingOffset);
  const closing = getClosingSymbol(opening);
  let depth = 0;
  for (const offset of scanBrackets(text, openingOffset)) {
    if (text[offset] === opening) depth++;
    if (text[offset] === closing && --depth === 0) return offset;
  }
  return undefined;
}

/** Returns the deepest nesting of brackets and braces after `from`. */
export function getNestingDepth(text: string, from: number): number {
  let depth = 0;
  let maxDepth = 0;
  for (const offset of scanBrackets(text, from)) {
    depth = Math.max(0, depth + (text.charAt(offset) in CLOSING_SYMBOLS ? 1 : -1));
    maxDepth = Math.max(maxDepth, depth);
  }
  return maxDepth;
}

export interface UnclosedSymbol {
  readonly offset: number;
  /** Where the closing symbol belongs. */
  readonly insertionOffset: number;
}

/** Finds the innermost bracket, brace or quote after `from` that is not closed. */
export function findUnclosedSymbol(text: string, from: number): UnclosedSymbol | undefined {
  const endOffset = text.trimEnd().length;
  const openOffsets: number[] = [];
  for (const offset of scanBrackets(text, from)) {
    const symbol = text.charAt(offset);
    if (symbol === '"') return { offset, insertionOffset: endOffset };
    if (symbol in CLOSING_SYMBOLS) {
      openOffsets.push(offset);
      continue;
    }
    const openOffset = openOffsets.at(-1);
    if (openOffset === undefined) continue;
    if (getClosingSymbol(text.charAt(openOffset)) === symbol) openOffsets.pop();
    else if (openOffsets.length > 1) return { offset: openOffset, insertionOffset: offset };
  }
  const offset = openOffsets.at(-1);
  return offset === undefined ? undefined : { offset, insertionOffset: endOffset };
}

/** Yields the offset of each bracket and brace outside quotes. An unclosed quote is the last offset. */
function* scanBrackets(text: string, from: number): Generator<number> {
  for (let offset = from; offset < text.length; offset++) {
    if (text[offset] === '"') {
      const closingOffset = findStringEnd(text, offset);
      if (closingOffset === undefined) yield offset;
      offset = closingOffset ?? text.length;
    } else if ('[]{}'.includes(text.charAt(offset))) {
      yield offset;
    }
  }
}
