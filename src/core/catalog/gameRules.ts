export interface GameRule {
  readonly defaultValue: boolean | number;
  /** The highest value of an integer rule, where it has one. */
  readonly max?: number;
  /** The first release with this rule. Undefined when 1.21.0 has it. */
  readonly since?: string;
}

/** The boolean and integer rules, keyed in lower case. The game accepts any letter case. */
export const GAME_RULES: ReadonlyMap<string, GameRule> = new Map<string, GameRule>([
  ['commandblockoutput', { defaultValue: true }],
  ['commandblocksenabled', { defaultValue: true }],
  ['dodaylightcycle', { defaultValue: true }],
  ['doentitydrops', { defaultValue: true }],
  ['dofiretick', { defaultValue: true }],
  ['doimmediaterespawn', { defaultValue: false }],
  ['doinsomnia', { defaultValue: true }],
  ['dolimitedcrafting', { defaultValue: false }],
  ['domobloot', { defaultValue: true }],
  ['domobspawning', { defaultValue: true }],
  ['dotiledrops', { defaultValue: true }],
  ['doweathercycle', { defaultValue: true }],
  ['drowningdamage', { defaultValue: true }],
  ['falldamage', { defaultValue: true }],
  ['firedamage', { defaultValue: true }],
  ['freezedamage', { defaultValue: true }],
  ['invisiblearmor', { defaultValue: false, since: '1.26.70' }],
  ['keepinventory', { defaultValue: false }],
  ['locatorbar', { defaultValue: true, since: '1.21.80' }],
  ['mobgriefing', { defaultValue: true }],
  ['naturalregeneration', { defaultValue: true }],
  ['projectilescanbreakblocks', { defaultValue: true }],
  ['pvp', { defaultValue: true }],
  ['recipesunlock', { defaultValue: true }],
  ['respawnblocksexplode', { defaultValue: true }],
  ['sendcommandfeedback', { defaultValue: true }],
  ['showbordereffect', { defaultValue: true }],
  ['showcoordinates', { defaultValue: false }],
  ['showdaysplayed', { defaultValue: false }],
  ['showdeathmessages', { defaultValue: true }],
  ['showrecipemessages', { defaultValue: true }],
  ['showtags', { defaultValue: true }],
  ['tntexplodes', { defaultValue: true }],
  ['tntexplosiondropdecay', { defaultValue: false }],
  ['functioncommandlimit', { defaultValue: 10_000, max: 10_000 }],
  ['maxcommandchainlength', { defaultValue: 65_535 }],
  ['playerssleepingpercentage', { defaultValue: 100 }],
  ['randomtickspeed', { defaultValue: 1, max: 4096 }],
  ['spawnradius', { defaultValue: 10 }],
]);
