import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createPlayer, createRun, FRIENDS_SCENE } from '../scenes';

export const TAG_DRILL = defineDrill({
  commandName: 'tag',
  title: msg`Label your players`,
  itemId: 'name_tag',
  tasks: [
    {
      instruction: msg`A tag is an invisible label that other commands can look for. Add the tag <code>hero</code> to yourself.`,
      example: 'tag @s add builder',
      starter: 'tag @s ',
      solution: 'tag @s add hero',
      explanation: msg`Say who, then <code>add</code>, then the tag. Capital letters count.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      instruction: msg`A new race is starting. <code>remove</code> the tag <code>winner</code> from all players.`,
      example: 'tag @a remove ready',
      starter: 'tag ',
      solution: 'tag @a remove winner',
      explanation: msg`A tag stays until you remove it, even when the player leaves the world.`,
      runs: [
        {
          scene: {
            player: { tags: ['winner', 'hero'] },
            entities: [createPlayer('Mia', [3, 0, 1], { tags: ['winner'] })],
          },
        },
      ],
    },
    {
      instruction: msg`Training is over! Every player with the tag <code>rookie</code> should lose it and get <code>knight</code> instead.`,
      example: 'tag @a[tag=red] add ready',
      solution: 'tag @a[tag=rookie] add knight\ntag @a remove rookie',
      explanation: msg`Add the new tag first. Once the old one is gone, you can’t find those players any more.`,
      runs: [
        createRun(createPlayer('Mia', [3, 0, 1], { tags: ['rookie'] }), createPlayer('Leo', [-3, 0, 2])),
        { scene: { player: { tags: ['rookie'] } } },
      ],
    },
  ],
});
