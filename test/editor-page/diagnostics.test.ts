/** @jest-environment jsdom */
import { createEditor } from './createEditor';

jest.useFakeTimers();

async function getProblemAfter(editor, delayMs = 300) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return editor.getStatus().problem;
}

async function typeLine(text) {
  const editor = createEditor();
  await jest.advanceTimersByTimeAsync(0);
  editor.typeText(text);
  return editor;
}

describe('diagnostics', () => {
  it('reports nothing until typing has paused for 300 ms', async () => {
    expect(await getProblemAfter(await typeLine('tp @x'), 250)).toBeUndefined();
  });

  it('reports a mistake after the pause', async () => {
    expect((await getProblemAfter(await typeLine('tp @x'))).diagnostic.code).toBe('badSelector');
  });

  it('does not report the next argument while a selector is being typed', async () => {
    expect(await getProblemAfter(await typeLine('give @a[tag=red'))).toBeUndefined();
  });

  it('does not report a half-typed name', async () => {
    expect(await getProblemAfter(await typeLine('give @p diam'))).toBeUndefined();
  });

  it('does not report an argument that is still to come', async () => {
    expect(await getProblemAfter(await typeLine('fill 1 2'))).toBeUndefined();
  });

  it('reports the missing argument once the caret moves', async () => {
    const editor = await typeLine('give @p ');
    await getProblemAfter(editor);
    editor.moveCaret(0);
    expect((await getProblemAfter(editor)).diagnostic.code).toBe('missingArgument');
  });

  it('does not validate a file that is not a function', async () => {
    const editor = createEditor();
    editor.project.applyChanges([{ kind: 'writeText', path: 'notes.txt', text: 'not a command' }]);
    editor.connection.showFile('notes.txt');
    expect(await getProblemAfter(editor)).toBeUndefined();
  });
});

describe('fixes', () => {
  it('offers to create a missing function', async () => {
    const { fixes } = await getProblemAfter(createEditor('function a/|b'));
    expect(fixes).toContainEqual({ kind: 'createFunction', functionName: 'a/b' });
  });

  it('ignores a fix for a line that has changed since', () => {
    const editor = createEditor('/say hello|');
    editor.connection.sendCommand({
      kind: 'replaceLine',
      replacement: { line: 1, oldText: '/say hi', newText: 'say hi' },
    });
    expect(editor.getText()).toBe('/say hello');
  });

  it('changes nothing when fixing the whole file is cancelled', async () => {
    const editor = createEditor('/say a\n/say b|');
    // Each reading of the clock ends a slice of the task.
    let time = 0;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 10));
    editor.connection.sendCommand({ kind: 'fixAll' });
    clock.mockRestore();
    editor.connection.sendCommand({ kind: 'cancelFixAll' });
    await jest.advanceTimersByTimeAsync(100);
    expect(editor.getText()).toBe('/say a\n/say b');
  });

  it('keeps the caret on its line when it fixes the whole file', async () => {
    const editor = createEditor('/say a\n/say b|\n/say c');
    editor.connection.sendCommand({ kind: 'fixAll' });
    await jest.advanceTimersByTimeAsync(0);
    expect(editor.getTextWithCaret()).toBe('say a\nsay b|\nsay c');
  });
});
