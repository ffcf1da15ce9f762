import type { LineReader } from './LineReader';

interface WordEntry<Value> {
  /** The word and the delimiter after it. */
  readonly prefix: string;
  readonly value: Value;
  /** Another entry with the same first character. */
  readonly next: WordEntry<Value> | undefined;
}

const ASCII_CODE_COUNT = 128;

/**
 * Recognizes fixed words inside a line without a pattern, a substring or a hash. It knows only the exact spelling
 * before `delimiter`, so after a miss the caller reads the word and looks it up by name.
 */
export class WordTable<Value> {
  private readonly entriesByFirstCode = new Array<WordEntry<Value> | undefined>(ASCII_CODE_COUNT);

  constructor(valuesByWord: Iterable<readonly [string, Value]>, delimiter: string) {
    for (const [word, value] of valuesByWord) {
      const code = word.charCodeAt(0);
      const next = this.entriesByFirstCode[code];
      this.entriesByFirstCode[code] = { prefix: word + delimiter, value, next };
    }
  }

  /** Moves past the delimiter and returns the word's value. Does not move when it returns undefined. */
  readValue(reader: LineReader): Value | undefined {
    const { text, offset } = reader;
    let entry = this.entriesByFirstCode[text.charCodeAt(offset)];
    while (entry && !text.startsWith(entry.prefix, offset)) entry = entry.next;
    if (!entry) return undefined;
    reader.offset = offset + entry.prefix.length;
    return entry.value;
  }
}
