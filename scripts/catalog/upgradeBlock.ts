import type { Block, BlockStateValue } from '../../src/core/catalog/block';
import { normalizeIdentifier } from '../../src/core/catalog/normalizeIdentifier';

/** One file of BedrockBlockUpgradeSchema. Its tables are keyed by the block's name before the upgrade. */
export interface BlockUpgradeSchema {
  readonly renamedIds?: Record<string, string>;
  readonly addedProperties?: Record<string, TaggedStates>;
  readonly removedProperties?: Record<string, string[]>;
  readonly renamedProperties?: Record<string, Record<string, string>>;
  readonly remappedPropertyValues?: Record<string, Record<string, string>>;
  readonly remappedPropertyValuesIndex?: Record<string, { old: TaggedValue; new: TaggedValue }[]>;
  readonly flattenedProperties?: Record<string, FlattenRule>;
  readonly remappedStates?: Record<string, StateRemap[]>;
}

type TaggedValue = { byte: number } | { int: number } | { string: string };
type TaggedStates = Record<string, TaggedValue> | null | undefined;

/** Moves a state's value into the block's name. */
interface FlattenRule {
  readonly prefix: string;
  readonly flattenedProperty: string;
  readonly suffix: string;
  readonly flattenedValueRemaps?: Record<string, string>;
}

type StateRemap = { oldState: TaggedStates; newState: TaggedStates; copiedState?: string[] } & (
  { newName: string } | { newFlattenedName: FlattenRule }
);

/** Converts a block of any earlier release to its current name and states. */
export function upgradeBlock(block: Block, schemas: readonly BlockUpgradeSchema[]): Block {
  return schemas.reduce(
    (current, schema) => applyStateRemap(current, schema) ?? applyChanges(current, schema),
    block,
  );
}

function applyStateRemap({ id, states }: Block, schema: BlockUpgradeSchema): Block | undefined {
  const remap = findRule(schema.remappedStates, id)?.find(({ oldState }) =>
    Object.entries(readStates(oldState)).every(([name, value]) => states[name] === value),
  );
  if (remap === undefined) return undefined;
  const copiedStates = Object.entries(states).filter(([name]) => remap.copiedState?.includes(name));
  return {
    id:
      'newName' in remap
        ? normalizeIdentifier(remap.newName)
        : (getFlattenedId(states, remap.newFlattenedName) ?? id),
    states: { ...readStates(remap.newState), ...Object.fromEntries(copiedStates) },
  };
}

function applyChanges({ id, states }: Block, schema: BlockUpgradeSchema): Block {
  const flattenRule = findRule(schema.flattenedProperties, id);
  const removedNames = [...(findRule(schema.removedProperties, id) ?? []), flattenRule?.flattenedProperty];
  const newStates = readStates(findRule(schema.addedProperties, id));
  for (const [name, value] of Object.entries(states)) {
    if (removedNames.includes(name)) continue;
    const valueMapName = findRule(schema.remappedPropertyValues, id)?.[name] ?? '';
    const valueRemap = schema.remappedPropertyValuesIndex?.[valueMapName]?.find(
      ({ old }) => readValue(old) === value,
    );
    const newName = findRule(schema.renamedProperties, id)?.[name] ?? name;
    newStates[newName] = valueRemap === undefined ? value : readValue(valueRemap.new);
  }
  const flattenedId = flattenRule && getFlattenedId(states, flattenRule);
  return { id: flattenedId ?? normalizeIdentifier(findRule(schema.renamedIds, id) ?? id), states: newStates };
}

function getFlattenedId(states: Block['states'], rule: FlattenRule): string | undefined {
  const value = states[rule.flattenedProperty];
  if (value === undefined) return undefined;
  const valueText = String(typeof value === 'boolean' ? Number(value) : value);
  return normalizeIdentifier(
    rule.prefix + (rule.flattenedValueRemaps?.[valueText] ?? valueText) + rule.suffix,
  );
}

/** Some old names have capitals, such as `minecraft:seaLantern`. */
function findRule<Rule>(rulesByName: Record<string, Rule> = {}, id: string): Rule | undefined {
  return Object.entries(rulesByName).find(([name]) => normalizeIdentifier(name) === id)?.[1];
}

function readStates(states: TaggedStates): Record<string, BlockStateValue> {
  return Object.fromEntries(Object.entries(states ?? {}).map(([name, value]) => [name, readValue(value)]));
}

function readValue(value: TaggedValue): BlockStateValue {
  if ('byte' in value) return value.byte !== 0;
  return 'int' in value ? value.int : value.string;
}
