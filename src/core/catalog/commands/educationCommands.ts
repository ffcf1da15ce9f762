import type { CommandDefinition } from '../commandDefinition';

const DIRECTION = '<direction: (forward|back|left|right|up|down)>';

export const EDUCATION_COMMANDS: readonly CommandDefinition[] = [
  {
    name: 'ability',
    permissionLevel: 1,
    isEducationOnly: true,
    overloads: ['<target: target> [ability: (mayfly|mute|worldbuilder)] [value: boolean]'],
  },
  {
    name: 'agent',
    permissionLevel: 1,
    isEducationOnly: true,
    overloads: [
      `<action: (move|attack|destroy|dropall|inspect|inspectdata|detect|detectredstone|till)> ${DIRECTION}`,
      '<action: (turn)> <direction: (left|right)>',
      `<action: (place)> <slot: integer> ${DIRECTION}`,
      `<action: (drop)> <slot: integer> <amount: integer> ${DIRECTION}`,
      '<action: (transfer)> <slot: integer> <amount: integer> <destinationSlot: integer>',
      '<action: (getitemcount|getitemspace|getitemdetail)> <slot: integer>',
      '<action: (setitem)> <slot: integer> <item: item> [amount: integer] [data: integer]',
      '<action: (collect)> all',
      '<action: (collect)> <item: item>',
      '<action: (tp)> [position: position]',
      '<action: (create|remove|getposition)>',
    ],
  },
  { name: 'classroommode', permissionLevel: 1, isEducationOnly: true, overloads: [''] },
  { name: 'code', permissionLevel: 1, isEducationOnly: true, overloads: [''] },
  { name: 'immutableworld', permissionLevel: 1, isEducationOnly: true, overloads: ['[value: boolean]'] },
  { name: 'worldbuilder', aliases: ['wb'], permissionLevel: 1, isEducationOnly: true, overloads: [''] },
];
