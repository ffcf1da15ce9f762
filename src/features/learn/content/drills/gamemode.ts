import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createPlayer, createRun, FRIENDS_SCENE } from '../scenes';

export const GAMEMODE_DRILL = defineDrill({
  commandName: 'gamemode',
  title: msg`Switch game modes`,
  itemId: 'golden_pickaxe',
  tasks: [
    {
      instruction: msg`Time to fly and build. Switch yourself to <code>creative</code> mode.`,
      example: 'gamemode survival',
      starter: 'gamemode ',
      solution: 'gamemode creative',
      explanation: msg`Without a target, the command is for whoever runs it.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      instruction: msg`In <code>adventure</code> mode, visitors can’t dig through your map. Switch all players to it.`,
      example: 'gamemode spectator @a',
      solution: 'gamemode adventure @a',
      explanation: msg`In this command, the target goes last.`,
      runs: [{ scene: FRIENDS_SCENE }],
      mistakes: [{ pattern: /^gamemode\s+@/, hint: msg`Swap them round: first the mode, then who gets it.` }],
    },
    {
      instruction: msg`Building time is over. Switch everyone who is in <code>creative</code> to <code>survival</code>, and leave the others as they are.`,
      example: 'gamemode adventure @a[m=spectator]',
      solution: 'gamemode survival @a[m=creative]',
      explanation: msg`The filter <code>m</code> picks players by the mode they are in now.`,
      runs: [
        createRun(
          createPlayer('Mia', [3, 0, 1], { gameMode: 'creative' }),
          createPlayer('Leo', [-3, 0, 2], { gameMode: 'adventure' }),
        ),
        { scene: { player: { gameMode: 'creative' } } },
      ],
    },
  ],
});
