import {
  Annotation,
  EditorSelection,
  EditorState,
  type Extension,
  type StateEffect,
  type Transaction,
  type TransactionSpec,
} from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { ChangeChannel, type ChangeMessage } from './ChangeChannel';
import { getNearestLine } from './documentLines';
import type { PageEvent, TextLocation } from './protocol';
import { createText } from './textChanges';

interface PageDocument {
  readonly channel: ChangeChannel;
  /** Out of date while the document is shown: the view then holds its state. */
  state: EditorState;
  /** Applied when the document is next shown. Undefined while it is shown. */
  scrollEffect?: StateEffect<unknown>;
}

const isFromApp = Annotation.define<true>();

/** The open tabs. They take turns in one view, and each keeps its caret, scroll position and undo history. */
export class DocumentSet {
  shownDocumentId?: number;
  private readonly documents = new Map<number, PageDocument>();

  constructor(
    private readonly view: EditorView,
    private readonly extensions: Extension,
    private readonly postEvent: (event: PageEvent) => void,
  ) {}

  openDocument(documentId: number, text: string): void {
    const changeListener = EditorView.updateListener.of(({ transactions }) => {
      for (const transaction of transactions) this.postChanges(documentId, transaction);
    });
    const state = EditorState.create({
      doc: createText(text),
      extensions: [changeListener, this.extensions],
    });
    this.documents.set(documentId, { state, channel: new ChangeChannel('page') });
  }

  showDocument(documentId: number, configurationEffect: StateEffect<unknown>): void {
    if (this.shownDocumentId !== undefined) {
      const shownDocument = this.getDocument(this.shownDocumentId);
      shownDocument.state = this.view.state;
      shownDocument.scrollEffect = this.view.scrollSnapshot();
    }
    const pageDocument = this.getDocument(documentId);
    const { state, scrollEffect } = pageDocument;
    pageDocument.scrollEffect = undefined;
    this.shownDocumentId = documentId;
    // Setting the selection again closes a completion list that was left open.
    this.view.setState(state.update({ selection: state.selection, effects: configurationEffect }).state);
    this.view.dispatch({ effects: scrollEffect ?? EditorView.scrollIntoView(0, { y: 'center' }) });
  }

  changeDocument(documentId: number, message: ChangeMessage): void {
    const pageDocument = this.getDocument(documentId);
    const changes = pageDocument.channel.receiveMessage(message);
    pageDocument.scrollEffect = pageDocument.scrollEffect?.map(changes);
    this.updateState(documentId, { changes, annotations: isFromApp.of(true) });
  }

  revealLocation(documentId: number, location: TextLocation): void {
    const line = getNearestLine(this.getState(documentId).doc, location.line);
    const from = Math.min(line.from + location.from, line.to);
    const to = Math.min(line.from + location.to, line.to);
    const scrollEffect = EditorView.scrollIntoView(from, { y: 'center' });
    if (documentId !== this.shownDocumentId) this.getDocument(documentId).scrollEffect = scrollEffect;
    this.updateState(documentId, { selection: EditorSelection.single(from, to), effects: scrollEffect });
  }

  closeDocument(documentId: number): void {
    if (documentId === this.shownDocumentId) {
      this.shownDocumentId = undefined;
      this.view.setState(EditorState.create({ extensions: EditorState.readOnly.of(true) }));
    }
    this.documents.delete(documentId);
    this.postEvent({ kind: 'documentClosed', documentId });
  }

  private postChanges(documentId: number, transaction: Transaction): void {
    if (!transaction.docChanged || transaction.annotation(isFromApp)) return;
    const message = this.getDocument(documentId).channel.createMessage(transaction.changes);
    this.postEvent({ kind: 'documentChanged', documentId, message });
  }

  private getState(documentId: number): EditorState {
    return documentId === this.shownDocumentId ? this.view.state : this.getDocument(documentId).state;
  }

  private updateState(documentId: number, spec: TransactionSpec): void {
    const transaction = this.getState(documentId).update(spec);
    if (documentId === this.shownDocumentId) this.view.dispatch(transaction);
    else this.getDocument(documentId).state = transaction.state;
  }

  private getDocument(documentId: number): PageDocument {
    const pageDocument = this.documents.get(documentId);
    if (!pageDocument) throw new RangeError(`documentId must name an open document, got ${documentId}`);
    return pageDocument;
  }
}
