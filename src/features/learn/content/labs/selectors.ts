import { msg } from '@lingui/core/macro';
import type { Lab } from '../Lab';
import { LAB_SUMMARIES } from '../labSummaries';
import { BARE_ENTITY_TYPE_MISTAKE } from '../mistakes';
import { createMob, createPlayer, createRun, FRIENDS_SCENE } from '../scenes';

const functionName = 'party';

export const SELECTORS_LAB: Lab = {
  ...LAB_SUMMARIES.selectors,
  entryFunction: functionName,
  outcome: msg`You made an instant party. Try it near some animals.`,
  steps: [
    {
      title: msg`Cake for everyone`,
      instruction: msg`A selector picks who a command is for. <code>@s</code> is you, and <code>@a</code> is all players. Change this line so that everyone gets cake.`,
      functionName,
      starter: 'give @s cake',
      solution: 'give @a cake',
      explanation: msg`<code>@a</code> picks every player, however many there are.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      title: msg`Flying chickens`,
      instruction: msg`<code>@e</code> is every entity: players, animals and monsters. A filter in square brackets narrows it down. Make only each <code>chicken</code> float.`,
      example: 'effect @e[type=cow] speed 3',
      functionName,
      starter: 'effect @e levitation 3',
      solution: 'effect @e[type=chicken] levitation 3',
      explanation: msg`<code>type=</code> keeps just one kind of entity.`,
      runs: [
        createRun(
          createMob('chicken', [3, 0, 0]),
          createMob('chicken', [-2, 0, 3]),
          createMob('pig', [2, 0, 3]),
        ),
      ],
      mistakes: [BARE_ENTITY_TYPE_MISTAKE],
    },
    {
      title: msg`Only the guests nearby`,
      instruction: msg`The filter <code>r</code> is a distance. Give the fireworks only to players within 5 blocks.`,
      example: 'give @a[r=20] apple',
      functionName,
      starter: 'give @a firework_rocket 8',
      solution: 'give @a[r=5] firework_rocket 8',
      explanation: msg`<code>r</code> stands for radius: the farthest that a target may be.`,
      runs: [createRun(createPlayer('Mia', [4, 0, -2]), createPlayer('Leo', [-4, 0, 4]))],
    },
    {
      title: msg`No zombies allowed`,
      instruction: msg`A comma joins two filters. Use <code>kill</code> on each <code>zombie</code> within 8 blocks, and on nobody else.`,
      example: 'kill @e[type=spider,r=3]',
      functionName,
      starter: 'kill ',
      solution: 'kill @e[type=zombie,r=8]',
      explanation: msg`A target has to match every filter in the brackets.`,
      runs: [
        createRun(
          createMob('zombie', [7, 0, -2]),
          createMob('zombie', [-8, 0, 3]),
          createMob('pig', [2, 0, 3]),
        ),
      ],
      mistakes: [
        {
          pattern: /\]\s*,?\s*\[/,
          hint: msg`Both filters go in one pair of brackets, with a comma between them.`,
        },
        BARE_ENTITY_TYPE_MISTAKE,
        {
          pattern: /\[\s*type\s*=\s*zombie\s*\]/,
          hint: msg`That also reaches zombies far away. Add a distance.`,
        },
      ],
    },
    {
      title: msg`Everyone but us`,
      instruction: msg`<code>!</code> means “not”. Use <code>effect</code> to put <code>jump_boost</code> on every entity that is not a <code>player</code>. The number is seconds: make it 30.`,
      example: 'effect @e[type=!cow] speed 5',
      functionName,
      solution: 'effect @e[type=!player] jump_boost 30',
      explanation: msg`A <code>!</code> right after the <code>=</code> turns the filter around.`,
      runs: [{ scene: FRIENDS_SCENE }, createRun(createMob('cow', [3, 0, 0]))],
      mistakes: [
        {
          pattern: /^give\b/,
          hint: msg`<code>give</code> is for items. Use <code>effect</code>, as in the example.`,
        },
        { pattern: /!=/, hint: msg`Swap them round: first the <code>=</code>, then the <code>!</code>.` },
      ],
    },
    {
      title: msg`The guest of honour`,
      instruction: msg`The filter <code>c</code> is a count, nearest first. <code>tp</code> teleports one target to another. Bring only the nearest <code>sheep</code> to you.`,
      example: 'tp @e[type=cow,c=3] @s',
      functionName,
      solution: 'tp @e[type=sheep,c=1] @s',
      explanation: msg`<code>c=1</code> keeps only the closest match.`,
      runs: [
        createRun(
          createMob('sheep', [4, 0, -1]),
          createMob('sheep', [-5, 0, 3]),
          createMob('pig', [1, 0, 2]),
        ),
      ],
      mistakes: [
        {
          pattern: /^(tp|teleport)\s+@s\s+@e/,
          hint: msg`That sends you to the sheep. The one who travels comes first.`,
        },
        BARE_ENTITY_TYPE_MISTAKE,
        { pattern: /\[\s*type\s*=\s*sheep\s*\]/, hint: msg`That brings every sheep. Add a count.` },
      ],
    },
  ],
};
