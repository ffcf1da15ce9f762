import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { FRIENDS_SCENE } from '../scenes';

const STARS_SCENE = { ...FRIENDS_SCENE, scores: { stars: { Player: 2, Mia: 5, Leo: 1 } } };

export const SCOREBOARD_DRILL = defineDrill({
  commandName: 'scoreboard',
  title: msg`Count the stars`,
  itemId: 'gold_ingot',
  tasks: [
    {
      instruction: msg`An objective holds one number for each player. Add an objective called <code>stars</code>.`,
      example: 'scoreboard objectives add lives dummy',
      starter: 'scoreboard objectives add ',
      solution: 'scoreboard objectives add stars dummy',
      explanation: msg`<code>dummy</code> goes after the name. It means that only commands change the scores.`,
    },
    {
      instruction: msg`Everyone finished the level. <code>add</code> 3 to each player’s <code>stars</code>, on top of what they have.`,
      example: 'scoreboard players remove @a lives 1',
      starter: 'scoreboard objectives setdisplay sidebar stars\nscoreboard players ',
      solution: 'scoreboard objectives setdisplay sidebar stars\nscoreboard players add @a stars 3',
      explanation: msg`<code>add</code> builds on the old score. <code>set</code> would replace it.`,
      runs: [{ scene: STARS_SCENE }],
    },
    {
      instruction: msg`<code>operation</code> does maths with scores. Add up everyone’s <code>stars</code> in the made-up player <code>team</code>, which starts at 0.`,
      example: 'scoreboard players operation bank coins += @s coins',
      starter: 'scoreboard players set team stars 0\nscoreboard ',
      solution: 'scoreboard players set team stars 0\nscoreboard players operation team stars += @a stars',
      explanation: msg`<code>+=</code> adds the score on its right to the one on its left, once for each player.`,
      runs: [{ scene: STARS_SCENE }, { scene: { scores: { stars: { Player: 4, team: 9 } } } }],
      mistakes: [
        {
          pattern: /\+=\s+team\s/,
          hint: msg`The score on the left is the one that changes. Swap the two sides.`,
        },
      ],
    },
  ],
});
