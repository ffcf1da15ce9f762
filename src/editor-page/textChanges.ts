import { ChangeSet, Text } from '@codemirror/state';

/** Long substrings are compared first: without a JIT, that is far faster than a loop over characters. */
const COMPARISON_LENGTHS = [4096, 64, 1];

export function applyTextChanges(text: string, changes: ChangeSet): string {
  let changedText = '';
  let offset = 0;
  changes.iterChanges((from, to, _newFrom, _newTo, insertedText) => {
    changedText += text.slice(offset, from) + insertedText.toString();
    offset = to;
  });
  return changedText + text.slice(offset);
}

/** Returns one replacement that leaves the common start and end untouched, so a caret there stays. */
export function getTextChanges(oldText: string, newText: string): ChangeSet {
  const shorterLength = Math.min(oldText.length, newText.length);
  const prefixLength = getMatchLength(
    shorterLength,
    (from, to) => oldText.slice(from, to) === newText.slice(from, to),
  );
  const suffixLength = getMatchLength(
    shorterLength - prefixLength,
    (from, to) => sliceFromEnd(oldText, from, to) === sliceFromEnd(newText, from, to),
  );
  const insert = createText(newText.slice(prefixLength, newText.length - suffixLength));
  return ChangeSet.of({ from: prefixLength, to: oldText.length - suffixLength, insert }, oldText.length);
}

/** Splits at `\n` only. CodeMirror's default drops the `\r` of `\r\n`, which would shift every later offset. */
export function createText(text: string): Text {
  return Text.of(text.split('\n'));
}

function getMatchLength(maxLength: number, isMatch: (from: number, to: number) => boolean): number {
  let length = 0;
  for (const step of COMPARISON_LENGTHS) {
    while (length + step <= maxLength && isMatch(length, length + step)) length += step;
  }
  return length;
}

function sliceFromEnd(text: string, from: number, to: number): string {
  return text.slice(text.length - to, text.length - from);
}
