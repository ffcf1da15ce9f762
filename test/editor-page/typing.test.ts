/** @jest-environment jsdom */
import { createEditor } from './createEditor';

jest.useFakeTimers();

function typeThenPress(text, ...keys) {
  const editor = createEditor();
  editor.typeText(text);
  keys.forEach((key) => editor.pressKey(key));
  return editor;
}

describe('completion', () => {
  it('accepts with Tab in the same frame as the keystroke', () => {
    expect(typeThenPress('fil', 'Tab').getTextWithCaret()).toBe('fill |');
  });

  it('offers the next argument after an accepted command', () => {
    const { items } = typeThenPress('gamemod', 'Tab').getStatus().completion;
    expect(items.map(({ label }) => label)).toContain('creative');
  });

  it('starts a new line on Enter', () => {
    expect(typeThenPress('kill ', 'Enter').getText()).toMatch(/^kill ?\n$/);
  });

  it('accepts on Enter once an arrow key has chosen an item', () => {
    expect(typeThenPress('fil', 'ArrowDown', 'ArrowUp', 'Enter').getText()).toBe('fill ');
  });

  it('closes on Escape', () => {
    expect(typeThenPress('fil', 'Escape').getStatus().completion).toBeUndefined();
  });

  it('ignores a tap on an item that has left the list', () => {
    const editor = typeThenPress('fil');
    editor.connection.sendCommand({
      kind: 'acceptCompletion',
      completion: { kind: 'command', label: 'fog' },
    });
    expect(editor.getText()).toBe('fil');
  });
});

describe('brackets', () => {
  it.each([
    ['closes the bracket of a selector', 'kill @e[', 'kill @e[|]'],
    ['types over a bracket that it closed', 'kill @e[r=5]', 'kill @e[r=5]|'],
    ['leaves a brace in a message open', 'say {', 'say {|'],
    ['leaves a bracket in a comment open', '# [', '# [|'],
    [
      'adds nothing to rawtext typed in full',
      'tellraw @a {"rawtext":[{"text":"Hi"}]}',
      'tellraw @a {"rawtext":[{"text":"Hi"}]}|',
    ],
  ])('%s', (_title, typedText, expectedText) => {
    expect(typeThenPress(typedText).getTextWithCaret()).toBe(expectedText);
  });

  it('types over the brackets that a completion inserted', () => {
    const editor = typeThenPress('tellraw @a ', 'Tab');
    editor.typeText('Hi"}]}');
    expect(editor.getTextWithCaret()).toBe('tellraw @a {"rawtext":[{"text":"Hi"}]}|');
  });

  it('inserts an escaped quote before the closing one', () => {
    const editor = createEditor('tag @s add "a\\|"');
    editor.typeText('"');
    expect(editor.getText()).toMatch(/^tag @s add "a\\""/);
  });

  it('keeps closing brackets on their line when Enter is pressed', () => {
    expect(typeThenPress('kill @e[r=5', 'Enter').getTextWithCaret()).toBe('kill @e[r=5]\n|');
  });

  it('steps over a closing bracket with Tab', () => {
    const editor = createEditor('kill @e[r=5|]');
    editor.pressKey('Tab');
    expect(editor.getTextWithCaret()).toBe('kill @e[r=5]|');
  });
});

describe('snippets', () => {
  function insertSnippet(fixture, body) {
    const editor = createEditor(fixture);
    editor.connection.sendCommand({ kind: 'insertSnippet', body });
    return editor;
  }

  it('selects the first field of a completed snippet', () => {
    expect(typeThenPress('greet', 'Tab').getTextWithCaret()).toBe('tell |@a| Hello');
  });

  it('moves to the next field with Tab', () => {
    expect(typeThenPress('greet', 'Tab', 'Tab').getTextWithCaret()).toBe('tell @a |Hello|');
  });

  it('goes below a line that has a command', () => {
    expect(insertSnippet('sa|y hi', 'kill ${1:@s}').getText()).toBe('say hi\nkill @s');
  });

  it('completes every field with the same number', () => {
    const editor = insertSnippet('|', 'summon ${1:pig}\nsummon ${1:pig}');
    editor.typeText('creep');
    editor.pressKey('Tab');
    expect(editor.getText()).toMatch(/^summon creeper ?\nsummon creeper ?$/);
  });
});

describe('shortcuts', () => {
  it.each(['ctrlKey', 'metaKey'])('reports save with %s', (modifier) => {
    const editor = createEditor();
    const listener = jest.fn();
    editor.connection.subscribe(listener);
    editor.pressKey('s', { [modifier]: true });
    expect(listener).toHaveBeenCalledWith({ kind: 'shortcutPressed', shortcutId: 'save' });
  });

  it('turns a line into a comment', () => {
    const editor = createEditor('say hi|');
    editor.pressKey('/', { ctrlKey: true });
    expect(editor.getText()).toBe('# say hi');
  });
});

it('ignores the key row in a read-only file', () => {
  const editor = createEditor('say hi|');
  editor.connection.configurePage({ isReadOnly: true });
  editor.typeText('!');
  expect(editor.getText()).toBe('say hi');
});
