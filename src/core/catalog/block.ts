export type BlockStateValue = string | number | boolean;

/** A block as it stands in a world. */
export interface Block {
  /** The current identifier, without `minecraft:`. Other namespaces are kept. */
  readonly id: string;
  /** A state that is absent has its default value. */
  readonly states: Readonly<Record<string, BlockStateValue>>;
}

export interface BlockStateDefinition {
  readonly name: string;
  readonly values: readonly BlockStateValue[];
  readonly defaultValue: BlockStateValue;
  /** True for a state of an earlier release, such as `color` on `wool`. `resolveBlock` converts it. */
  readonly isLegacy?: boolean;
}

/** In a test for a block or an item, this data value matches every variant. */
export const ANY_DATA_VALUE = -1;
