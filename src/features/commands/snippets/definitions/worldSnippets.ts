import { msg } from '@lingui/core/macro';
import type { SnippetDefinition } from '../snippet';

export const WORLD_SNIPPETS: readonly SnippetDefinition[] = [
  {
    id: 'always-day',
    title: msg`Always day and sunny`,
    tags: ['world'],
    lines: [
      'time set ${1:noon}',
      'weather clear',
      'gamerule dodaylightcycle false',
      'gamerule doweathercycle false',
    ],
  },
  {
    id: 'spooky-night',
    title: msg`Stormy night with fog`,
    tags: ['world', 'effects'],
    lines: ['time set midnight', 'weather thunder', 'fog @a push ${1:minecraft:fog_hell} ${2:storm}'],
  },
  {
    id: 'safe-world',
    title: msg`Safe world for a class`,
    tags: ['world'],
    lines: [
      'difficulty ${1:peaceful}',
      'gamerule pvp false',
      'gamerule tntexplodes false',
      'gamerule dofiretick false',
      'gamerule keepinventory true',
    ],
  },
  {
    id: 'adventure-map',
    title: msg`Rules for an adventure map`,
    tags: ['world', 'games'],
    lines: [
      'gamemode adventure ${1:@a}',
      'gamerule domobspawning false',
      'gamerule mobgriefing false',
      'gamerule sendcommandfeedback false',
    ],
  },
  {
    id: 'lobby',
    title: msg`Start area that stays loaded`,
    tags: ['world'],
    lines: [
      'setworldspawn ${1:~ ~ ~}',
      'gamerule spawnradius 0',
      'tickingarea add circle ${1:~ ~ ~} ${2:2} ${3:lobby}',
    ],
  },
];
