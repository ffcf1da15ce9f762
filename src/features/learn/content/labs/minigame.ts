import { msg } from '@lingui/core/macro';
import type { CheckRun } from '../../../../core/labs';
import type { StartingScene } from '../../../../core/simulator';
import type { Lab } from '../Lab';
import { LAB_SUMMARIES } from '../labSummaries';
import { ADDED_SCORE_MISTAKE } from '../mistakes';
import { createBlocks, createPlayer, createRun, FRIENDS_SCENE } from '../scenes';

const START_FUNCTION = 'hill/start';
const LOOP_FUNCTION = 'hill/loop';
const WIN_FUNCTION = 'hill/win';

const HILL = [
  'fill ~2 ~ ~-3 ~8 ~ ~3 mossy_stone_bricks',
  'fill ~3 ~1 ~-2 ~7 ~1 ~2 stone_bricks',
  'fill ~4 ~2 ~-1 ~6 ~2 ~1 quartz_block',
].join('\n');

/** Mia is on the hill. Leo stands on gold too, but too far away to have joined. */
const MATCH_SCENE: StartingScene = {
  entities: [createPlayer('Mia', [5, 4, 0]), createPlayer('Leo', [-2, 1, 10])],
  blocks: [createBlocks('gold_block', [-2, 0, 10])],
};

const WIN_RUN: CheckRun = {
  scene: { player: { tags: ['playing'] }, entities: [createPlayer('Mia', [3, 0, 1], { tags: ['playing'] })] },
};

/** The loop calls the win function with `as` and no `at`, so another player can be nearer than the winner. */
const DISTANT_WINNER_RUN: CheckRun = { ...WIN_RUN, entryOffset: { x: 3, y: 0, z: 1 } };

const HIGH_SCORE_RUN: CheckRun = { scene: { ...WIN_RUN.scene, scores: { points: { Mia: 250 } } } };

export const MINIGAME_LAB: Lab = {
  ...LAB_SUMMARIES.minigame,
  entryFunction: START_FUNCTION,
  outcome: msg`You made a whole minigame. Hold the gold block for 10 seconds to win.`,
  steps: [
    {
      title: msg`Raise the hill`,
      instruction: msg`In this game, players fight to stand on a gold block. Call <code>hill/build</code>. On a new line, put a <code>gold_block</code> on top: 5 east of you and 3 up.`,
      functionName: START_FUNCTION,
      providedFunctions: { 'hill/build': HILL },
      starter: 'function ',
      solution: 'function hill/build\nsetblock ~5 ~3 ~ gold_block',
      explanation: msg`One line calls the function, and a <code>setblock</code> line adds the gold.`,
    },
    {
      title: msg`Set up the scores`,
      instruction: msg`Add an objective called <code>points</code>, show it in the <code>sidebar</code>, and set it to 0 for every player.`,
      functionName: START_FUNCTION,
      starter: 'scoreboard ',
      solution:
        'scoreboard objectives add points dummy\nscoreboard objectives setdisplay sidebar points\nscoreboard players set @a points 0',
      explanation: msg`It takes three lines: <code>objectives add</code>, <code>objectives setdisplay</code> and <code>players set</code>.`,
      runs: [{ scene: FRIENDS_SCENE }, HIGH_SCORE_RUN],
      mistakes: [ADDED_SCORE_MISTAKE],
    },
    {
      title: msg`Choose the players`,
      instruction: msg`Tag every player within 10 blocks as <code>playing</code>. Give each of them 16 of <code>wind_charge</code>, to push the others off.`,
      functionName: START_FUNCTION,
      solution: 'tag @a[r=10] add playing\ngive @a[tag=playing] wind_charge 16',
      explanation: msg`<code>r</code> finds who is near now, and the tag remembers them when they move.`,
      runs: [createRun(createPlayer('Mia', [9, 0, 3]), createPlayer('Leo', [-2, 0, 10]))],
    },
    {
      title: msg`Score on the gold`,
      instruction: msg`This function runs on every tick. Add 1 to the <code>points</code> of each <code>playing</code> player who stands on a <code>gold_block</code>.`,
      example: 'execute as @a at @s if block ~ ~-1 ~ ice run say Brr!',
      functionName: LOOP_FUNCTION,
      runsEveryTick: true,
      solution:
        'execute as @a[tag=playing] at @s if block ~ ~-1 ~ gold_block run scoreboard players add @s points 1',
      explanation: msg`<code>as</code> picks each player, <code>at @s</code> goes to them, and <code>if block</code> looks under their feet.`,
      runs: [createMatchRun(20)],
    },
    {
      title: msg`Crown the winner`,
      instruction: msg`The winner will run this function. Give them a <code>golden_helmet</code>, and show every player a <code>title</code> with any words.`,
      functionName: WIN_FUNCTION,
      solution: 'give @s golden_helmet\ntitle @a title We have a winner!',
      explanation: msg`Here <code>@s</code> is the winner, and <code>@a</code> is everyone.`,
      runs: [WIN_RUN, DISTANT_WINNER_RUN],
    },
    {
      title: msg`End the round`,
      instruction: msg`After a win, nobody should score any more. Take the <code>playing</code> tag off every player.`,
      functionName: WIN_FUNCTION,
      solution: 'tag @a remove playing',
      explanation: msg`Only tagged players score, so <code>remove</code> stops the game.`,
      runs: [WIN_RUN],
    },
    {
      title: msg`Spot the winner`,
      instruction: msg`Last piece! Call <code>hill/win</code> as each <code>playing</code> player who has 200 <code>points</code> or more.`,
      example: 'execute as @a[scores={lives=3..}] run say Safe!',
      functionName: LOOP_FUNCTION,
      solution: 'execute as @a[tag=playing,scores={points=200..}] run function hill/win',
      explanation: msg`The winner keeps their points, so the <code>tag</code> filter is what makes them win only once.`,
      runs: [createMatchRun(205), createMatchRun(199), HIGH_SCORE_RUN],
      mistakes: [
        {
          pattern: /@a\[scores=\{points=200(\.\.)?\}\]/,
          hint: msg`The winner now wins again on every tick. Who is still playing?`,
        },
        {
          pattern: /points\s*=\s*200\s*\}/,
          hint: msg`That means exactly 200. Two dots after the number mean “or more”.`,
        },
      ],
    },
  ],
};

function createMatchRun(tickCount: number): CheckRun {
  return { entryFunction: START_FUNCTION, scene: MATCH_SCENE, tickCount };
}
