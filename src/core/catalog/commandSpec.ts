import type { GameVersion } from './gameVersion';
import type { RegistryName } from './registryName';

export interface CommandSpec {
  readonly name: string;
  readonly aliases: readonly string[];
  /** A function runs only commands up to MAX_FUNCTION_PERMISSION_LEVEL. */
  readonly permissionLevel: number;
  /** The first release with this command. Undefined when 1.21.0 has it. */
  readonly since?: GameVersion;
  readonly isEducationOnly: boolean;
  /** The overloads of every engine version. `getOverloads` selects those of one version. */
  readonly overloads: readonly Overload[];
}

export const MAX_FUNCTION_PERMISSION_LEVEL = 1;

export interface Overload {
  /** Names are unique within an overload. Optional parameters come last. */
  readonly parameters: readonly Parameter[];
  /** The lowest `min_engine_version` that selects this overload. */
  readonly addedIn?: GameVersion;
  /** The lowest `min_engine_version` that no longer selects this overload. */
  readonly removedIn?: GameVersion;
}

export interface Parameter {
  readonly name: string;
  readonly type: ParameterType;
  readonly isOptional: boolean;
  /** The words of a `keyword`, `boolean`, `operator` or `compareOperator`, keyed in lower case. */
  readonly keywords?: ReadonlyMap<string, Keyword>;
  /** True when one of `keywords` has a `since`. */
  readonly hasVersionedKeyword?: boolean;
  /** The source of names for an `identifier`. */
  readonly registry?: RegistryName;
  /** Inclusive bounds of an `integer`, `float` or `duration`. The game's metadata does not confirm them. */
  readonly min?: number;
  readonly max?: number;
}

export interface Keyword {
  readonly text: string;
  /** The first release with this keyword. Undefined when 1.21.0 has it. */
  readonly since?: GameVersion;
}

export const PARAMETER_TYPES = [
  'keyword',
  'boolean',
  'operator', // = += -= *= /= %= < > ><
  'compareOperator', // = < <= > >=
  'identifier',
  'integer',
  'float',
  'relativeFloat', // 90, ~ or ~-5
  'wildcardInteger', // 5 or *
  'integerRange', // 5, 1.., ..9, 1..9 or !5
  'duration', // 20, 20t, 1s or 1d
  'experience', // 30 or 3L
  'string', // A word, or text in double quotes.
  'objective',
  'tag',
  'functionPath',
  'axes', // x, y and z in any order, each at most once.
  'target', // A selector or a player name.
  'playerTarget',
  'wildcardTarget', // A target or *.
  'scoreHolder', // A target, a fake player such as #total, or *.
  'blockPosition',
  'position',
  'blockStates',
  'rawtext',
  'itemComponents',
  'message', // The rest of the line.
  'executeChain', // Another overload of execute, without the command name.
  'command', // A whole command.
] as const;

export type ParameterType = (typeof PARAMETER_TYPES)[number];
