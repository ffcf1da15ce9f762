import { msg } from '@lingui/core/macro';
import type { CheckRun } from '../../../../core/labs';
import type { Lab, Mistake } from '../Lab';
import { LAB_SUMMARIES } from '../labSummaries';
import { ADDED_SCORE_MISTAKE } from '../mistakes';
import { FRIENDS_SCENE } from '../scenes';

const SHOP_RUNS = [35, 20, 19].map(createCoinRun);

const EXACT_SCORE_MISTAKE: Mistake = {
  pattern: /coins\s*=\s*20\s*\}/,
  hint: msg`That means exactly 20. Two dots after the number mean “or more”.`,
};

export const SCOREBOARDS_LAB: Lab = {
  ...LAB_SUMMARIES.scoreboards,
  entryFunction: 'shop/open',
  outcome: msg`You made a shop. Once it is open, run <code>shop/earn</code> for coins and <code>shop/buy</code> to spend them.`,
  steps: [
    {
      title: msg`Invent money`,
      instruction: msg`An objective keeps a number for each player. Add one called <code>coins</code>. End with <code>dummy</code>, the kind that only commands change.`,
      example: 'scoreboard objectives add lives dummy',
      functionName: 'shop/open',
      starter: 'scoreboard objectives add ',
      solution: 'scoreboard objectives add coins dummy',
      explanation: msg`<code>dummy</code> after the name means that only commands change the score.`,
    },
    {
      title: msg`Pocket money`,
      instruction: msg`Set the <code>coins</code> score of every player to 10.`,
      example: 'scoreboard players set @s lives 3',
      functionName: 'shop/open',
      starter: 'scoreboard players set ',
      solution: 'scoreboard players set @a coins 10',
      explanation: msg`<code>set</code> takes who, then the objective, then the number.`,
      runs: [{ scene: FRIENDS_SCENE }, createCoinRun(5)],
      mistakes: [ADDED_SCORE_MISTAKE],
    },
    {
      title: msg`Show the scores`,
      instruction: msg`Scores are hidden until you display them. Show <code>coins</code> in the <code>sidebar</code>.`,
      example: 'scoreboard objectives setdisplay list lives',
      functionName: 'shop/open',
      starter: 'scoreboard objectives ',
      solution: 'scoreboard objectives setdisplay sidebar coins',
      explanation: msg`<code>setdisplay</code> takes where to show it, then the objective.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      title: msg`Payday`,
      instruction: msg`Here is a second function, for earning. Use <code>add</code> to give yourself 5 more <code>coins</code>.`,
      functionName: 'shop/earn',
      starter: 'scoreboard players ',
      solution: 'scoreboard players add @s coins 5',
      explanation: msg`<code>add</code> is written like <code>set</code>, but it counts on from the old score.`,
      runs: [10, 25].map(createCoinRun),
      mistakes: [{ pattern: /\d\s+coins/, hint: msg`The objective comes first, then the number.` }],
    },
    {
      title: msg`Sell a diamond`,
      instruction: msg`The <code>scores</code> filter tests a score, and <code>3..</code> means 3 or more. Give yourself a <code>diamond</code> if you have at least 20 <code>coins</code>.`,
      example: 'give @s[scores={lives=3..}] apple',
      functionName: 'shop/buy',
      solution: 'give @s[scores={coins=20..}] diamond',
      explanation: msg`With too few coins the selector picks nobody, so nothing happens.`,
      runs: SHOP_RUNS,
      mistakes: [EXACT_SCORE_MISTAKE],
    },
    {
      title: msg`Time to pay`,
      instruction: msg`<code>remove</code> is the opposite of <code>add</code>. Take 20 <code>coins</code> from yourself, but only if you have that many.`,
      example: 'scoreboard players remove @s lives 1',
      functionName: 'shop/buy',
      solution: 'scoreboard players remove @s[scores={coins=20..}] coins 20',
      explanation: msg`The same <code>scores</code> filter keeps your coins from going below zero.`,
      runs: SHOP_RUNS,
      mistakes: [
        {
          pattern: /@s\s+coins/,
          hint: msg`That takes coins even when you have too few. Use the same filter as for the diamond.`,
        },
        EXACT_SCORE_MISTAKE,
      ],
    },
  ],
};

function createCoinRun(coinCount: number): CheckRun {
  return { scene: { ...FRIENDS_SCENE, scores: { coins: { Player: coinCount, Mia: 30, Leo: 10 } } } };
}
