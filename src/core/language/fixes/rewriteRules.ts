/** A global pattern for a common mistake, and its replacement in the notation of `String.replace`. */
export type RewriteRule = readonly [pattern: RegExp, replacement: string];

const NUMBER = String.raw`-?\d+(?:\.\d+)?`;
const COORDINATE = `(?:[~^]?${NUMBER}|[~^])`;
const POSITION = `${COORDINATE} ${COORDINATE} ${COORDINATE}`;
/** Selector keys for an upper bound. A final `m` gives the key of the lower bound. */
const UPPER_BOUND_KEY = String.raw`\b(r|l|rx|ry)`;

/** Rules that only change the notation of what the user wrote. */
export const AUTOMATIC_REWRITE_RULES: readonly RewriteRule[] = [
  [/@ ([aeprsn])\b/g, '@$1'],
  [/\b([aeprsn]\[[^\]]*\])/g, '@$1'],
  [/(@[a-z]) (\w+=\S+)/g, '$1[$2]'],
  [/[([{]([^()[\]{}]*=[^()[\]{}]*)[)}]/g, '[$1]'],
  [/=[([]([^()[\]{}]*)[)\]]/g, '={$1}'],
  [/\] ?\[|;|,{2,}/g, ','],
  [/(@[aeprsn])(\w+=)/g, '$1[$2'],
  [/\}, ?scores=\{/g, ','],
  [/(\w+): ?(-?\d+)/g, '$1=$2'],
  [/!(\w+)=/g, '$1=!'],
  [/\b([a-z]{1,3})(-?\d+)\b/g, '$1=$2'],
  [/\bscores=([^{}\],]+)/g, 'scores={$1}'],
  [/\bhasitem=\{?([\w:]+)\}?/g, 'hasitem={item=$1}'],
  [/\b(?:count|amount)\b/g, 'quantity'],
  [/("\w+") ?=/g, '$1:'],
  [/\[("\w+" ?:[^[\]{}]*)\]/g, '[{$1}]'],
  [/\bminecraft[.;/ ](\w+)/g, 'minecraft:$1'],
  [/<([\w:@]+)>|\[(\d+)\]|"(\w+)"/g, '$1$2$3'],
  [/\b(gamerule \w+) ?= ?/g, '$1 '],

  [new RegExp(String.raw`${UPPER_BOUND_KEY}=(${NUMBER})\.\.(${NUMBER})`, 'g'), '$1m=$2,$1=$3'],
  [new RegExp(String.raw`${UPPER_BOUND_KEY}=(${NUMBER})\.\.(?![-\d])`, 'g'), '$1m=$2'],
  [new RegExp(String.raw`${UPPER_BOUND_KEY}=\.\.(${NUMBER})`, 'g'), '$1=$2'],
  [/\b(give \S+ [a-z_]+)(\d+)/g, '$1 $2'],
  [/([~^]-?\d+),(\d+)/g, '$1.$2'],
  [/(\d+)\+/g, '$1..'],
  [/(-?\d+) to (-?\d+)/g, '$1..$2'],
  [/\b(\d+) ?l(?:evels?)?\b/gi, '$1L'],

  [new RegExp(String.raw`[([](${COORDINATE})[, ]+(${COORDINATE})[, ]+(${COORDINATE})[)\]]`, 'g'), '$1 $2 $3'],
  [
    new RegExp(`x[=:] ?(${COORDINATE})[, ]+y[=:] ?(${COORDINATE})[, ]+z[=:] ?(${COORDINATE})`, 'gi'),
    '$1 $2 $3',
  ],

  [/^( *)(as|at|if|unless|positioned)\b/g, '$1execute $2'],
  [/^( *)run (\w+)/g, '$1$2'],
  [/\b(if|unless) blocks\b/g, '$1 block'],
  [/\bdetect\b/g, 'if block'],
  [/\bif not\b/g, 'unless'],
  [/\b(?:then|do)\b/g, 'run'],
  [/\b(?:to|and|with) (\S+)/g, '$1'],
  [/\bscoreboard players tag\b/g, 'tag'],
  [/\b(weather|difficulty|gamemode) set (\w+)/g, '$1 $2'],
];

/** Rules that guess at the user's intent. */
export const MANUAL_REWRITE_RULES: readonly RewriteRule[] = [
  [/([[,])([a-z_:]+)([,\]])/g, '$1type=$2$3'],
  [/@\[/g, '@e['],
  [/\b(give @[aprs])([a-z_]+)/g, '$1 $2'],
  [/\bteam=/g, 'tag='],
  [new RegExp(`${UPPER_BOUND_KEY}<=?(${NUMBER})`, 'g'), '$1=$2'],
  [new RegExp(`${UPPER_BOUND_KEY}>=?(${NUMBER})`, 'g'), '$1m=$2'],

  [/\b(0|90|180|270)\b/g, '$1_degrees'],
  [new RegExp(`(${NUMBER})([~^])`, 'g'), '$2$1'],
  [new RegExp(`([~^]) (${NUMBER})`, 'g'), '$1$2'],
  [new RegExp(String.raw`\b([a-z][\w:]+) (${POSITION}(?: ${POSITION})?)`, 'g'), '$2 $1'],
  [new RegExp(String.raw`(${POSITION}) ([a-z][\w:]+)`, 'g'), '$2 $1'],

  [/\bx(\d+)\b|\b(\d+)x\b/g, '$1$2'],
  [/\b(effect \S+ \w+ \d+) ?s(?:econds?)?\b/g, '$1'],
  [/(-?\d+)\.\.(-?\d+)/g, '$1 $2'],

  [new RegExp(String.raw`\bat (${POSITION})`, 'g'), 'positioned $1'],
  [/^( *)(\w+\/[\w/]+)/g, '$1function $2'],
  [/\bfacing (@\S+)/g, 'facing entity $1 eyes'],
  [/\b(give|effect|enchant|damage|tag|title) (\w+)/g, '$1 @s $2'],
];
