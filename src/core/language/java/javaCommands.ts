import { createLazyValue } from '../../lazy/createLazyValue';

/** Commands of Java Edition that Bedrock lacks. */
export const JAVA_ONLY_COMMANDS: ReadonlySet<string> = new Set([
  ...['advancement', 'attribute', 'ban', 'ban-ip', 'banlist', 'bossbar', 'data', 'datapack', 'debug'],
  ...['defaultgamemode', 'experience', 'fillbiome', 'forceload', 'item', 'pardon', 'publish', 'random'],
  ...[
    'return',
    'rotate',
    'seed',
    'spectate',
    'team',
    'teammsg',
    'tick',
    'trigger',
    'waypoint',
    'worldborder',
  ],
]);

/** Subcommands and conditions of Java Edition's `execute` that Bedrock lacks. */
export const JAVA_ONLY_SUBCOMMANDS: ReadonlySet<string> = new Set([
  ...['store', 'on', 'over', 'biome', 'data', 'dimension', 'items', 'loaded', 'predicate'],
]);

const TARGET = String.raw`(@[a-z]+(?:\[[^\]]*\])?|\w+)`;
const SOUND_CATEGORY = '(?:master|music|record|weather|block|hostile|neutral|player|ambient|voice)';

/** Each entry is the source of a pattern, in which a space stands for any spaces, and its replacement. */
const CONVERSIONS = [
  [String.raw`effect give ${TARGET} (?:minecraft:)?(\w+)`, 'effect $1 $2'],
  [String.raw`effect clear ${TARGET} (?:minecraft:)?(\w+)$`, 'effect $1 clear $2'],
  [`effect clear ${TARGET}$`, 'effect $1 clear'],
  ['effect clear$', 'effect @s clear'],
  [String.raw`(?:xp|experience) add ${TARGET} (-?\d+) levels$`, 'xp $2L $1'],
  [String.raw`(?:xp|experience) add ${TARGET} (-?\d+)(?: points)?$`, 'xp $2 $1'],
  [String.raw`item replace entity ${TARGET} (\w+)\.(\d+) with `, 'replaceitem entity $1 slot.$2 $3 '],
  [String.raw`item replace entity ${TARGET} (\w+\.[a-z]+) with `, 'replaceitem entity $1 slot.$2 0 '],
  [`item replace entity ${TARGET} weapon with `, 'replaceitem entity $1 slot.weapon.mainhand 0 '],
  [
    String.raw`item replace block (\S+ \S+ \S+) container\.(\d+) with `,
    'replaceitem block $1 slot.container $2 ',
  ],
  [String.raw`replaceitem entity ${TARGET} (\w+)\.(\d+) `, 'replaceitem entity $1 slot.$2 $3 '],
  [
    String.raw`replaceitem entity ${TARGET} ((?:armor|weapon)\.[a-z]+) (?=[a-z])`,
    'replaceitem entity $1 slot.$2 0 ',
  ],
  [String.raw`schedule function (\S+) (?=\d)`, 'schedule delay add $1 '],
  [String.raw`playsound (\S+) ${SOUND_CATEGORY} (?=[@a-z])`, 'playsound $1 '],
  [`stopsound ${TARGET} ${SOUND_CATEGORY} `, 'stopsound $1 '],
  [`ride ${TARGET} mount `, 'ride $1 start_riding '],
  [`ride ${TARGET} dismount$`, 'ride $1 stop_riding'],
  [String.raw`spreadplayers (\S+ \S+ \S+ \S+) false `, 'spreadplayers $1 '],
  [String.raw`((?:tp|teleport) \S.*facing) entity ${TARGET}(?: eyes| feet)?$`, '$1 $2'],
  ['locatebiome ', 'locate biome '],
] as const;

const getConversions = createLazyValue(() =>
  CONVERSIONS.map(([source, replacement]) => ({
    pattern: new RegExp(`^${source.replaceAll(' ', ' +')}`, 'i'),
    replacement,
  })),
);

/** Returns the Bedrock form of a command in Java Edition's syntax, or undefined when it has none. */
export function convertJavaCommand(commandText: string): string | undefined {
  const conversion = getConversions().find(({ pattern }) => pattern.test(commandText));
  return conversion && commandText.replace(conversion.pattern, conversion.replacement);
}
