import { getFunctionName } from '../../../../core/pack/packPaths';
import type {
  DocumentLanguage,
  EditorAction,
  EditorStatus,
  PageCommand,
  PageConfiguration,
  PageEvent,
  TextLocation,
} from '../../../../editor-page/protocol';
import type { PageViewHandle } from '../../../../services/webview/PageView';
import type { OpenProject } from '../../../storage';
import { SharedDocuments } from './SharedDocuments';

type PageEventListener = (event: PageEvent) => void;

/**
 * The app's end of one pane's page. It remembers what the page must show, so callers need not wait for
 * the page to load, and a page whose process has ended is restored from here.
 */
export class PageConnection {
  /** Undefined until the page has drawn a file. */
  status?: EditorStatus;

  private pageView: PageViewHandle | null = null;
  /** Undefined until the page is ready. */
  private documents?: SharedDocuments;
  private configuration: PageConfiguration = {};
  private shownPath?: string;
  private shownDocumentId?: number;
  private isFocusPending = false;
  private readonly caretByPath = new Map<string, TextLocation>();
  private readonly listeners = new Set<PageEventListener>();

  constructor(private readonly project: OpenProject) {}

  /** The page view's ref callback. */
  readonly setPageView = (pageView: PageViewHandle | null): void => {
    this.pageView = pageView;
  };

  readonly receiveMessage = (message: string): void => {
    const event = JSON.parse(message) as PageEvent;
    if (event.kind === 'statusChanged' && event.documentId !== this.shownDocumentId) return;
    this.handleEvent(event);
    for (const listener of [...this.listeners]) listener(event);
  };

  /** Returns the function that unsubscribes. */
  readonly subscribe = (listener: PageEventListener): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Forwards the project's changes to the page until the returned function is called. */
  observeProject(): () => void {
    return this.project.subscribe((changes) => {
      this.documents?.applyProjectChanges(changes);
      if (this.shownPath !== undefined && this.shownDocumentId === undefined) this.showFile(this.shownPath);
    });
  }

  /** Sends only the values that changed, because each one makes the page redraw or revalidate. */
  configurePage(configuration: PageConfiguration): void {
    const changedEntries = Object.entries(configuration).filter(
      ([key, value]) =>
        JSON.stringify(value) !== JSON.stringify(this.configuration[key as keyof PageConfiguration]),
    );
    this.configuration = { ...this.configuration, ...configuration };
    if (changedEntries.length > 0)
      this.sendCommand({ kind: 'configure', configuration: Object.fromEntries(changedEntries) });
  }

  showFile(path: string): void {
    const documentId = this.documents?.openDocument(path);
    this.shownPath = path;
    this.shownDocumentId = documentId;
    if (documentId !== undefined)
      this.sendCommand({ kind: 'showDocument', documentId, language: getLanguage(path) });
  }

  closeOtherFiles(retainedPaths: readonly string[]): void {
    this.documents?.closeOtherDocuments(retainedPaths);
  }

  /** `path` need not be shown yet. */
  revealLocation(path: string, location: TextLocation): void {
    this.caretByPath.set(path, location);
    const documentId = this.documents?.openDocument(path);
    if (documentId !== undefined) this.sendCommand({ kind: 'revealLocation', documentId, location });
  }

  focusPage(): void {
    this.isFocusPending = this.documents === undefined;
    this.pageView?.requestFocus();
    this.sendCommand({ kind: 'focus' });
  }

  /** Call this when the page's process has ended. The next page to report `ready` takes over. */
  detachPage(): void {
    this.documents = undefined;
    this.isFocusPending = this.status?.isFocused ?? false;
  }

  runAction(action: EditorAction): void {
    this.sendCommand({ kind: 'runAction', action });
  }

  /** Does nothing until the page is ready. */
  sendCommand(command: PageCommand): void {
    if (this.documents) this.pageView?.postMessage(JSON.stringify(command));
  }

  private handleEvent(event: PageEvent): void {
    switch (event.kind) {
      case 'ready':
        return this.restorePage();
      case 'documentChanged':
        return this.documents?.applyPageChanges(event.documentId, event.message);
      case 'documentClosed':
        return this.documents?.removeDocument(event.documentId);
      case 'statusChanged':
        this.status = event.status;
        if (this.shownPath !== undefined) this.caretByPath.set(this.shownPath, event.status.caret);
    }
  }

  private restorePage(): void {
    const { shownPath, configuration } = this;
    this.documents = new SharedDocuments(this.project, (command) => this.sendCommand(command));
    this.sendCommand({ kind: 'configure', configuration });
    if (shownPath === undefined) return;
    const caret = this.caretByPath.get(shownPath);
    if (caret) this.revealLocation(shownPath, caret);
    this.showFile(shownPath);
    if (this.isFocusPending) this.focusPage();
  }
}

function getLanguage(path: string): DocumentLanguage {
  if (getFunctionName(path) !== undefined) return 'function';
  return path.toLowerCase().endsWith('.json') ? 'json' : 'text';
}
