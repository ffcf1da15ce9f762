import type { NamedFile } from '../../src/core/pack/packFiles';
import type { DocumentListener, DocumentReference, Documents } from '../../src/services/documents/Documents';

export class MemoryDocuments implements Documents {
  /** What the picker returns. Undefined stands for a cancelled picker. */
  pickedDocument: DocumentReference | undefined;

  private readonly bytesByUri = new Map<string, Uint8Array>();
  private readonly pendingDocuments: DocumentReference[] = [];
  private listener: DocumentListener | undefined;

  addDocument({ name, bytes }: NamedFile): DocumentReference {
    const uri = `memory:${this.bytesByUri.size}`;
    this.bytesByUri.set(uri, bytes);
    return { uri, name };
  }

  /** Acts as "Open in" from another app. Before the app subscribes, this is a cold start. */
  sendDocument(file: NamedFile): void {
    const document = this.addDocument(file);
    if (this.listener) this.listener(document);
    else this.pendingDocuments.push(document);
  }

  async pickDocument(): Promise<DocumentReference | undefined> {
    return this.pickedDocument;
  }

  subscribeToIncomingDocuments(listener: DocumentListener): () => void {
    this.listener = listener;
    for (const document of this.pendingDocuments.splice(0)) listener(document);
    return () => {
      this.listener = undefined;
    };
  }

  async readDocument({ uri }: DocumentReference, maxByteCount: number): Promise<Uint8Array | undefined> {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) throw new Error(`No document is registered for uri ${uri}`);
    return bytes.length > maxByteCount ? undefined : bytes;
  }
}
