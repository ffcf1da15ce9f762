import { msg } from '@lingui/core/macro';
import type { Mistake } from './Lab';

export const AMOUNT_POSITION_MISTAKE: Mistake = {
  pattern: /^give\s+@\w\s+(\d|[a-z_]+\d)/,
  hint: msg`The amount goes after the item, with a space between them.`,
};

export const BARE_ENTITY_TYPE_MISTAKE: Mistake = {
  pattern: /(\s|\[)(chicken|zombie|sheep|pig)\b/,
  hint: msg`To pick a kind of mob, write <code>@e</code> with <code>type=</code> in square brackets, as in the example.`,
};

export const ADDED_SCORE_MISTAKE: Mistake = {
  pattern: /players\s+add/,
  hint: msg`<code>add</code> counts on from the old score. Use <code>set</code>, so that everyone starts the same.`,
};

/** Matches a `fill` that names `newBlockId` where the block to replace belongs. */
export function createSwappedBlocksMistake(newBlockId: string): Mistake {
  return {
    pattern: new RegExp(`replace\\s+${newBlockId}$`),
    hint: msg`Swap the two blocks. The new one comes first, and the old one follows <code>replace</code>.`,
  };
}
