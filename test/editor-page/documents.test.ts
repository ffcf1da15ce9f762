/** @jest-environment jsdom */
import { createEditor, createPane, MAIN_PATH, OTHER_PATH } from './createEditor';

jest.useFakeTimers();

function createEditedEditor() {
  const editor = createEditor('say | there');
  editor.typeText('hi');
  return editor;
}

it('writes each keystroke to the project', () => {
  expect(createEditedEditor().project.readText(MAIN_PATH)).toBe('say hi there');
});

describe('tabs', () => {
  function returnFromOtherTab() {
    const editor = createEditedEditor();
    editor.connection.showFile(OTHER_PATH);
    editor.typeText('#');
    editor.connection.showFile(MAIN_PATH);
    return editor;
  }

  it('keep their own caret', () => {
    expect(returnFromOtherTab().getTextWithCaret()).toBe('say hi| there');
  });

  it('keep their own undo history', () => {
    const editor = returnFromOtherTab();
    editor.connection.runAction('undo');
    expect(editor.getText()).toBe('say  there');
  });

  it('keep the undo history of a renamed file', () => {
    const editor = createEditedEditor();
    const destinationPath = 'functions/start.mcfunction';
    editor.project.applyChanges([{ kind: 'move', path: MAIN_PATH, destinationPath }]);
    editor.connection.showFile(destinationPath);
    editor.connection.runAction('undo');
    expect(editor.project.readText(destinationPath)).toBe('say  there');
  });

  it('select a range that was revealed before they were shown', () => {
    const editor = createEditor();
    editor.connection.revealLocation(OTHER_PATH, { line: 1, from: 4, to: 9 });
    editor.connection.showFile(OTHER_PATH);
    expect(editor.getTextWithCaret()).toBe('say |other|');
  });
});

describe('an edit from elsewhere', () => {
  function prependComment() {
    const editor = createEditor('say h|i');
    editor.project.applyChanges([{ kind: 'writeText', path: MAIN_PATH, text: '# Start\nsay hi' }]);
    return editor;
  }

  it('leaves the caret in its text', () => {
    expect(prependComment().getTextWithCaret()).toBe('# Start\nsay h|i');
  });

  it('can be undone', () => {
    const editor = prependComment();
    editor.connection.runAction('undo');
    expect(editor.project.readText(MAIN_PATH)).toBe('say hi');
  });

  it('arrives after the user has shortened a revealed line', () => {
    const editor = createEditor('|say hi\nsay bye');
    editor.connection.revealLocation(MAIN_PATH, { line: 2, from: 7, to: 7 });
    editor.pressKey('Backspace');
    editor.project.applyChanges([{ kind: 'writeText', path: MAIN_PATH, text: 'say new' }]);
    expect(editor.getText()).toBe('say new');
  });

  it('reaches a tab that is not shown', () => {
    const editor = createEditor();
    editor.connection.showFile(OTHER_PATH);
    editor.project.applyChanges([{ kind: 'writeText', path: MAIN_PATH, text: 'say new' }]);
    editor.connection.showFile(MAIN_PATH);
    expect(editor.getText()).toBe('say new');
  });
});

it('shows typing in a second pane on the same file', () => {
  const editor = createEditor('say |');
  const secondPane = createPane(editor.project);
  editor.typeText('hi');
  expect(secondPane.getText()).toBe('say hi');
});

it('does not recreate a deleted file', () => {
  const editor = createEditor();
  editor.project.applyChanges([{ kind: 'delete', path: MAIN_PATH }]);
  editor.typeText('s');
  expect(editor.project.paths).toEqual([OTHER_PATH]);
});

it('restores a restarted page to the last keystroke', () => {
  const editor = createEditedEditor();
  jest.advanceTimersToNextFrame();
  editor.restartPage();
  expect(editor.getTextWithCaret()).toBe('say hi| there');
});
