import type { MessageDescriptor } from '@lingui/core';

export interface CommandHelp {
  /** One sentence. */
  readonly description: MessageDescriptor;
  /** One valid line. */
  readonly example: string;
}
