import type { GameVersion } from '../catalog';

/** A way to resolve a diagnostic. It is plain data. */
export type Fix =
  | LineFix
  | { readonly kind: 'createFunction'; readonly functionName: string }
  /** Set the manifest's `min_engine_version`. No line changes its meaning. */
  | { readonly kind: 'raiseEngineVersion'; readonly version: GameVersion }
  /** Show the result of `planPackUpdate`. */
  | { readonly kind: 'updatePack' };

export interface LineFix {
  readonly kind: 'replaceLine';
  readonly title: FixTitle;
  /** The new text of the whole line. It may be several lines. */
  readonly text: string;
  /** True when "Fix all" applies it: the intent is clear, and nothing that the user wrote is discarded. */
  readonly isAutomatic: boolean;
}

export type FixTitle = Readonly<
  | { action: 'replace' | 'insert' | 'remove'; text: string }
  | { action: 'useBedrockSyntax' | 'useCurrentSyntax' | 'usePlainPunctuation' | 'convertToRawtext' }
  | { action: 'addQuotes' | 'swapArguments' | 'splitFill' | 'moveComment' }
>;
