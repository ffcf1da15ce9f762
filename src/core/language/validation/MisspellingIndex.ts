import { sortLetters } from '../findSimilarNames';

/** A name has one key per letter, so only the start of a very long name is indexed. */
const MAX_INDEXED_LENGTH = 64;

/** Narrows many names to those that may be one typing mistake from a given name, without comparing each. */
export class MisspellingIndex {
  private readonly namesByKey = new Map<string, Set<string>>();

  constructor(names: readonly string[]) {
    for (const name of names) {
      for (const key of listKeys(name)) {
        this.namesByKey.set(key, (this.namesByKey.get(key) ?? new Set<string>()).add(name));
      }
    }
  }

  listCandidates(typedName: string): string[] {
    return [...new Set(listKeys(typedName).flatMap((key) => [...(this.namesByKey.get(key) ?? [])]))];
  }
}

/** The sorted letters, whole and with each one left out. Names that are one mistake apart share a key. */
function listKeys(name: string): string[] {
  const letters = sortLetters(name.slice(0, MAX_INDEXED_LENGTH).toLowerCase());
  return Array.from(
    { length: letters.length + 1 },
    (_, index) => letters.slice(0, index) + letters.slice(index + 1),
  );
}
