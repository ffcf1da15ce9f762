import { forceLinting } from '@codemirror/lint';
import { EditorState } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { acceptCompletion } from './acceptCompletion';
import { typeText } from './brackets';
import { DocumentSet } from './DocumentSet';
import { EDITOR_ACTIONS } from './editorActions';
import { createConfigurationEffect, createExtensions } from './extensions';
import { selectNearestMatch, setFindQuery } from './find';
import { fixAllProblems, replaceLine } from './fixes';
import { getEditorStatus } from './getEditorStatus';
import { insertSnippet } from './insertSnippet';
import { setLineGap } from './lineGap';
import type { DocumentLanguage, PageCommand, PageConfiguration, PageEvent } from './protocol';
import { setTargetLines } from './targetLines';
import { editorTheme, setThemeVariables } from './theme';

const CARET_MARGIN = 8;

/** Runs the app's commands on one CodeMirror view, and reports back. */
export class EditorPage {
  readonly view: EditorView;
  private readonly documents: DocumentSet;
  private configuration: PageConfiguration = {};
  private language: DocumentLanguage = 'text';
  private fixAllController: AbortController | undefined;
  private lastStatusJson = '';
  private readonly statusRequest = { key: 'status', read: () => this.postStatus() };

  constructor(
    private readonly parent: HTMLElement,
    private readonly postEvent: (event: PageEvent) => void,
  ) {
    this.view = new EditorView({ parent, extensions: [editorTheme, EditorState.readOnly.of(true)] });
    const extensions = [
      createExtensions(postEvent),
      EditorView.scrollMargins.of(() => ({
        top: CARET_MARGIN,
        bottom: CARET_MARGIN + (this.configuration.bottomInset ?? 0),
      })),
      EditorView.updateListener.of(({ transactions, focusChanged }) => {
        if (transactions.length > 0 || focusChanged) this.requestStatus();
      }),
      EditorView.domEventObservers({ scroll: () => this.requestStatus() }),
    ];
    this.documents = new DocumentSet(this.view, extensions, postEvent);
  }

  runCommand(command: PageCommand): void {
    const { view, documents } = this;
    switch (command.kind) {
      case 'configure':
        return this.updateConfiguration(command.configuration);
      case 'openDocument':
        return documents.openDocument(command.documentId, command.text);
      case 'showDocument':
        return this.showDocument(command.documentId, command.language);
      case 'changeDocument':
        return documents.changeDocument(command.documentId, command.message);
      case 'revealLocation':
        return documents.revealLocation(command.documentId, command.location);
      case 'closeDocument':
        return documents.closeDocument(command.documentId);
      case 'focus':
        return view.focus();
      case 'blur':
        return view.contentDOM.blur();
    }
    if (documents.shownDocumentId === undefined) return;
    switch (command.kind) {
      case 'runAction':
        return void EDITOR_ACTIONS[command.action](view);
      case 'typeText':
        return typeText(view, command.text);
      case 'acceptCompletion':
        return void acceptCompletion(view, command.completion);
      case 'insertSnippet':
        return insertSnippet(view, command.body);
      case 'replaceLine':
        return replaceLine(view, command.replacement);
      case 'fixAll':
        return void this.fixAll();
      case 'cancelFixAll':
        return this.fixAllController?.abort();
    }
  }

  /** Call this when the visible area shrinks, as it does when the keyboard opens. */
  keepCaretVisible(): void {
    if (this.view.hasFocus) this.view.dispatch({ scrollIntoView: true });
  }

  private updateConfiguration(changes: PageConfiguration): void {
    const { view } = this;
    const previousInset = this.configuration.bottomInset ?? 0;
    this.configuration = { ...this.configuration, ...changes };
    setThemeVariables(this.parent, changes);
    if (this.documents.shownDocumentId === undefined) return;

    const { bottomInset = 0, findQuery, targetLines, lineGap, ...extensionChanges } = changes;
    if (Object.keys(extensionChanges).length > 0) {
      view.dispatch({ effects: createConfigurationEffect(this.configuration, this.language) });
    }
    if (targetLines !== undefined) view.dispatch({ effects: setTargetLines.of(targetLines) });
    if (lineGap !== undefined) view.dispatch({ effects: setLineGap.of(lineGap) });
    if (findQuery !== undefined) setFindQuery(view, findQuery);
    if (findQuery) selectNearestMatch(view);
    if (bottomInset > previousInset) this.keepCaretVisible();
  }

  private showDocument(documentId: number, language: DocumentLanguage): void {
    const { view, configuration } = this;
    this.language = language;
    this.documents.showDocument(documentId, createConfigurationEffect(configuration, language));
    view.dispatch({
      effects: [
        setTargetLines.of(configuration.targetLines ?? null),
        setLineGap.of(configuration.lineGap ?? null),
      ],
    });
    setFindQuery(view, configuration.findQuery ?? null);
    forceLinting(view);
  }

  private async fixAll(): Promise<void> {
    if (this.fixAllController) return;
    this.fixAllController = new AbortController();
    const fixCount = await fixAllProblems(this.view, {
      signal: this.fixAllController.signal,
      onProgress: (progress) => this.postEvent({ kind: 'fixAllProgressed', progress }),
    }).finally(() => (this.fixAllController = undefined));
    this.postEvent(
      fixCount === undefined ? { kind: 'fixAllCancelled' } : { kind: 'fixAllCompleted', fixCount },
    );
  }

  private requestStatus(): void {
    this.view.requestMeasure(this.statusRequest);
  }

  private postStatus(): void {
    const documentId = this.documents.shownDocumentId;
    if (documentId === undefined) return;
    const event: PageEvent = { kind: 'statusChanged', documentId, status: getEditorStatus(this.view) };
    const statusJson = JSON.stringify(event);
    if (statusJson !== this.lastStatusJson) this.postEvent(event);
    this.lastStatusJson = statusJson;
  }
}
