/** The rows of the generated tables. scripts/generate-catalog.ts writes them, and ./index.ts reads them. */
import type { Block, BlockStateDefinition } from '../block';
import type { GameVersion } from '../gameVersion';
import type { RegistryName } from '../registryName';

/** A value, with every id that has it. */
export interface SharedRow<Value> {
  readonly ids: readonly string[];
  readonly value: Value;
}

export interface RegistryRow {
  readonly name: RegistryName;
  /** The names to offer, as a command writes them. */
  readonly ids: readonly string[];
  /** Accepted but not offered: legacy, technical and Education names. */
  readonly unlistedIds?: readonly string[];
  /** The first release of each id that 1.21.0 lacks. */
  readonly versions?: readonly SharedRow<GameVersion>[];
  /** Bedrock ids by Java Edition id. */
  readonly javaNames?: Readonly<Record<string, string>>;
}

/** The current form of a legacy block. Without `id`, the name is unchanged. */
export type BlockUpgrade = Partial<Block>;

export interface LegacyStates {
  readonly states: readonly BlockStateDefinition[];
  /** One for each combination of the states' values. The last state varies fastest. */
  readonly upgrades: readonly BlockUpgrade[];
}
