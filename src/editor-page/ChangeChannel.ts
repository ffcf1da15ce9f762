import { ChangeSet } from '@codemirror/state';

/**
 * One end of the two-way stream of changes to one document. Both ends edit without waiting, so two
 * changes can cross in transit. Each end then maps the incoming change over its own, and both arrive
 * at the same text with neither change lost.
 */
export class ChangeChannel {
  private sentCount = 0;
  private receivedCount = 0;
  /** The sent changes that the other end has not acknowledged, oldest first. */
  private unacknowledgedChanges: ChangeSet[] = [];

  /** Where both ends insert at one offset, the text of the `app` end comes first. */
  constructor(private readonly end: 'app' | 'page') {}

  /** Records `changes`, which this end has applied, and returns the message for the other end. */
  createMessage(changes: ChangeSet): ChangeMessage {
    this.sentCount += 1;
    this.unacknowledgedChanges.push(changes);
    return { changes: changes.toJSON(), receivedCount: this.receivedCount };
  }

  /** Returns the changes to apply to the text at this end. */
  receiveMessage(message: ChangeMessage): ChangeSet {
    const concurrentCount = this.sentCount - message.receivedCount;
    const concurrentChanges = this.unacknowledgedChanges.slice(
      this.unacknowledgedChanges.length - concurrentCount,
    );
    const isLocalFirst = this.end === 'app';

    let remoteChanges = ChangeSet.fromJSON(message.changes);
    this.unacknowledgedChanges = [];
    for (const localChanges of concurrentChanges) {
      this.unacknowledgedChanges.push(localChanges.map(remoteChanges, isLocalFirst));
      remoteChanges = remoteChanges.map(localChanges, !isLocalFirst);
    }
    this.receivedCount += 1;
    return remoteChanges;
  }
}

export interface ChangeMessage {
  /** The JSON form of a ChangeSet. */
  readonly changes: unknown;
  /** How many messages the sender had received when it made `changes`. */
  readonly receivedCount: number;
}
