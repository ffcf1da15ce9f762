import type { CommandDefinition } from '../commandDefinition';
import { BLOCK_DATA_REMOVAL_VERSION, NEW_EXECUTE_VERSION } from '../syntaxVersions';

const BLOCK_CONDITION = '<action: (if|unless)> <condition: (block)> <position: blockPosition> <block: block>';
const SCORE_CONDITION =
  '<action: (if|unless)> <condition: (score)> <target: scoreHolder> <objective: objective>';

const EXECUTE_SUBCOMMANDS = [
  '<action: (as)> <target: target> <next: executeChain>',
  '<action: (at)> <target: target> <next: executeChain>',
  '<action: (run)> <command: command>',
  '<action: (if|unless)> <condition: (entity)> <target: target> [next: executeChain]',
  `${BLOCK_CONDITION} [next: executeChain]`,
  `${BLOCK_CONDITION} <states: blockStates> [next: executeChain]`,
  `${SCORE_CONDITION} matches <range: integerRange> [next: executeChain]`,
  `${SCORE_CONDITION} <operator: compareOperator> <source: scoreHolder> <sourceObjective: objective> [next: executeChain]`,
  '<action: (if|unless)> <condition: (blocks)> <from: blockPosition> <to: blockPosition> <destination: blockPosition> <scanMode: (all|masked)> [next: executeChain]',
  '<action: (positioned)> <position: position> <next: executeChain>',
  '<action: (positioned)> as <target: target> <next: executeChain>',
  '<action: (rotated)> <yaw: relativeFloat> <pitch: relativeFloat> <next: executeChain>',
  '<action: (rotated)> as <target: target> <next: executeChain>',
  '<action: (facing)> <position: position> <next: executeChain>',
  '<action: (facing)> entity <target: target> <anchor: (eyes|feet)> <next: executeChain>',
  '<action: (align)> <axes: axes> <next: executeChain>',
  '<action: (anchored)> <anchor: (eyes|feet)> <next: executeChain>',
  '<action: (in)> <dimension: (overworld|nether|the_end)> <next: executeChain>',
];

export const LOGIC_COMMANDS: readonly CommandDefinition[] = [
  {
    name: 'execute',
    permissionLevel: 1,
    overloads: [
      ...EXECUTE_SUBCOMMANDS.map((syntax) => ({ syntax, addedIn: NEW_EXECUTE_VERSION })),
      {
        syntax: `${BLOCK_CONDITION} <data: integer> [next: executeChain]`,
        addedIn: NEW_EXECUTE_VERSION,
        removedIn: BLOCK_DATA_REMOVAL_VERSION,
      },
      {
        syntax:
          '<target: target> <position: position> detect <detectPosition: blockPosition> <block: block> <data: integer> <command: command>',
        removedIn: NEW_EXECUTE_VERSION,
      },
      { syntax: '<target: target> <position: position> <command: command>', removedIn: NEW_EXECUTE_VERSION },
    ],
  },
  { name: 'function', permissionLevel: 1, overloads: ['<function: functionPath>'] },
  {
    name: 'scoreboard',
    permissionLevel: 1,
    overloads: [
      '<category: (players)> <action: (set|add|remove)> <target: scoreHolder> <objective: objective> <amount: integer>',
      '<category: (players)> <action: (operation)> <target: scoreHolder> <objective: objective> <operator: operator> <source: scoreHolder> <sourceObjective: objective>',
      '<category: (players)> <action: (random)> <target: scoreHolder> <objective: objective> <min: integer> <max: integer>',
      '<category: (players)> <action: (reset)> <target: scoreHolder> [objective: objective]',
      '<category: (players)> <action: (test)> <target: scoreHolder> <objective: objective> <min: wildcardInteger> [max: wildcardInteger]',
      '<category: (players)> <action: (list)> [target: scoreHolder]',
      '<category: (objectives)> <action: (add)> <objective: objective> <criterion: (dummy)> [displayName: string]',
      '<category: (objectives)> <action: (setdisplay)> <displaySlot: (sidebar|list)> [objective: objective] [sortOrder: (ascending|descending)]',
      '<category: (objectives)> <action: (setdisplay)> <displaySlot: (belowname)> [objective: objective]',
      '<category: (objectives)> <action: (remove)> <objective: objective>',
      '<category: (objectives)> <action: (list)>',
    ],
  },
  {
    name: 'tag',
    permissionLevel: 1,
    overloads: [
      '<target: wildcardTarget> <action: (add|remove)> <tag: tag>',
      '<target: wildcardTarget> <action: (list)>',
    ],
  },
  {
    name: 'schedule',
    permissionLevel: 1,
    overloads: [
      '<trigger: (delay@1.21.50)> <action: (add)> <function: functionPath> <time: duration 0..> [mode: (replace|append)]',
      '<trigger: (delay@1.21.50)> <action: (clear)> <function: functionPath>',
      '<action: (clear@1.21.40)> <function: functionPath>',
      '<trigger: (on_area_loaded)> <action: (add)> <from: blockPosition> <to: blockPosition> <function: functionPath>',
      '<trigger: (on_area_loaded)> <action: (add)> circle <center: blockPosition> <radius: integer 0..> <function: functionPath>',
      '<trigger: (on_area_loaded)> <action: (add)> tickingarea <name: string> <function: functionPath>',
      '<trigger: (on_area_loaded)> <action: (clear@1.21.40)> <filter: (tickingarea)> <name: string> [function: functionPath]',
      '<trigger: (on_area_loaded)> <action: (clear@1.21.40)> <filter: (function)> <function: functionPath>',
    ],
  },
  // The metadata requires the message, but a message may be empty.
  { name: 'scriptevent', permissionLevel: 1, overloads: ['<messageId: string> [message: message]'] },
  { name: 'testfor', permissionLevel: 1, overloads: ['<target: target>'] },
];
