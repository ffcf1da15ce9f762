import { msg } from '@lingui/core/macro';
import type { SnippetDefinition } from '../snippet';

export const MOB_SNIPPETS: readonly SnippetDefinition[] = [
  {
    id: 'named-mob',
    title: msg`Mob with a name`,
    tags: ['mobs'],
    lines: ['summon ${1:wolf} "${2:Buddy}" ${3:~ ~ ~2}'],
  },
  {
    id: 'boss',
    title: msg`Boss monster`,
    tags: ['mobs', 'games'],
    lines: [
      'summon ${1:husk} "${2:Boss}" ~ ~ ~6',
      'replaceitem entity @e[name="${2:Boss}"] slot.armor.head 0 netherite_helmet',
      'effect @e[name="${2:Boss}"] strength 9999 1 true',
      'effect @e[name="${2:Boss}"] resistance 9999 2 true',
    ],
  },
  {
    id: 'mob-wave',
    title: msg`Wave of monsters`,
    tags: ['mobs', 'games'],
    lines: [
      'summon ${1:zombie} ~${2:8} ~ ~',
      'summon ${1:zombie} ~-${2:8} ~ ~',
      'summon ${1:zombie} ~ ~ ~${2:8}',
      'summon ${1:zombie} ~ ~ ~-${2:8}',
    ],
  },
  {
    id: 'baby-animal',
    title: msg`Baby animal`,
    tags: ['mobs'],
    lines: ['summon ${1:panda} ${2:~ ~ ~2} 0 0 minecraft:entity_born'],
  },
  {
    id: 'rider',
    title: msg`Mob riding another mob`,
    tags: ['mobs'],
    lines: ['summon ${1:spider} ~ ~ ~4', 'ride @e[type=${1:spider},c=1] summon_rider ${2:skeleton}'],
  },
  {
    id: 'watch-player',
    title: msg`Mobs that watch the player`,
    tags: ['mobs', 'execute', 'tick'],
    lines: ['execute as @e[type=${1:armor_stand}] at @s run tp @s ~ ~ ~ facing @p'],
  },
  {
    id: 'remove-monsters',
    title: msg`Remove monsters and dropped items`,
    tags: ['mobs', 'world'],
    lines: ['kill @e[family=monster,r=${1:50}]', 'kill @e[type=item,r=${1:50}]'],
  },
];
