import type { DocumentListener, DocumentReference, Documents } from '../../src/services/documents/Documents';
import { pickFile } from './pickFile';

/** A file input stands in for the picker, and dropping a file on the page for "Open in". */
export class BrowserDocuments implements Documents {
  private readonly filesByUri = new Map<string, File>();

  async pickDocument(): Promise<DocumentReference | undefined> {
    const file = await pickFile();
    return file && this.registerFile(file);
  }

  subscribeToIncomingDocuments(listener: DocumentListener): () => void {
    const controller = new AbortController();
    const handleDrop = (event: DragEvent): void => {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) listener(this.registerFile(file));
    };
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal: controller.signal });
    window.addEventListener('drop', handleDrop, { signal: controller.signal });
    return () => controller.abort();
  }

  async readDocument({ uri }: DocumentReference, maxByteCount: number): Promise<Uint8Array | undefined> {
    const file = this.filesByUri.get(uri);
    if (!file) throw new Error(`No file is registered for uri ${uri}`);
    return file.size > maxByteCount ? undefined : new Uint8Array(await file.arrayBuffer());
  }

  private registerFile(file: File): DocumentReference {
    const uri = `browser-file:${this.filesByUri.size}`;
    this.filesByUri.set(uri, file);
    return { uri, name: file.name };
  }
}
