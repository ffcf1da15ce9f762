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

export interface TextEdit extends TextRange {
  readonly text: string;
}

/** Applies edits that do not overlap. Insertions at one offset keep their order. */
export function applyEdits(text: string, edits: readonly TextEdit[]): string {
  let result = '';
  let offset = 0;
  for (const edit of [...edits].sort((first, second) => first.from - second.from)) {
    result += text.slice(offset, edit.from) + edit.text;
    offset = edit.to;
  }
  return result + text.slice(offset);
}
