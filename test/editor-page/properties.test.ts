/** @jest-environment jsdom */
import * as fc from 'fast-check';
import { getPropertyOptions } from '../support/getPropertyOptions';
import { createEditor, MAIN_PATH, OTHER_PATH } from './createEditor';

jest.useFakeTimers();

const PATHS = [MAIN_PATH, OTHER_PATH, 'notes.json'];

const OPERATIONS = {
  sendCommand: ({ connection }, command) => connection.sendCommand(command),
  showFile: ({ connection }, path) => connection.showFile(path),
  closeOtherFiles({ connection }, path) {
    connection.showFile(path);
    connection.closeOtherFiles([path]);
  },
  revealLocation: ({ connection }, path, location) => connection.revealLocation(path, location),
  writeFile: ({ project }, path, text) => project.applyChanges([{ kind: 'writeText', path, text }]),
  deleteFile: ({ project }, path) => project.applyChanges([{ kind: 'delete', path }]),
  moveFile({ project }, path, destinationPath) {
    if (!project.paths.includes(path) || project.paths.includes(destinationPath)) return;
    project.applyChanges([{ kind: 'move', path, destinationPath }]);
  },
  deliverCommands: ({ commandQueue }, count) => commandQueue.deliverMessages(count),
  deliverEvents: ({ eventQueue }, count) => eventQueue.deliverMessages(count),
  advanceTime: () => jest.advanceTimersByTime(600),
  restartPage: (editor) => editor.restartPage(),
};

const anyPath = fc.constantFrom(...PATHS);
const anyText = fc.constantFrom(
  '',
  's',
  ' ',
  '[',
  '"',
  '😀',
  '\n',
  '\r',
  '\ufeff',
  'kill @e[',
  'say a\r\nsay b',
);
const anyCommand = fc.oneof(
  fc.record({ kind: fc.constant('typeText'), text: anyText }),
  fc.record({
    kind: fc.constant('runAction'),
    action: fc.constantFrom(
      'undo',
      'redo',
      'toggleComment',
      'duplicateLine',
      'startCompletion',
      'acceptCompletion',
      'replaceNext',
      'replaceAll',
    ),
  }),
  fc.constantFrom<object>(
    { kind: 'insertSnippet', body: 'tell ${1:@a} ${2:Hello}' },
    { kind: 'replaceLine', replacement: { line: 1, oldText: 'say hi', newText: 'say a\nsay b' } },
    { kind: 'configure', configuration: { findQuery: { searchText: 's', replacementText: 'ss' } } },
    { kind: 'configure', configuration: { targetLines: { firstLine: 2, lastLine: 3 } } },
  ),
);

/** A key of OPERATIONS with its arguments. */
const anyOperation = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(fc.constant('sendCommand'), anyCommand) },
  { weight: 4, arbitrary: fc.tuple(fc.constantFrom('deliverCommands', 'deliverEvents'), fc.nat(8)) },
  { weight: 2, arbitrary: fc.tuple(fc.constantFrom('showFile', 'closeOtherFiles', 'deleteFile'), anyPath) },
  fc.tuple(
    fc.constant('revealLocation'),
    anyPath,
    fc.record({ line: fc.nat(4), from: fc.nat(9), to: fc.nat(9) }),
  ),
  fc.tuple(fc.constant('writeFile'), anyPath, anyText),
  fc.tuple(fc.constant('moveFile'), anyPath, anyPath),
  fc.tuple(fc.constantFrom('advanceTime', 'restartPage')),
);

it("shows the project's text once every delayed message has arrived", async () => {
  const property = fc.property(fc.array(anyOperation, { maxLength: 40, size: 'max' }), (operations) => {
    const editor = createEditor('say hi|');
    const { project, connection, commandQueue, eventQueue } = editor;
    commandQueue.pauseDelivery();
    eventQueue.pauseDelivery();
    for (const [name, ...parameters] of operations) OPERATIONS[name](editor, ...parameters);
    commandQueue.resumeDelivery();
    eventQueue.resumeDelivery();

    for (const path of project.paths) {
      connection.showFile(path);
      expect(editor.getText()).toBe(project.readText(path));
    }
    editor.destroyPage();
  });
  await fc.assert(property, getPropertyOptions(20));
});
