import type { GameVersion } from '../../catalog';
import type { CompletionKind } from './completion';

/** Something that may stand at the caret, before it is matched against the typed text. */
export interface Candidate {
  readonly label: string;
  readonly kind: CompletionKind;
  /** What replaces the typed token. By default the label. */
  readonly text?: string;
  /** What follows `text`, up to the caret. It is left out when the line already continues that way. */
  readonly suffix?: string;
  /** Closes what `suffix` opened, after the caret. */
  readonly closing?: string;
  readonly detail?: string;
  /** Other names that find this candidate, such as its name in Java Edition. */
  readonly aliases?: readonly string[];
  /** The first release with this candidate. */
  readonly since?: GameVersion;
}

export interface CandidateGroup {
  /** The start of the typed token. */
  readonly from: number;
  /** Most useful first. */
  readonly candidates: readonly Candidate[];
  /** The suffix of the candidates that have none. */
  readonly suffix?: string;
  /** True where every label is inserted as a quoted string. */
  readonly isQuoted?: boolean;
}

/** Splits a template at `|`, which marks the caret. */
export function splitAtCaret(template: string): Pick<Candidate, 'suffix' | 'closing'> {
  const [suffix, closing] = template.split('|');
  return { suffix, closing };
}
