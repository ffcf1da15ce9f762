/** @jest-environment jsdom */
import { createEditor, OTHER_PATH } from './createEditor';

jest.useFakeTimers();

function findText(fixture, searchText, options = {}) {
  const editor = createEditor(fixture);
  editor.connection.configurePage({
    findQuery: { searchText, replacementText: '', isCaseSensitive: false, ...options },
  });
  return editor;
}

it('selects the first match after the caret', () => {
  expect(findText('say red |red red', 'red').getStatus().find).toEqual({ matchCount: 3, matchNumber: 2 });
});

it('wraps around to a match before the caret', () => {
  expect(findText('say red blue|', 'red').getTextWithCaret()).toBe('say |red| blue');
});

it('can match letter case', () => {
  expect(findText('|say red Red', 'Red', { isCaseSensitive: true }).getStatus().find.matchCount).toBe(1);
});

it('treats a backslash as text', () => {
  const editor = findText('|say a\\nb', '\\n', { replacementText: '\\t' });
  editor.connection.runAction('replaceAll');
  expect(editor.getText()).toBe('say a\\tb');
});

it('continues the search in another tab', () => {
  const editor = findText('|say main', 'other');
  editor.connection.showFile(OTHER_PATH);
  expect(editor.getStatus().find.matchCount).toBe(1);
});
