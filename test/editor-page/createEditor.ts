import { TextDecoder, TextEncoder } from 'node:util';
import { createCompletionContext, createLineContext, indexPackSymbols } from '../../src/core/language';
import { getFunctionPath } from '../../src/core/pack/packPaths';
import { runTaskSync } from '../../src/core/scheduler';
import { EditorPage } from '../../src/editor-page/EditorPage';
import { PageConnection } from '../../src/features/editor/code/page/PageConnection';
import { OpenProject } from '../../src/features/storage/OpenProject';
import { MessageQueue } from './MessageQueue';

export const MAIN_PATH = getFunctionPath('main');
export const OTHER_PATH = getFunctionPath('other');

const FRAME_DURATION_MS = 17;
const SNIPPETS = [{ id: 'greeting', title: 'Greeting', body: 'tell ${1:@a} ${2:Hello}' }];

// jsdom has no text codecs and no layout.
Object.assign(globalThis, { TextDecoder, TextEncoder });
Range.prototype.getClientRects = () => [new DOMRect(0, 0, 9, 20)];
Range.prototype.getBoundingClientRect = () => new DOMRect(0, 0, 9, 20);

/** Joins a real page to a real project, with `main` shown. `|` marks the caret. Requires fake timers. */
export function createEditor(fixture = '|') {
  const project = new OpenProject('project', new Map(), async () => {});
  project.applyChanges([
    { kind: 'writeText', path: MAIN_PATH, text: fixture.replace('|', '') },
    { kind: 'writeText', path: OTHER_PATH, text: 'say other' },
  ]);
  const editor = createPane(project);
  editor.moveCaret(fixture.indexOf('|'));
  return editor;
}

export function createPane(project) {
  const connection = new PageConnection(project);
  let page;
  const commandQueue = new MessageQueue((message) => page.runCommand(JSON.parse(message)));
  const eventQueue = new MessageQueue(connection.receiveMessage);

  const pane = {
    project,
    connection,
    commandQueue,
    eventQueue,
    getText: () => page.view.state.doc.toString(),
    getTokens: () =>
      [...page.view.contentDOM.querySelectorAll('[class*=cm-token]')].map(
        ({ className, textContent }) => `${className} ${textContent}`,
      ),
    getTextWithCaret() {
      const { from, to } = page.view.state.selection.main;
      const text = pane.getText();
      return `${text.slice(0, from)}|${from === to ? '' : `${text.slice(from, to)}|`}${text.slice(to)}`;
    },
    getStatus() {
      jest.advanceTimersByTime(FRAME_DURATION_MS);
      return connection.status;
    },
    moveCaret: (offset) => page.view.dispatch({ selection: { anchor: offset } }),
    typeText: (characters) =>
      [...characters].forEach((text) => connection.sendCommand({ kind: 'typeText', text })),
    pressKey: (key, modifiers = {}) =>
      page.view.contentDOM.dispatchEvent(new KeyboardEvent('keydown', { key, ...modifiers })),
    destroyPage() {
      page?.view.destroy();
      commandQueue.discardMessages();
      eventQueue.discardMessages();
    },
    restartPage() {
      pane.destroyPage();
      page = new EditorPage(document.createElement('div'), (event) =>
        eventQueue.postMessage(JSON.stringify(event)),
      );
      connection.receiveMessage(JSON.stringify({ kind: 'ready' }));
    },
  };

  connection.setPageView({
    postMessage: (message) => commandQueue.postMessage(message),
    requestFocus() {},
  });
  connection.observeProject();
  connection.configurePage({
    lineContext: createLineContext(project.source),
    completionContext: createCompletionContext(
      project.source,
      runTaskSync(indexPackSymbols(project.source)),
      SNIPPETS,
    ),
  });
  connection.showFile(MAIN_PATH);
  pane.restartPage();
  return pane;
}
