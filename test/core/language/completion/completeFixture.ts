import { type CompletionContext, getCompletions } from '../../../../src/core/language';
import { readCaretFixture } from '../readCaretFixture';

export const CONTEXT: CompletionContext = {
  engineVersion: [1, 21, 0],
  functionNames: ['house/roof', 'main', 'my tower'],
  customIdentifiers: {
    blocks: ['demo:lamp'],
    items: ['demo:ruby'],
    entities: ['demo:robot'],
    entityEvents: ['demo:wake'],
    entityFamilies: ['machine'],
    structures: ['demo:hut'],
    lootTables: ['demo/prize'],
  },
  objectives: ['coins', 'high score'],
  tags: ['red'],
  scoreHolders: ['#total'],
  snippets: [{ id: 'floor', title: 'Boden', body: 'fill ~ ~ ~ ~5 ~ ~5 ${1:stone}' }],
};

export function getItems(fixture: string, context?: Partial<CompletionContext>) {
  return getCompletions(...readCaretFixture(fixture), { ...CONTEXT, ...context }).items;
}

export function getLabels(fixture: string, context?: Partial<CompletionContext>) {
  return getItems(fixture, context).map(({ label }) => label);
}

/** Returns the fixture after accepting the item with `label`. */
export function acceptItem(fixture: string, label: string, context?: Partial<CompletionContext>) {
  const [lineText, offset] = readCaretFixture(fixture);
  const { from, to, items } = getCompletions(lineText, offset, { ...CONTEXT, ...context });
  const { insertText, caretOffset = insertText.length } = items.find((item) => item.label === label)!;
  return `${lineText.slice(0, from)}${insertText.slice(0, caretOffset)}|${insertText.slice(caretOffset)}${lineText.slice(to)}`;
}
