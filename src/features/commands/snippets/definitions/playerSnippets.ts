import { msg } from '@lingui/core/macro';
import type { SnippetDefinition } from '../snippet';

export const PLAYER_SNIPPETS: readonly SnippetDefinition[] = [
  {
    id: 'gather',
    title: msg`Bring everyone here`,
    tags: ['players'],
    lines: ['tp @a ${1:~ ~ ~}', 'title @a actionbar ${2:Welcome back!}'],
  },
  {
    id: 'scatter',
    title: msg`Scatter the players`,
    tags: ['players', 'games'],
    lines: ['spreadplayers ~ ~ ${1:8} ${2:40} ${3:@a}'],
  },
  {
    id: 'freeze',
    title: msg`Freeze the players`,
    tags: ['players'],
    lines: [
      'inputpermission set ${1:@a} movement ${2:disabled}',
      'inputpermission set ${1:@a} camera ${2:disabled}',
    ],
  },
  {
    id: 'heal',
    title: msg`Heal and feed`,
    tags: ['players', 'effects'],
    lines: ['effect ${1:@a} instant_health 1 10 true', 'effect ${1:@a} saturation 1 20 true'],
  },
  {
    id: 'super-powers',
    title: msg`Super powers`,
    tags: ['players', 'effects'],
    lines: [
      'effect ${1:@p} speed ${2:60} 2 true',
      'effect ${1:@p} jump_boost ${2:60} 3 true',
      'effect ${1:@p} resistance ${2:60} 4 true',
    ],
  },
  {
    id: 'reset-player',
    title: msg`Reset a player`,
    tags: ['players', 'games'],
    lines: ['clear ${1:@p}', 'effect ${1:@p} clear', 'xp -1000L ${1:@p}', 'gamemode ${2:adventure} ${1:@p}'],
  },
];
