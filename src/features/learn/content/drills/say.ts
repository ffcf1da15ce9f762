import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createMob, createRun } from '../scenes';

export const SAY_DRILL = defineDrill({
  commandName: 'say',
  title: msg`Talk in the chat`,
  itemId: 'goat_horn',
  tasks: [
    {
      instruction: msg`Tell everyone what you want to build today. Any words will do.`,
      example: 'say Good morning!',
      starter: 'say ',
      solution: 'say A castle!',
      explanation: msg`<code>say</code> sends the rest of its line to the chat.`,
    },
    {
      instruction: msg`A <code>§</code> code colours the words after it: <code>§c</code> is red, and <code>§a</code> is green. Say something that is all green.`,
      example: 'say §cStop!',
      starter: 'say ',
      solution: 'say §aGo!',
      explanation: msg`The code goes right before your first word. Players see the colour, but not the code.`,
      textComparison: 'style',
    },
    {
      instruction: msg`In a message, a selector turns into names. Say the name of every <code>wolf</code>, and nothing else.`,
      example: 'say @e[type=cat]',
      solution: 'say @e[type=wolf]',
      explanation: msg`A selector finds the names each time it runs, so new wolves get called too.`,
      textComparison: 'exact',
      runs: [
        createRun(
          createMob('wolf', [2, 0, 0], { name: 'Rex' }),
          createMob('wolf', [-3, 0, 2], { name: 'Nova' }),
          createMob('pig', [1, 0, 4]),
        ),
        createRun(createMob('wolf', [2, 0, 0], { name: 'Pip' })),
      ],
    },
  ],
});
