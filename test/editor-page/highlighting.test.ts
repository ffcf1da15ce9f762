/** @jest-environment jsdom */
import { createEditor, MAIN_PATH } from './createEditor';

jest.useFakeTimers();

const ORIGINAL_TEXT = 'say hi\nkill @e\ngive @p torch 2';

it('colours a command as it is typed', () => {
  const editor = createEditor();
  editor.typeText('kill @e');
  expect(editor.getTokens()).toEqual(['cm-token-command kill', 'cm-token-selector @e']);
});

it.each([
  ['a line becomes a comment', 'say hi\n#kill @e\ngive @p torch 2'],
  ['two lines are joined', 'say hikill @e\ngive @p torch 2'],
  ['a line is split', 'say hi\nki\nll @e\ngive @p torch 2'],
  ['a line is deleted', 'say hi\ngive @p torch 2'],
  ['lines are appended', `${ORIGINAL_TEXT}0\nfunction other\n`],
])('colours the text like a newly opened file after %s', (_description, text) => {
  const editor = createEditor(`|${ORIGINAL_TEXT}`);
  editor.project.applyChanges([{ kind: 'writeText', path: MAIN_PATH, text }]);
  expect(editor.getTokens()).toEqual(createEditor(`|${text}`).getTokens());
});
