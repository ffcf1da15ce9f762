/** Offsets into one line, in UTF-16 code units. `to` is exclusive. */
export interface TextRange {
  readonly from: number;
  readonly to: number;
}

export function getRangeText(text: string, range: TextRange): string {
  return text.slice(range.from, range.to);
}

export function replaceRange(text: string, range: TextRange, replacement: string): string {
  return text.slice(0, range.from) + replacement + text.slice(range.to);
}
