import type { ActiveParameter } from '../expectation';
import type { CompletionContext } from './completion';

export interface CompletionRequest {
  readonly lineText: string;
  /** The caret. */
  readonly offset: number;
  readonly context: CompletionContext;
  readonly activeParameters: readonly ActiveParameter[];
}
