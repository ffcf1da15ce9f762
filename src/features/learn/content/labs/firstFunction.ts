import { msg } from '@lingui/core/macro';
import type { Lab } from '../Lab';
import { LAB_SUMMARIES } from '../labSummaries';
import { AMOUNT_POSITION_MISTAKE } from '../mistakes';

const functionName = 'hello';

export const FIRST_FUNCTION_LAB: Lab = {
  ...LAB_SUMMARIES.firstFunction,
  entryFunction: functionName,
  outcome: msg`You made a starter kit for any new world.`,
  steps: [
    {
      title: msg`Say hello`,
      instruction: msg`A function is a list of commands, one on each line. Tap the tinted line, type any greeting after <code>say</code>, then tap Check.`,
      functionName,
      starter: 'say ',
      solution: 'say Hello, world!',
      explanation: msg`<code>say</code> sends the rest of its line to the chat.`,
      mistakes: [{ pattern: /^say\S*$/, hint: msg`Put a space after <code>say</code>, then your greeting.` }],
    },
    {
      title: msg`Pack a snack`,
      instruction: msg`<code>give</code> hands out items, and <code>@s</code> means you. Finish the line to give yourself one <code>bread</code>.`,
      example: 'give @s apple',
      functionName,
      starter: 'give @s ',
      solution: 'give @s bread',
      explanation: msg`<code>give</code> needs to know who gets the item, then which item.`,
      mistakes: [
        {
          pattern: /^give\s+\w/,
          hint: msg`Right after <code>give</code>, write <code>@s</code>. It means you.`,
        },
        { pattern: /@s\w/, hint: msg`Put a space after <code>@s</code>.` },
      ],
    },
    {
      title: msg`Ask for more`,
      instruction: msg`One torch won’t last the night. Add a number to get 16.`,
      example: 'give @s apple 3',
      functionName,
      starter: 'give @s torch',
      solution: 'give @s torch 16',
      explanation: msg`The amount goes after the item, with a space between them.`,
      mistakes: [AMOUNT_POSITION_MISTAKE],
    },
    {
      title: msg`Wake up a line`,
      instruction: msg`A line that starts with <code>#</code> is a comment: a note that the game skips. Turn the tinted line into a command, so that the sun comes out.`,
      functionName,
      starter: '# time set noon',
      solution: 'time set noon',
      explanation: msg`Without the <code>#</code>, the game runs the line.`,
    },
    {
      title: msg`Make an entrance`,
      instruction: msg`<code>title</code> puts big words on the screen. Show yourself a title with any words you like.`,
      example: 'title @s title Good morning',
      functionName,
      starter: 'title ',
      solution: 'title @s title Adventure time!',
      explanation: msg`The second <code>title</code> picks the big text in the middle. Your words follow it.`,
      mistakes: [
        {
          pattern: /^title\s+(?!\S+\s+title\b)/,
          hint: msg`Before your words, say who sees them and where: <code>@s title</code>.`,
        },
      ],
    },
    {
      title: msg`Finish your kit`,
      instruction: msg`Now on your own, with one line for each: give yourself an <code>iron_sword</code> and 5 of <code>cookie</code>.`,
      functionName,
      solution: 'give @s iron_sword\ngive @s cookie 5',
      explanation: msg`Each command needs a line of its own.`,
      mistakes: [
        {
          pattern: /sword.*cookie|cookie.*sword/,
          hint: msg`One <code>give</code> hands out one kind of item. Start a new line for the other.`,
        },
        AMOUNT_POSITION_MISTAKE,
      ],
    },
  ],
};
