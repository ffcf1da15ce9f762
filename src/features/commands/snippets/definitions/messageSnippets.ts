import { msg } from '@lingui/core/macro';
import type { SnippetDefinition } from '../snippet';

export const MESSAGE_SNIPPETS: readonly SnippetDefinition[] = [
  {
    id: 'title-subtitle',
    title: msg`Title with a subtitle`,
    tags: ['messages'],
    lines: [
      'title @a times 10 60 10',
      'title @a subtitle ${2:The adventure begins}',
      'title @a title ${1:Level 1}',
    ],
  },
  {
    id: 'color-message',
    title: msg`Message in colour`,
    tags: ['messages'],
    lines: ['tellraw ${1:@a} {"rawtext":[{"text":"§${2:a}${3:Well done!}"}]}'],
  },
  {
    id: 'name-message',
    title: msg`Message with a player's name`,
    tags: ['messages'],
    lines: ['tellraw @a {"rawtext":[{"selector":"${1:@p}"},{"text":" ${2:found the treasure!}"}]}'],
  },
  {
    id: 'score-bar',
    title: msg`Score above the hotbar`,
    tags: ['messages', 'scores', 'tick'],
    lines: [
      'execute as @a run titleraw @s actionbar {"rawtext":[{"text":"${1:Points}: "},{"score":{"name":"@s","objective":"${2:points}"}}]}',
    ],
  },
  {
    id: 'secret-message',
    title: msg`Secret message for one team`,
    tags: ['messages'],
    lines: ['tell @a[tag=${1:red}] ${2:Meet at the tower}'],
  },
  {
    id: 'announce',
    title: msg`Announcement with a bell`,
    tags: ['messages', 'effects'],
    lines: [
      'tellraw @a {"rawtext":[{"text":"§l§6${1:The game starts soon!}"}]}',
      'execute as @a at @s run playsound block.bell.hit @s',
    ],
  },
];
