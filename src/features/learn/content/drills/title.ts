import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { FRIENDS_SCENE } from '../scenes';

export const TITLE_DRILL = defineDrill({
  commandName: 'title',
  title: msg`Write on the screen`,
  itemId: 'oak_sign',
  tasks: [
    {
      instruction: msg`This tip covers the middle of the screen. Move it to the <code>actionbar</code>, the small line near the bottom.`,
      example: 'title @s actionbar Keep going!',
      starter: 'title @s title Look up!',
      solution: 'title @s actionbar Look up!',
      explanation: msg`The word after the target picks the spot: <code>title</code>, <code>subtitle</code> or <code>actionbar</code>.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      instruction: msg`Welcome all players to your map. Show them a <code>title</code> with a <code>subtitle</code> under it, in any words.`,
      starter: 'title @a ',
      solution: 'title @a subtitle Mind the gap\ntitle @a title Sky Island',
      explanation: msg`Each needs its own line. A subtitle only appears together with a title.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      instruction: msg`Show everyone a title that fades in for 1 second, stays for 5 and fades out for 2. Set its <code>times</code> first. One second is 20 ticks.`,
      example: 'title @s times 10 70 20',
      solution: 'title @a times 20 100 40\ntitle @a title Victory!',
      explanation: msg`<code>times</code> takes ticks to fade in, stay and fade out. A second line shows the title.`,
      runs: [{ scene: FRIENDS_SCENE }],
      comparesArguments: true,
      comparesOrder: true,
      mistakes: [{ pattern: /times\s+1\s+5\s+2$/, hint: msg`Seconds times 20 gives ticks.` }],
    },
  ],
});
