import { getLineStatus } from '../../src/editor-page/getLineStatus';
import { readCaretFixture } from '../core/language/readCaretFixture';

function getStatus(fixture) {
  return getLineStatus(...readCaretFixture(fixture), [1, 21, 0]);
}

it('previews rawtext with a selector standing for itself', () => {
  expect(getStatus('|tellraw @a {"rawtext":[{"text":"§aHi "},{"selector":"@p"}]}').formattedText).toBe(
    '§aHi @p',
  );
});

it('previews a formatted message at the end of an execute chain', () => {
  expect(getStatus('execute as @a run title @s title §6Go|').formattedText).toBe('§6Go');
});

it('does not preview a plain message', () => {
  expect(getStatus('say hello|').formattedText).toBeUndefined();
});

it('allows formatting in a message that is still empty', () => {
  expect(getStatus('say |').isInMessage).toBe(true);
});

it('does not allow formatting before the message', () => {
  expect(getStatus('tell |@a hello').isInMessage).toBe(false);
});
