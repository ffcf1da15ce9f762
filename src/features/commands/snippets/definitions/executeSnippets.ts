import { msg } from '@lingui/core/macro';
import type { SnippetDefinition } from '../snippet';

export const EXECUTE_SNIPPETS: readonly SnippetDefinition[] = [
  {
    id: 'each-player',
    title: msg`Run at every player`,
    tags: ['execute', 'players'],
    lines: ['execute as @a at @s run ${1:say Here I am!}'],
  },
  {
    id: 'standing-on',
    title: msg`When a player stands on a block`,
    tags: ['execute', 'games', 'tick'],
    lines: ['execute as @a at @s if block ~ ~-1 ~ ${1:gold_block} run ${2:effect @s speed 2 3}'],
  },
  {
    id: 'holding',
    title: msg`When a player holds an item`,
    tags: ['execute', 'items', 'tick'],
    lines: [
      'execute as @a[hasitem={item=${1:torch},location=slot.weapon.mainhand}] at @s run ${2:effect @s night_vision 15 0 true}',
    ],
  },
  {
    id: 'inside-area',
    title: msg`When a player is inside an area`,
    tags: ['execute', 'players', 'tick'],
    lines: [
      'execute as @a[x=${1:0},y=${2:-60},z=${3:0},dx=${4:10},dy=${5:5},dz=${6:10}] run ${7:title @s actionbar Safe zone}',
    ],
  },
  {
    id: 'mob-nearby',
    title: msg`When a mob is near`,
    tags: ['execute', 'mobs', 'tick'],
    lines: [
      'execute as @a at @s if entity @e[type=${1:creeper},r=${2:8}] run ${3:title @s actionbar Look out!}',
    ],
  },
  {
    id: 'none-left',
    title: msg`When no monsters are left`,
    tags: ['execute', 'mobs', 'games'],
    lines: ['execute unless entity @e[family=${1:monster}] run ${2:say All clear!}'],
  },
  {
    id: 'once',
    title: msg`Only once for each player`,
    tags: ['execute', 'players', 'tick'],
    lines: [
      'execute as @a[tag=!${1:welcomed}] at @s run ${2:title @s title Welcome!}',
      'tag @a add ${1:welcomed}',
    ],
  },
  {
    id: 'in-front',
    title: msg`Place a block where you look`,
    tags: ['execute', 'building'],
    lines: ['execute as @p at @s anchored eyes run setblock ^ ^ ^${1:4} ${2:glass} keep'],
  },
  {
    id: 'trail',
    title: msg`Leave a trail of blocks`,
    tags: ['execute', 'building', 'tick'],
    lines: ['execute at @a unless block ~ ~-1 ~ air run setblock ~ ~-1 ~ ${1:yellow_concrete}'],
  },
  {
    id: 'dimension',
    title: msg`Travel to another dimension`,
    tags: ['execute', 'world'],
    lines: ['execute as ${1:@p} in ${2:the_end} run tp @s ${3:0 80 0}'],
  },
];
