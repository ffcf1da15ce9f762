export interface TextSegment {
  text: string;
  readonly isMatched: boolean;
}

/** Splits `label` into alternating runs of matched and unmatched characters. */
export function splitMatchedText(label: string, matchedIndexes: readonly number[]): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const [index, character] of label.split('').entries()) {
    const isMatched = matchedIndexes.includes(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatched === isMatched) lastSegment.text += character;
    else segments.push({ text: character, isMatched });
  }
  return segments;
}
