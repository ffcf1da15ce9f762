import type { CommandDefinition } from '../commandDefinition';

export const SERVER_COMMANDS: readonly CommandDefinition[] = [
  {
    name: 'allowlist',
    aliases: ['whitelist'],
    permissionLevel: 4,
    overloads: ['<action: (add|remove|list|reload|on|off)> [name: string]'],
  },
  {
    name: 'changesetting',
    permissionLevel: 4,
    overloads: [
      'allow-cheats <value: boolean>',
      'difficulty <value: (peaceful|easy|normal|hard|p|e|n|h)>',
      'difficulty <value: integer 0..3>',
    ],
  },
  { name: 'deop', permissionLevel: 2, overloads: ['<target: target>'] },
  { name: 'editor-allowlist', permissionLevel: 4, since: [1, 26, 40], overloads: ['reload'] },
  {
    name: 'gametest',
    permissionLevel: 1,
    overloads: [
      '<action: (run)> <test: string> [rotationSteps: integer]',
      '<action: (run)> <test: string> <stopOnFailure: boolean> <repeatCount: integer> [rotationSteps: integer]',
      '<action: (runset)> [tags: message]',
      '<action: (runsetuntilfail)> [tag: string] [rotationSteps: integer]',
      '<action: (create)> <test: string> [width: integer] [height: integer] [depth: integer]',
      '<action: (runthis|runthese|stopall|clearall|pos)>',
    ],
  },
  {
    name: 'help',
    aliases: ['?'],
    permissionLevel: 0,
    overloads: ['<page: integer>', '[commandName: commandName]'],
  },
  // The metadata requires the reason, but a message may be empty.
  { name: 'kick', permissionLevel: 1, overloads: ['<target: playerTarget> [reason: message]'] },
  { name: 'list', permissionLevel: 0, overloads: [''] },
  { name: 'op', permissionLevel: 2, overloads: ['<target: target>'] },
  {
    name: 'packstack',
    permissionLevel: 0,
    since: [1, 26, 0],
    overloads: ['<stack: (server|client)> [detail: (verbose)] [filter: (exclude-vanilla)]'],
  },
  {
    name: 'permission',
    aliases: ['ops'],
    permissionLevel: 2,
    overloads: [
      '<action: (list|reload|set@1.26.40)> [target: target] [permission: (visitor@1.26.40|member@1.26.40|operator@1.26.40)]',
    ],
  },
  { name: 'reload', permissionLevel: 1, overloads: [''] },
  { name: 'reloadconfig', permissionLevel: 4, overloads: [''] },
  { name: 'reloadpacketlimitconfig', permissionLevel: 4, since: [1, 21, 100], overloads: [''] },
  { name: 'save', permissionLevel: 4, overloads: ['<action: (hold|query|resume)>'] },
  {
    name: 'script',
    permissionLevel: 2,
    overloads: [
      'debugger@1.21.50 listen <port: integer>',
      'debugger@1.21.50 connect [host: string] [port: integer]',
      'debugger@1.21.50 close',
      'profiler <action: (start|stop)>',
      'diagnostics@1.21.60 <action: (startcapture|stopcapture)>',
    ],
  },
  {
    name: 'sendshowstoreoffer',
    permissionLevel: 4,
    overloads: [
      '<target: target> <store: (marketplace|character)> <offerId: string>',
      '<target: target> server',
    ],
  },
  {
    name: 'serveridentity',
    permissionLevel: 4,
    since: [1, 26, 50],
    overloads: ['<action: (save|delete|status)>'],
  },
  { name: 'setmaxplayers', permissionLevel: 3, overloads: ['<maxPlayers: integer>'] },
  { name: 'stop', permissionLevel: 4, overloads: [''] },
  {
    name: 'transfer',
    permissionLevel: 4,
    overloads: ['<playerId: string> <server: string> [port: integer]'],
  },
  { name: 'wsserver', aliases: ['connect'], permissionLevel: 2, overloads: ['<serverUri: message>'] },
];
