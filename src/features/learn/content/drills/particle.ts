import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createMob, createRun } from '../scenes';

const MISSING_PREFIX_MISTAKE = {
  pattern: /particle\s+(heart_particle|villager_happy)/,
  hint: msg`The name of a particle needs <code>minecraft:</code> in front.`,
};

export const PARTICLE_DRILL = defineDrill({
  commandName: 'particle',
  title: msg`Add some sparkle`,
  itemId: 'firework_rocket',
  tasks: [
    {
      instruction: msg`Particles are tiny pictures that float and fade in the game. Make this heart appear 2 blocks above your feet.`,
      example: 'particle minecraft:villager_happy ~ ~5 ~',
      starter: 'particle minecraft:heart_particle ',
      solution: 'particle minecraft:heart_particle ~ ~2 ~',
      explanation: msg`The middle number is the height. 2 blocks up is just over your head.`,
      comparesArguments: true,
      mistakes: [MISSING_PREFIX_MISTAKE],
    },
    {
      instruction: msg`Cast a spell! Show <code>minecraft:villager_happy</code> 3 blocks in front of you, whichever way you face.`,
      example: 'particle minecraft:heart_particle ^ ^ ^1',
      starter: 'particle ',
      solution: 'particle minecraft:villager_happy ^ ^ ^3',
      explanation: msg`With <code>^</code>, the numbers mean left, up and forward.`,
      comparesArguments: true,
      mistakes: [MISSING_PREFIX_MISTAKE],
    },
    {
      instruction: msg`<code>particle</code> takes no target, but <code>execute at</code> can move it to one. Show <code>minecraft:heart_particle</code> 2 blocks above every <code>cow</code>.`,
      example: 'execute at @e[type=pig] run particle minecraft:villager_happy ~ ~1 ~',
      solution: 'execute at @e[type=cow] run particle minecraft:heart_particle ~ ~2 ~',
      explanation: msg`<code>at</code> runs the command once for each target, and <code>~</code> counts from there.`,
      runs: [
        createRun(createMob('cow', [3, 0, 0]), createMob('cow', [-3, 0, 2]), createMob('pig', [1, 0, 3])),
      ],
      comparesArguments: true,
      mistakes: [
        MISSING_PREFIX_MISTAKE,
        {
          pattern: /^execute\s+as\s+\S+\s+run/,
          hint: msg`The position still starts from you. Which word changes where a command runs?`,
        },
      ],
    },
  ],
});
