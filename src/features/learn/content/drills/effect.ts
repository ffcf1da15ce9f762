import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { FRIENDS_SCENE } from '../scenes';

export const EFFECT_DRILL = defineDrill({
  commandName: 'effect',
  title: msg`Get superpowers`,
  itemId: 'golden_apple',
  tasks: [
    {
      instruction: msg`See in the dark! Give yourself <code>night_vision</code> for 60 seconds.`,
      example: 'effect @s jump_boost 10',
      starter: 'effect @s ',
      solution: 'effect @s night_vision 60',
      explanation: msg`Say who gets it, which effect, and for how many seconds.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      instruction: msg`A second number adds strength: 0 is level 1, and 1 is level 2. Give all players <code>speed</code> at level 3 for 20 seconds.`,
      example: 'effect @a haste 10 1',
      starter: 'effect ',
      solution: 'effect @a speed 20 2',
      explanation: msg`Seconds come first. The strength after them is always one less than the level.`,
      runs: [{ scene: FRIENDS_SCENE }],
      mistakes: [{ pattern: /speed\s+20\s+3$/, hint: msg`That is level 4, because strength counts from 0.` }],
    },
    {
      instruction: msg`Give yourself <code>invisibility</code> at level 1 for 2 minutes. A <code>true</code> at the end hides the bubbles that would give you away.`,
      example: 'effect @s strength 30 1 true',
      solution: 'effect @s invisibility 120 0 true',
      explanation: msg`<code>true</code> hides the bubbles. It comes after the seconds and the strength, so you need both.`,
      runs: [{ scene: FRIENDS_SCENE }],
      comparesArguments: true,
      mistakes: [
        { pattern: /invisibility\s+\d+\s+1\b/, hint: msg`That is level 2, because strength counts from 0.` },
      ],
    },
  ],
});
