import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createPlayer, FRIENDS_SCENE } from '../scenes';

export const XP_DRILL = defineDrill({
  commandName: 'xp',
  title: msg`Level up`,
  itemId: 'experience_bottle',
  tasks: [
    {
      instruction: msg`Experience points fill the green bar. Give yourself 5 points.`,
      example: 'xp 2',
      starter: 'xp ',
      solution: 'xp 5',
      explanation: msg`Without a target, the command is for whoever runs it.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      instruction: msg`The best enchantments need level 30. Give all players 30 whole levels.`,
      example: 'xp 2L @a',
      solution: 'xp 30L @a',
      explanation: msg`An <code>L</code> right after the number means levels. The target goes last.`,
      runs: [{ scene: FRIENDS_SCENE }],
      mistakes: [
        { pattern: /^xp\s+30(\s|$)/, hint: msg`Those are points. Which letter turns them into levels?` },
      ],
    },
    {
      instruction: msg`The arena costs 5 levels. Use a minus to take them from every player who has enough. The filter <code>lm</code> is the lowest level that counts.`,
      example: 'xp 1L @a[lm=20]',
      solution: 'xp -5L @a[lm=5]',
      explanation: msg`A minus takes levels away. <code>lm=5</code> picks players at level 5 or higher.`,
      runs: [
        {
          scene: {
            player: { level: 12 },
            entities: [
              createPlayer('Mia', [3, 0, 1], { level: 4 }),
              createPlayer('Leo', [-3, 0, 2], { level: 5 }),
            ],
          },
        },
      ],
    },
  ],
});
