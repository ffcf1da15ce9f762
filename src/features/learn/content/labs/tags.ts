import { msg } from '@lingui/core/macro';
import type { Lab } from '../Lab';
import { LAB_SUMMARIES } from '../labSummaries';
import { createPlayer, createRun, FRIENDS_SCENE } from '../scenes';

const CHASER = createPlayer('Mia', [3, 0, 0], { tags: ['chaser'] });
const CHASE_RUN = createRun(CHASER, createPlayer('Leo', [4, 0, -1]));

export const TAGS_LAB: Lab = {
  ...LAB_SUMMARIES.tags,
  entryFunction: 'chase/start',
  outcome: msg`You made a game of freeze tag to play with friends. <code>chase/stop</code> ends the round.`,
  steps: [
    {
      title: msg`Pick the chaser`,
      instruction: msg`A tag is an invisible sticker with any name you like. Add the tag <code>chaser</code> to yourself.`,
      example: 'tag @a add guest',
      functionName: 'chase/start',
      starter: 'tag @s ',
      solution: 'tag @s add chaser',
      explanation: msg`After <code>add</code>, the tag stays on until a command removes it.`,
      runs: [{ scene: FRIENDS_SCENE }],
    },
    {
      title: msg`A burst of speed`,
      instruction: msg`The <code>tag</code> filter finds the sticker again. Give the speed only to players tagged <code>chaser</code>: here, you and Mia.`,
      example: 'give @a[tag=guest] cake',
      functionName: 'chase/start',
      starter: 'effect @a speed 30',
      solution: 'effect @a[tag=chaser] speed 30',
      explanation: msg`<code>tag=</code> picks everyone with that tag, so it works for two chasers too.`,
      runs: [CHASE_RUN],
    },
    {
      title: msg`Help the runners`,
      instruction: msg`Give 16 of <code>snowball</code> to every player who is not a <code>chaser</code>.`,
      example: 'give @a[tag=!guest] bread 2',
      functionName: 'chase/start',
      starter: 'give ',
      solution: 'give @a[tag=!chaser] snowball 16',
      explanation: msg`A <code>!</code> right after the <code>=</code> turns the filter around.`,
      runs: [CHASE_RUN],
    },
    {
      title: msg`Got you!`,
      instruction: msg`The game runs this function all the time. Add the tag <code>caught</code> to players within 2 blocks of a chaser, but not to chasers.`,
      functionName: 'chase/catch',
      runsEveryTick: true,
      starter: 'execute at @a[tag=chaser] run ',
      solution: 'execute at @a[tag=chaser] run tag @a[tag=!chaser,r=2] add caught',
      explanation: msg`The selector needs two filters: one for the distance, and one to leave out chasers.`,
      runs: [CHASE_RUN],
    },
    {
      title: msg`Freeze!`,
      instruction: msg`A second number makes an effect stronger. Give <code>caught</code> players <code>slowness</code> for 5 seconds at strength 9.`,
      example: 'effect @a speed 30 2',
      functionName: 'chase/catch',
      solution: 'effect @a[tag=caught] slowness 5 9',
      explanation: msg`The tag remembers who the line above found.`,
      runs: [CHASE_RUN],
      mistakes: [
        { pattern: /slowness\s+\d+$/, hint: msg`After the seconds, add a second number for the strength.` },
      ],
    },
    {
      title: msg`Let them thaw`,
      instruction: msg`While they keep the tag, they freeze again and again. Use <code>remove</code> to take <code>caught</code> off every player.`,
      example: 'tag @s remove guest',
      functionName: 'chase/catch',
      solution: 'tag @a remove caught',
      explanation: msg`<code>remove</code> goes where <code>add</code> went.`,
      runs: [CHASE_RUN],
    },
    {
      title: msg`End the round`,
      instruction: msg`Make sure that no player is a <code>chaser</code> any more, and <code>say</code> that the game is over.`,
      functionName: 'chase/stop',
      solution: 'tag @a remove chaser\nsay Game over!',
      explanation: msg`Removing a tag from <code>@a</code> is safe, even for players who don’t have it.`,
      runs: [CHASE_RUN],
    },
  ],
};
