import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createPlayer, createRun, FRIENDS_SCENE } from '../scenes';

export const TELL_DRILL = defineDrill({
  commandName: 'tell',
  title: msg`Whisper a secret`,
  itemId: 'feather',
  tasks: [
    {
      instruction: msg`<code>tell</code> sends a private message. Whisper a reminder to yourself, in any words.`,
      example: 'tell Mia Follow me!',
      starter: 'tell @s ',
      solution: 'tell @s Feed the pig!',
      explanation: msg`First say who gets the message. Nobody else can read it.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      instruction: msg`Whisper a password to every player with the tag <code>spy</code>.`,
      example: 'tell @a[tag=guard] Wake up!',
      starter: 'tell ',
      solution: 'tell @a[tag=spy] Purple potato',
      explanation: msg`<code>tag=</code> keeps only the players who have that tag.`,
      runs: [
        {
          scene: {
            player: { tags: ['spy'] },
            entities: [createPlayer('Mia', [3, 0, 1]), createPlayer('Leo', [-3, 0, 2], { tags: ['spy'] })],
          },
        },
        createRun(createPlayer('Mia', [3, 0, 1], { tags: ['spy'] })),
      ],
    },
    {
      instruction: msg`<code>@p</code> picks the nearest player, but that is you! The filter <code>rm</code> skips anyone closer than a distance. Whisper to your nearest neighbour.`,
      example: 'tell @a[rm=50] Come back!',
      solution: 'tell @p[rm=1] Psst!',
      explanation: msg`You are 0 blocks from yourself, so <code>rm=1</code> leaves you out.`,
      runs: [
        { scene: FRIENDS_SCENE },
        createRun(createPlayer('Mia', [3, 0, 1]), createPlayer('Leo', [-2, 0, 1])),
      ],
    },
  ],
});
