import { msg } from '@lingui/core/macro';
import type { CheckRun } from '../../../../core/labs';
import type { Lab, Mistake } from '../Lab';
import { LAB_SUMMARIES } from '../labSummaries';
import { createPlayer } from '../scenes';

const START_FUNCTION = 'show/start';
const CLOCK_FUNCTION = 'show/clock';
const SCENE = { entities: [createPlayer('Mia', [4, 0, -2])] };

const SWAPPED_NAMES_MISTAKE: Mistake = {
  pattern: /timer\s+ticks/,
  hint: msg`Swap them round: first the player <code>ticks</code>, then the objective <code>timer</code>.`,
};

export const TIMERS_LAB: Lab = {
  ...LAB_SUMMARIES.timers,
  entryFunction: START_FUNCTION,
  outcome: msg`You made a firework show that runs by itself. <code>show/stop</code> ends it.`,
  steps: [
    {
      title: msg`A made-up player`,
      instruction: msg`A score can belong to a made-up player, like <code>robot</code> in the example. Ours is called <code>ticks</code>. On the last line, set its <code>timer</code> score to 0.`,
      example: 'scoreboard players set robot lives 3',
      functionName: START_FUNCTION,
      starter:
        'scoreboard objectives add timer dummy\nscoreboard objectives setdisplay sidebar timer\nscoreboard players set ',
      solution:
        'scoreboard objectives add timer dummy\nscoreboard objectives setdisplay sidebar timer\nscoreboard players set ticks timer 0',
      explanation: msg`The name goes where the selector would. It holds one number for the whole world.`,
      mistakes: [SWAPPED_NAMES_MISTAKE],
    },
    {
      title: msg`Start the clock`,
      instruction: msg`The game ticks 20 times a second. This function is listed in <code>tick.json</code>, so it runs on every tick. Add 1 to the <code>timer</code> score of <code>ticks</code>.`,
      functionName: CLOCK_FUNCTION,
      runsEveryTick: true,
      starter: 'scoreboard players ',
      solution: 'scoreboard players add ticks timer 1',
      explanation: msg`With <code>add</code>, the score reaches 20 after one second.`,
      runs: [createTimedRun(40)],
      mistakes: [SWAPPED_NAMES_MISTAKE],
    },
    {
      title: msg`Wait for it`,
      instruction: msg`<code>if score</code> runs a command only when a score matches a number. Change this line so that the message comes after 3 seconds.`,
      functionName: CLOCK_FUNCTION,
      starter: 'execute if score ticks timer matches 1 run title @a actionbar 3, 2, 1...',
      solution: 'execute if score ticks timer matches 60 run title @a actionbar 3, 2, 1...',
      explanation: msg`Seconds times 20 gives ticks.`,
      runs: [createTimedRun(70)],
      mistakes: [
        {
          pattern: /matches\s+3\s/,
          hint: msg`That is 3 ticks, just a blink. How many ticks make 3 seconds?`,
        },
      ],
    },
    {
      title: msg`Launch!`,
      instruction: msg`No player runs a tick function, so it needs <code>at</code> to find them. At tick 100, summon a <code>fireworks_rocket</code> 3 blocks above every player.`,
      example: 'execute if score ticks timer matches 5 at @a run summon bee ~ ~1 ~',
      functionName: CLOCK_FUNCTION,
      starter: 'execute ',
      solution: 'execute if score ticks timer matches 100 at @a run summon fireworks_rocket ~ ~3 ~',
      explanation: msg`Without <code>at @a</code>, a tick function runs at the centre of the world.`,
      runs: [100, 99, 105].map(createTimedRun),
      mistakes: [
        {
          pattern: /^execute\s(?!.*\b(at|as)\s+@a).*\brun\s/,
          hint: msg`The rockets don’t know where the players are. Add <code>at @a</code> before <code>run</code>.`,
        },
        SWAPPED_NAMES_MISTAKE,
      ],
    },
    {
      title: msg`Again and again`,
      instruction: msg`Make the show repeat. When <code>ticks</code> reaches 100, set it back to 0.`,
      functionName: CLOCK_FUNCTION,
      solution: 'execute if score ticks timer matches 100.. run scoreboard players set ticks timer 0',
      explanation: msg`Use <code>if score</code> again. From 0, the clock passes 60 and 100 once more.`,
      runs: [createTimedRun(210)],
      mistakes: [
        SWAPPED_NAMES_MISTAKE,
        {
          pattern: /^scoreboard/,
          hint: msg`That runs on every tick, so the clock never gets going. Add a condition.`,
        },
      ],
    },
    {
      title: msg`Add an off switch`,
      instruction: msg`Without its objective, the clock has nothing to count. In this new function, <code>remove</code> the <code>timer</code> objective.`,
      example: 'scoreboard objectives remove lives',
      functionName: 'show/stop',
      solution: 'scoreboard objectives remove timer',
      explanation: msg`Removing an objective removes all of its scores too.`,
      runs: [{ scene: { scores: { timer: { ticks: 40 } } } }],
    },
  ],
};

function createTimedRun(tickCount: number): CheckRun {
  return { entryFunction: START_FUNCTION, scene: SCENE, tickCount };
}
