import { protos } from 'prismarine-nbt';
import type { Block } from '../../src/core/catalog/block';
import { normalizeIdentifier } from '../../src/core/catalog/normalizeIdentifier';

export type NbtStates = Readonly<Record<string, { type: string; value: string | number }>>;

interface BlockNbt {
  readonly value: { name: { value: string }; states: { value: NbtStates } };
}

/** Reads an `id_meta_to_nbt` file, whose layout the README of BedrockBlockUpgradeSchema gives. */
export function readDataValueMap(bytes: Buffer): Map<string, (Block | undefined)[]> {
  let offset = 0;
  function readValue<Value>(type: 'varint' | 'nbt'): Value {
    const { data, metadata } = protos.little.parsePacketBuffer(type, bytes.subarray(offset));
    offset += metadata.size;
    return data;
  }

  const blocksByName = new Map<string, (Block | undefined)[]>();
  const nameCount = readValue<number>('varint');
  for (let nameIndex = 0; nameIndex < nameCount; nameIndex++) {
    const nameLength = readValue<number>('varint');
    const name = bytes.toString('utf8', offset, offset + nameLength);
    offset += nameLength;

    const blocks: (Block | undefined)[] = [];
    const blockCount = readValue<number>('varint');
    for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
      const dataValue = readValue<number>('varint');
      const { value } = readValue<BlockNbt>('nbt');
      blocks[dataValue] = {
        id: normalizeIdentifier(value.name.value),
        states: convertNbtStates(value.states.value),
      };
    }
    blocksByName.set(normalizeIdentifier(name), blocks);
  }
  return blocksByName;
}

/** NBT stores a boolean state as a byte. */
export function convertNbtStates(states: NbtStates): Block['states'] {
  return Object.fromEntries(
    Object.entries(states).map(([name, { type, value }]) => [name, type === 'byte' ? value !== 0 : value]),
  );
}
