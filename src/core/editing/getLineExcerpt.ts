import type { TextRange } from '../language';

const MAX_PREFIX_LENGTH = 18;
const MAX_PART_LENGTH = 100;

export interface LineExcerpt {
  readonly before: string;
  readonly match: string;
  readonly after: string;
}

/** Cuts `lineText` so that the range is visible in one short row. */
export function getLineExcerpt(lineText: string, { from, to }: TextRange): LineExcerpt {
  const prefix = lineText.slice(0, from).trimStart();
  return {
    before: prefix.length > MAX_PREFIX_LENGTH ? `…${prefix.slice(-MAX_PREFIX_LENGTH)}` : prefix,
    match: lineText.slice(from, Math.min(to, from + MAX_PART_LENGTH)),
    after: lineText.slice(to, to + MAX_PART_LENGTH),
  };
}
