import { msg } from '@lingui/core/macro';
import type { SnippetDefinition } from '../snippet';

export const GAME_SNIPPETS: readonly SnippetDefinition[] = [
  {
    id: 'countdown',
    title: msg`Countdown`,
    tags: ['games', 'scores', 'tick'],
    lines: [
      'scoreboard objectives add ${1:countdown} dummy',
      'scoreboard players add @a ${1:countdown} 1',
      'title @a[scores={${1:countdown}=1}] title 3',
      'title @a[scores={${1:countdown}=21}] title 2',
      'title @a[scores={${1:countdown}=41}] title 1',
      'title @a[scores={${1:countdown}=61}] title ${2:Go!}',
    ],
  },
  {
    id: 'checkpoint',
    title: msg`Checkpoint`,
    tags: ['games', 'players', 'tick'],
    lines: [
      'execute as @a at @s if block ~ ~-1 ~ ${1:emerald_block} run spawnpoint @s ~ ~ ~',
      'execute as @a at @s if block ~ ~-1 ~ ${1:emerald_block} run title @s actionbar ${2:Checkpoint!}',
    ],
  },
  {
    id: 'jump-pad',
    title: msg`Jump pad`,
    tags: ['games', 'effects', 'tick'],
    lines: ['execute as @a at @s if block ~ ~-1 ~ ${1:slime} run effect @s levitation 1 ${2:12} true'],
  },
  {
    id: 'lava-floor',
    title: msg`Floor that sends you back`,
    tags: ['games', 'players', 'tick'],
    lines: ['execute as @a at @s if block ~ ~-1 ~ ${1:red_concrete} run tp @s ${2:0 -60 0}'],
  },
  {
    id: 'finish-line',
    title: msg`Finish line`,
    tags: ['games', 'tick'],
    lines: [
      'execute as @a at @s if block ~ ~-1 ~ ${1:diamond_block} unless entity @a[tag=${2:winner}] run tag @s add ${2:winner}',
      'title @a[tag=${2:winner}] actionbar ${3:You win!}',
    ],
  },
  {
    id: 'join-team',
    title: msg`Join a team by standing on a colour`,
    tags: ['games', 'players', 'tick'],
    lines: [
      'execute as @a at @s if block ~ ~-1 ~ ${1:red}_wool run tag @s add ${1:red}',
      'execute as @a at @s if block ~ ~-1 ~ ${1:red}_wool run tag @s remove ${2:blue}',
    ],
  },
  {
    id: 'random-player',
    title: msg`Pick a random player`,
    tags: ['games', 'players'],
    lines: [
      'tag @a remove ${1:seeker}',
      'tag @r add ${1:seeker}',
      'title @a[tag=${1:seeker}] title ${2:You are it!}',
    ],
  },
  {
    id: 'spleef',
    title: msg`Snow arena with shovels`,
    tags: ['games', 'building'],
    lines: [
      'fill ~-${1:8} ~5 ~-${1:8} ~${1:8} ~5 ~${1:8} snow',
      'give @a ${2:diamond_shovel} 1 0 {"minecraft:can_destroy":{"blocks":["snow"]}}',
      'tp @a ~ ~6 ~',
    ],
  },
];
