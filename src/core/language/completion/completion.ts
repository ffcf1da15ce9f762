import type { GameVersion } from '../../catalog/gameVersion';
import type { CustomIdentifiers } from '../../pack/packSource';

export interface CompletionResult {
  /** The range of the line that an accepted item replaces. */
  readonly from: number;
  readonly to: number;
  /** Best first. Empty when there is nothing to offer. */
  readonly items: readonly Completion[];
}

export interface Completion {
  /** For a block, an item or a command, its id. */
  readonly label: string;
  /** The indexes of the characters of `label` that the typed text matched, ascending. */
  readonly matchedIndexes: readonly number[];
  readonly kind: CompletionKind;
  /** Includes what must follow, such as a space or `=`. For a snippet, its body with `${1:default}` fields. */
  readonly insertText: string;
  /** Where the caret goes within `insertText`. Undefined means its end. */
  readonly caretOffset?: number;
  /** Code to show beside the label, such as a snippet's first line. It needs no translation. */
  readonly detail?: string;
}

export type CompletionKind =
  | 'command'
  | 'keyword'
  | 'selector'
  | 'selectorKey'
  | 'block'
  | 'item'
  | 'entity'
  | 'identifier'
  | 'property'
  | 'function'
  | 'objective'
  | 'tag'
  | 'value'
  | 'snippet';

/** What completion knows beyond the line. It is JSON-serializable. Keep one object while nothing changes. */
export interface CompletionContext {
  readonly engineVersion: GameVersion;
  readonly functionNames: readonly string[];
  readonly customIdentifiers: CustomIdentifiers;
  readonly objectives: readonly string[];
  readonly tags: readonly string[];
  /** Fake players, such as `#total`. */
  readonly scoreHolders: readonly string[];
  readonly snippets: readonly CompletionSnippet[];
}

export interface CompletionSnippet {
  readonly id: string;
  /** In the user's language. */
  readonly title: string;
  readonly body: string;
}
