import type { MessageDescriptor } from '@lingui/core';
import type { StepDefinition } from '../../../core/labs';

/** What a card shows of a Lab or a drill. */
export interface LabSummary {
  /** Stored with progress and with the Lab's pack, so it never changes. */
  readonly id: string;
  readonly kind: 'lab' | 'drill';
  readonly title: MessageDescriptor;
  /** What it teaches. For a drill, the name of its command. */
  readonly topic: MessageDescriptor | string;
  /** An item or a block, shown on the pack's icon and on a drill's card. */
  readonly itemId: string;
  readonly stepCount: number;
}

/** A Lab or a drill. In its messages, `<code>` marks text that is typed as it stands and never translated. */
export interface Lab extends LabSummary {
  /** The function to run in the game. */
  readonly entryFunction: string;
  /** What to do with the finished pack in the game. */
  readonly outcome?: MessageDescriptor;
  readonly steps: readonly LabStep[];
}

export interface LabStep extends StepDefinition {
  /** Also written into the function, as the comment above the step's lines. */
  readonly title: MessageDescriptor;
  readonly instruction: MessageDescriptor;
  /** A command that shows the new idea with other values than the solution's. */
  readonly example?: string;
  /** Why the solution works. It is the second hint, and follows a pass or a fix. */
  readonly explanation: MessageDescriptor;
  /** Hints for mistakes that the difference from the goal does not explain well. The first match is used. */
  readonly mistakes?: readonly Mistake[];
}

export interface Mistake {
  /** Tested against each command line of a failed attempt. It never decides whether a step passes. */
  readonly pattern: RegExp;
  readonly hint: MessageDescriptor;
}
