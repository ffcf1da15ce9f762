import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createBlocks, FRIENDS_SCENE } from '../scenes';

export const PLAYSOUND_DRILL = defineDrill({
  commandName: 'playsound',
  title: msg`Make some noise`,
  itemId: 'noteblock',
  tasks: [
    {
      instruction: msg`Play the sound <code>random.levelup</code> for yourself. You will hear it when you run this in the game.`,
      example: 'playsound random.orb @s',
      starter: 'playsound ',
      solution: 'playsound random.levelup @s',
      explanation: msg`The sound comes first, then who hears it.`,
      runs: [{ scene: FRIENDS_SCENE }],
      comparesArguments: true,
    },
    {
      instruction: msg`A sound can lead the way. Play <code>note.bell</code> for all players, coming from the chest at <code>~5 ~ ~</code>.`,
      example: 'playsound note.pling @a ~ ~3 ~',
      solution: 'playsound note.bell @a ~5 ~ ~',
      explanation: msg`The position goes after the target. The closer players are to it, the louder it sounds.`,
      runs: [{ scene: { ...FRIENDS_SCENE, blocks: [createBlocks('chest', [5, 0, 0])] } }],
      comparesArguments: true,
    },
    {
      instruction: msg`After the position come volume and pitch, where 1 is normal. Sound like a giant cat: play <code>mob.cat.meow</code> for everyone, where you stand, at normal volume and half the pitch.`,
      example: 'playsound mob.cow.say @a ~ ~ ~ 1 1.5',
      solution: 'playsound mob.cat.meow @a ~ ~ ~ 1 0.5',
      explanation: msg`To reach the pitch, you have to write the position and the volume too. Half of 1 is <code>0.5</code>.`,
      runs: [{ scene: FRIENDS_SCENE }],
      comparesArguments: true,
      mistakes: [
        {
          pattern: /~\s+0?\.5(\s+1)?$/,
          hint: msg`That makes it quieter, not deeper. The volume comes before the pitch.`,
        },
      ],
    },
  ],
});
