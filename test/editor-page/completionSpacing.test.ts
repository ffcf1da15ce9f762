/** @jest-environment jsdom */
import { createEditor } from './createEditor';

jest.useFakeTimers();

function acceptSelector() {
  const editor = createEditor();
  editor.typeText('give @');
  editor.connection.sendCommand({ kind: 'acceptCompletion', completion: { kind: 'selector', label: '@a' } });
  return editor;
}

it('joins a bracket to the selector that was just accepted', () => {
  const editor = acceptSelector();
  editor.typeText('[');
  expect(editor.getTextWithCaret()).toBe('give @a[|]');
});

it('drops a second space after a completion', () => {
  const editor = acceptSelector();
  editor.typeText(' ');
  expect(editor.getTextWithCaret()).toBe('give @a |');
});

it('keeps a typed space before a bracket', () => {
  const editor = createEditor();
  editor.typeText('tell @a [');
  expect(editor.getText()).toContain('@a [');
});
