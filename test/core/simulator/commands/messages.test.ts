import { formatChatMessage } from '../../../../src/core/simulator';
import { getChatTexts, simulateCode } from '../simulateCode';

const scene = { entities: [{ type: 'player', name: 'Robin' }], scores: { points: { Player: 1, Robin: 2 } } };

describe('chat', () => {
  it('names the sender of say', () => {
    expect(simulateCode('say hello').chat.map(formatChatMessage)).toEqual(['[Player] hello']);
  });

  it('replaces selectors with names', () => {
    expect(getChatTexts(['summon armor_stand', 'say Hi @e !'])).toEqual(['Hi Player, Armor Stand !']);
  });

  it('runs a message with an unbalanced brace', () => {
    expect(getChatTexts('say {hello')).toEqual(['{hello']);
  });

  it('sends tell to its target only', () => {
    expect(simulateCode('tell Robin psst', { scene }).chat[0]?.recipientNames).toEqual(['Robin']);
  });

  it('resolves a selector in rawtext', () => {
    expect(getChatTexts('tellraw @a {"rawtext":[{"text":"Hi "},{"selector":"@s"}]}')).toEqual(['Hi Player']);
  });

  it('shows each reader their own score', () => {
    expect(
      getChatTexts('tellraw @a {"rawtext":[{"score":{"name":"*","objective":"points"}}]}', { scene }),
    ).toEqual(['1', '2']);
  });
});

describe('title', () => {
  it('shows an earlier subtitle with the title', () => {
    expect(simulateCode(['title @a subtitle Ready', 'title @a title Go']).screenText).toEqual({
      title: 'Go',
      subtitle: 'Ready',
    });
  });

  it('hides a subtitle that has no title', () => {
    expect(simulateCode('title @a subtitle Ready').screenText).toEqual({});
  });

  it('hides the title of another player', () => {
    expect(simulateCode('title Robin title Go', { scene }).screenText).toEqual({});
  });

  it('expires after the given times', () => {
    expect(simulateCode(['title @a times 1 2 1', 'title @a title Go'], { tickCount: 4 }).screenText).toEqual(
      {},
    );
  });

  it('is removed by clear', () => {
    expect(simulateCode(['title @a title Go', 'title @a clear']).screenText).toEqual({});
  });

  it('shows rawtext in the action bar', () => {
    expect(simulateCode('titleraw @s actionbar {"rawtext":[{"text":"Run"}]}').screenText).toEqual({
      actionbar: 'Run',
    });
  });
});
