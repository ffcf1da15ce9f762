import type { DocumentListener, DocumentReference, Documents } from '../../src/services/documents/Documents';

/** A file input stands in for the picker, and dropping a file on the page for "Open in". */
export class BrowserDocuments implements Documents {
  private readonly filesByUri = new Map<string, File>();

  pickDocument(): Promise<DocumentReference | undefined> {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(undefined));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file && this.registerFile(file));
      });
      input.click();
    });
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
