import type { FileChange } from '../../../../core/pack/packFiles';
import {
  applyTextChanges,
  ChangeChannel,
  type ChangeMessage,
  getTextChanges,
  type PageCommand,
} from '../../../../editor-page/protocol';
import type { OpenProject } from '../../../storage';

interface SharedDocument {
  readonly channel: ChangeChannel;
  path: string;
  /** The page's text once the messages in transit to it have arrived. */
  text: string;
  /** A closing document still receives the edits that were in transit. */
  isClosing: boolean;
}

/** Keeps the files that one page has open equal to the project's, in both directions. */
export class SharedDocuments {
  private readonly documents = new Map<number, SharedDocument>();
  private nextDocumentId = 1;

  constructor(
    private readonly project: OpenProject,
    private readonly sendCommand: (command: PageCommand) => void,
  ) {}

  /** Sends the file unless the page has it. Returns its document id, or undefined when there is no such file. */
  openDocument(path: string): number | undefined {
    for (const [documentId, shared] of this.documents) {
      if (shared.path === path && !shared.isClosing) return documentId;
    }
    const text = this.project.readText(path);
    if (text === undefined) return undefined;
    const documentId = this.nextDocumentId++;
    this.documents.set(documentId, { path, text, channel: new ChangeChannel('app'), isClosing: false });
    this.sendCommand({ kind: 'openDocument', documentId, text });
    return documentId;
  }

  closeOtherDocuments(retainedPaths: readonly string[]): void {
    for (const [documentId, shared] of this.documents) {
      if (shared.isClosing || retainedPaths.includes(shared.path)) continue;
      shared.isClosing = true;
      this.sendCommand({ kind: 'closeDocument', documentId });
    }
  }

  removeDocument(documentId: number): void {
    this.documents.delete(documentId);
  }

  applyPageChanges(documentId: number, message: ChangeMessage): void {
    const shared = this.documents.get(documentId);
    if (!shared) return;
    shared.text = applyTextChanges(shared.text, shared.channel.receiveMessage(message));
    const isDeleted = this.project.readText(shared.path) === undefined;
    if (!isDeleted) this.project.applyChanges([{ kind: 'writeText', path: shared.path, text: shared.text }]);
  }

  /** Forwards edits made elsewhere. A moved file stays the same document, so it keeps its undo history. */
  applyProjectChanges(changes: readonly FileChange[]): void {
    for (const [documentId, shared] of this.documents) {
      for (const change of changes) {
        if (change.kind === 'move' && change.path === shared.path) shared.path = change.destinationPath;
      }
      const text = this.project.readText(shared.path);
      if (text === undefined || text === shared.text) continue;
      const message = shared.channel.createMessage(getTextChanges(shared.text, text));
      shared.text = text;
      if (!shared.isClosing) this.sendCommand({ kind: 'changeDocument', documentId, message });
    }
  }
}
