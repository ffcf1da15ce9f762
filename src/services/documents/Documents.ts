/** A file outside the app. Serializable, so that it can be a route parameter. */
export interface DocumentReference {
  readonly uri: string;
  /** Some apps share a file under an opaque name without an extension. */
  readonly name: string;
}

export type DocumentListener = (document: DocumentReference) => void;

/** Files that the user brings in, through the system's picker or from another app. */
export interface Documents {
  /** Resolves to undefined when the user cancels. */
  pickDocument(): Promise<DocumentReference | undefined>;

  /** Reports "Open in" and share sheet files, including one that launched the app. Returns the unsubscriber. */
  subscribeToIncomingDocuments(listener: DocumentListener): () => void;

  /** Resolves to undefined, without reading, when the file is larger than `maxByteCount`. */
  readDocument(document: DocumentReference, maxByteCount: number): Promise<Uint8Array | undefined>;
}
