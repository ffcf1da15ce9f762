import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { FRIENDS_SCENE } from '../scenes';

const VISIT_COUNTER = 'scoreboard objectives add visits dummy\nscoreboard players add @s visits 1';

export const TELLRAW_DRILL = defineDrill({
  commandName: 'tellraw',
  title: msg`Build a message`,
  itemId: 'writable_book',
  tasks: [
    {
      instruction: msg`<code>tellraw</code> writes in the chat with no name in front, like a storyteller. Type any words between the empty quotes.`,
      example: 'tellraw @a {"rawtext":[{"text":"The end"}]}',
      starter: 'tellraw @a {"rawtext":[{"text":""}]}',
      solution: 'tellraw @a {"rawtext":[{"text":"A door creaks open."}]}',
      explanation: msg`<code>rawtext</code> is a list of parts. A <code>text</code> part shows the words in its quotes.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      instruction: msg`A <code>selector</code> part turns into a name. Keep the greeting as it is, and add a part after it that shows who <code>@s</code> is.`,
      example: 'tellraw @a {"rawtext":[{"selector":"@p"},{"text":" wins"}]}',
      starter: 'tellraw @a {"rawtext":[{"text":"Hi "}]}',
      solution: 'tellraw @a {"rawtext":[{"text":"Hi "},{"selector":"@s"}]}',
      explanation: msg`Each part has its own curly brackets, with a comma between the parts.`,
      textComparison: 'exact',
      runs: [{ scene: FRIENDS_SCENE }, { scene: { player: { name: 'Sam' } } }],
    },
    {
      instruction: msg`The first two lines count your <code>visits</code>. Use a <code>score</code> part to show yourself that number, and nothing else.`,
      example: 'tellraw @s {"rawtext":[{"score":{"name":"Mia","objective":"coins"}}]}',
      starter: `${VISIT_COUNTER}\ntellraw `,
      solution: `${VISIT_COUNTER}\ntellraw @s {"rawtext":[{"score":{"name":"@s","objective":"visits"}}]}`,
      explanation: msg`<code>name</code> says whose score to show, and <code>objective</code> says which one.`,
      textComparison: 'exact',
      runs: [{ scene: FRIENDS_SCENE }, { scene: { scores: { visits: { Player: 4 } } } }],
    },
  ],
});
