import { EditorView } from '@codemirror/view';
import { EditorPage } from './EditorPage';
import type { PageCommand, PageEvent } from './protocol';

declare const ReactNativeWebView: { postMessage(message: string): void };

// With EditContext, accepting a completion during composition corrupts text on Android (codemirror/dev#1504).
Object.assign(EditorView, { EDIT_CONTEXT: false });

function postEvent(event: PageEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

const page = new EditorPage(document.body, postEvent);
window.addEventListener('message', (event: MessageEvent<string>) => {
  page.runCommand(JSON.parse(event.data) as PageCommand);
});
window.addEventListener('resize', () => page.keepCaretVisible());
postEvent({ kind: 'ready' });
