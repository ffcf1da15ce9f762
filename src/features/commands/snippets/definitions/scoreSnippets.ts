import { msg } from '@lingui/core/macro';
import type { SnippetDefinition } from '../snippet';

export const SCORE_SNIPPETS: readonly SnippetDefinition[] = [
  {
    id: 'new-score',
    title: msg`New score on the sidebar`,
    tags: ['scores'],
    lines: [
      'scoreboard objectives add ${1:points} dummy "${2:Points}"',
      'scoreboard objectives setdisplay sidebar ${1:points}',
      'scoreboard players add @a ${1:points} 0',
    ],
  },
  {
    id: 'add-points',
    title: msg`Give a point with a sound`,
    tags: ['scores', 'effects'],
    lines: ['scoreboard players add @p ${1:points} ${2:1}', 'playsound random.orb @p'],
  },
  {
    id: 'score-reached',
    title: msg`When a score reaches a number`,
    tags: ['scores', 'execute'],
    lines: ['execute as @a[scores={${1:points}=${2:10}..}] run ${3:say I win!}'],
  },
  {
    id: 'compare-scores',
    title: msg`Compare two scores`,
    tags: ['scores', 'execute'],
    lines: ['execute as @a if score @s ${1:points} ${2:>} @s ${3:best} run ${4:say New record!}'],
  },
  {
    id: 'total-score',
    title: msg`Add up everyone's scores`,
    tags: ['scores'],
    lines: [
      'scoreboard players set ${1:total} ${2:points} 0',
      'scoreboard players operation ${1:total} ${2:points} += @a ${2:points}',
    ],
  },
  {
    id: 'top-score',
    title: msg`Find the player with the top score`,
    tags: ['scores', 'games'],
    lines: [
      'scoreboard players set best ${1:points} 0',
      'scoreboard players operation best ${1:points} > @a ${1:points}',
      'execute as @a if score @s ${1:points} = best ${1:points} run ${2:say I am in the lead!}',
    ],
  },
  {
    id: 'random-chance',
    title: msg`Random chance`,
    tags: ['scores', 'games'],
    lines: [
      'scoreboard objectives add ${1:dice} dummy',
      'scoreboard players random roll ${1:dice} 1 ${2:6}',
      'execute if score roll ${1:dice} matches 1 run ${3:say Lucky!}',
    ],
  },
  {
    id: 'timer',
    title: msg`Repeat every few seconds`,
    tags: ['scores', 'games', 'tick'],
    lines: [
      'scoreboard objectives add ${1:timer} dummy',
      'scoreboard players add ticks ${1:timer} 1',
      'execute if score ticks ${1:timer} matches ${2:100}.. run ${3:say Ding!}',
      'execute if score ticks ${1:timer} matches ${2:100}.. run scoreboard players set ticks ${1:timer} 0',
    ],
  },
  {
    id: 'count-mobs',
    title: msg`Count mobs`,
    tags: ['scores', 'mobs'],
    lines: [
      'scoreboard objectives add ${1:count} dummy',
      'scoreboard players set mobs ${1:count} 0',
      'execute as @e[type=${2:zombie}] run scoreboard players add mobs ${1:count} 1',
    ],
  },
];
