import { msg } from '@lingui/core/macro';
import type { SnippetDefinition } from '../snippet';

export const EFFECT_SNIPPETS: readonly SnippetDefinition[] = [
  {
    id: 'particles',
    title: msg`Particles above every player`,
    tags: ['effects'],
    lines: ['execute at ${1:@a} run particle ${2:minecraft:heart_particle} ~ ~2.2 ~'],
  },
  {
    id: 'fireworks',
    title: msg`Fireworks`,
    tags: ['effects'],
    lines: [
      'execute at ${1:@p} run summon fireworks_rocket ~2 ~1 ~2',
      'execute at ${1:@p} run summon fireworks_rocket ~-2 ~1 ~2',
      'execute at ${1:@p} run particle minecraft:totem_particle ~ ~2 ~',
    ],
  },
  {
    id: 'lightning',
    title: msg`Lightning strike`,
    tags: ['effects'],
    lines: ['execute at ${1:@p} rotated ~ 0 run summon lightning_bolt ^ ^ ^${2:10}'],
  },
  {
    id: 'earthquake',
    title: msg`Earthquake`,
    tags: ['effects'],
    lines: [
      'camerashake add @a ${1:0.6} ${2:3} positional',
      'execute as @a at @s run playsound random.explode @s',
    ],
  },
  {
    id: 'fade',
    title: msg`Fade the screen to black`,
    tags: ['effects'],
    lines: ['camera ${1:@a} fade time ${2:1} ${3:2} ${4:1} color 0 0 0'],
  },
  {
    id: 'camera-flight',
    title: msg`Camera view from the sky`,
    tags: ['effects'],
    lines: [
      'hud ${1:@a} hide all',
      'camera ${1:@a} set minecraft:free ease ${2:3} in_out_sine pos ${3:~ ~20 ~-10} facing ~ ~ ~',
    ],
  },
  {
    id: 'camera-reset',
    title: msg`Back to the normal camera`,
    tags: ['effects'],
    lines: ['camera ${1:@a} clear', 'hud ${1:@a} reset all'],
  },
];
