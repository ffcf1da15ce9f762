import {
  ANY_DATA_VALUE,
  type Block,
  getBlockStates,
  getBlockStateValue,
  normalizeIdentifier,
  resolveBlock,
} from '../../catalog';
import type { BlockNode } from '../../language/syntaxTree';
import { AIR, type BlockFilter, type World } from '../world/World';

const DATA_VALUE_COUNT = 16;

/** Converts block arguments to palette indexes and filters, once for each spelling. */
export class BlockResolver {
  private readonly paletteIndexByKey = new Map<string, number>();
  private readonly filterByKey = new Map<string, BlockFilter>();

  constructor(private readonly world: World) {}

  getPaletteIndex(node: BlockNode): number {
    const key = getNodeKey(node);
    let paletteIndex = this.paletteIndexByKey.get(key);
    if (paletteIndex === undefined) {
      paletteIndex = this.world.addToPalette(omitDefaultStates(resolveBlockNode(node)));
      this.paletteIndexByKey.set(key, paletteIndex);
    }
    return paletteIndex;
  }

  /** The filter ignores the states that `node` does not mention. */
  getFilter(node: BlockNode): BlockFilter {
    const key = getNodeKey(node);
    let filter = this.filterByKey.get(key);
    if (filter === undefined) {
      const isMatch = createBlockPredicate(node);
      const resultByPaletteIndex: boolean[] = [];
      filter = (paletteIndex) =>
        (resultByPaletteIndex[paletteIndex] ??= isMatch(this.world.palette[paletteIndex] ?? AIR));
      this.filterByKey.set(key, filter);
    }
    return filter;
  }
}

function getNodeKey({ name, dataValue, states }: BlockNode): string {
  if (states !== undefined)
    return `${name} ${states.entries.map((entry) => `${entry.name.value}=${entry.value.value}`).join()}`;
  return dataValue === undefined ? name : `${name} ${dataValue.value}`;
}

function resolveBlockNode(node: BlockNode): Block {
  const states = Object.fromEntries(
    node.states?.entries.map(({ name, value }) => [name.value, value.value]) ?? [],
  );
  return (
    resolveBlock(node.name, node.dataValue?.value, states) ?? { id: normalizeIdentifier(node.name), states }
  );
}

/** Equal blocks must share a palette index, however they were written. */
function omitDefaultStates({ id, states }: Block): Block {
  const definitions = getBlockStates(id);
  const entries = Object.entries(states).filter(
    ([name, value]) => definitions?.get(name)?.defaultValue !== value,
  );
  return { id, states: Object.fromEntries(entries) };
}

function createBlockPredicate(node: BlockNode): (block: Block) => boolean {
  const expectedBlock = resolveBlockNode(node);
  if (!node.states?.entries.length && (node.dataValue?.value ?? ANY_DATA_VALUE) === ANY_DATA_VALUE) {
    // A legacy name such as `wool`, or any name with the data value -1, stands for all its variants.
    const hasVariants = node.dataValue !== undefined || expectedBlock.id !== normalizeIdentifier(node.name);
    const ids = hasVariants ? [expectedBlock.id, ...listVariantIds(node.name)] : [expectedBlock.id];
    return (block) => ids.includes(block.id);
  }
  // A data value fixes every state, so those that it leaves at their defaults must match too.
  const getStateNames = (block: Block): string[] =>
    Object.keys(node.dataValue ? { ...block.states, ...expectedBlock.states } : expectedBlock.states);
  return (block) =>
    block.id === expectedBlock.id &&
    getStateNames(block).every(
      (name) => getBlockStateValue(block, name) === getBlockStateValue(expectedBlock, name),
    );
}

function listVariantIds(name: string): (string | undefined)[] {
  return Array.from({ length: DATA_VALUE_COUNT }, (_, dataValue) => resolveBlock(name, dataValue)?.id);
}
