import type { Filter, FilterGroupNode, FilterListNode, StringNode, ValueNode } from '../syntaxTree';
import { getExpectedValue } from './getExpectedValue';
import type { LineReader } from './LineReader';
import { type EntryReader, readList } from './readList';
import { readString } from './readScalars';
import {
  type FilterParameter,
  type FilterSchema,
  PROPERTY_PARAMETER,
  SCORE_OBJECTIVE_PARAMETER,
  SCORE_RANGE_PARAMETER,
  SELECTOR_SCHEMA,
  SELECTOR_VARIABLES,
} from './selectorParameters';

/** Reads the `key=value` pairs in the brackets or braces at the reader's offset. */
export function readFilters(reader: LineReader, schema: FilterSchema, selectorVariable = ''): Filter[] {
  return readList(reader, reader.caret ? createCaretFilterReader(selectorVariable) : readFilter, schema);
}

/** Returns a `readFilter` that first records the keys that may be typed at the caret. */
function createCaretFilterReader(selectorVariable: string): EntryReader<Filter, FilterSchema> {
  return (reader, schema, previousFilters) => {
    recordExpectedKeys(reader, schema, previousFilters, selectorVariable);
    return readFilter(reader, schema);
  };
}

function readFilter(reader: LineReader, schema: FilterSchema): Filter | undefined {
  const isProperty = schema.userKeyParameter === PROPERTY_PARAMETER;
  const isKeyNegated = isProperty && reader.consumeSymbol('!');
  const keyOffset = reader.offset;
  const exactParameter = schema.keyTable.readValue(reader);
  const key: StringNode | undefined = exactParameter
    ? { kind: 'string', from: keyOffset, to: reader.offset - 1, value: exactParameter.name, isQuoted: false }
    : readString(reader);
  const parameter =
    exactParameter ?? schema.userKeyParameter ?? (key && schema.parameters.get(key.value.toLowerCase()));
  if (!key || !parameter) {
    reportKeyError(reader, schema, key);
    return undefined;
  }

  if (!exactParameter && !reader.consumeSymbol('=')) {
    // A property name alone tests whether the entity has that property.
    if (isProperty) return { parameter, value: createEmptyString(key.to), key, isNegated: isKeyNegated };
    reader.reportMissingSymbol('=');
    return undefined;
  }

  const isNegated = parameter.type !== 'integerRange' && reader.consumeSymbol('!');
  if (isNegated && !parameter.canNegate) {
    const range = { from: reader.offset - 1, to: reader.offset };
    reader.reportError(range, { code: 'badSelector', reason: 'negatedKey', name: key.value });
  }

  const from = reader.skipSpaces();
  if (reader.caret) reader.getCaretInToken()?.expectations.push({ kind: 'value', from, parameter });
  const value = parameter.readValue?.(reader, parameter) ?? readNestedOrEmptyValue(reader, parameter);
  if (!value) reader.reportExpectedValue(getExpectedValue([parameter]));
  return value && { parameter, value, key, isNegated };
}

function readNestedOrEmptyValue(reader: LineReader, parameter: FilterParameter): ValueNode | undefined {
  const { schema } = parameter;
  if (schema)
    return parameter.type === 'filterList' ? readGroupList(reader, schema) : readGroup(reader, schema);
  return parameter.canBeEmpty ? createEmptyString(reader.offset) : undefined;
}

function readGroup(reader: LineReader, schema: FilterSchema): FilterGroupNode | undefined {
  const from = reader.offset;
  if (reader.text[from] !== '{') return undefined;
  const diagnosticCount = reader.diagnostics.length;
  const filters = readFilters(reader, schema);
  const isComplete = reader.diagnostics.length === diagnosticCount;
  return { kind: 'filterGroup', from, to: reader.offset, filters, isComplete };
}

function readGroupList(reader: LineReader, schema: FilterSchema): FilterListNode | undefined {
  const from = reader.offset;
  if (reader.text[from] !== '[') {
    const group = readGroup(reader, schema);
    return group && { kind: 'filterList', from, to: group.to, groups: [group] };
  }
  const groups = readList(reader, readRequiredGroup, schema);
  return { kind: 'filterList', from, to: reader.offset, groups };
}

function readRequiredGroup(reader: LineReader, schema: FilterSchema): FilterGroupNode | undefined {
  const group = readGroup(reader, schema);
  if (!group) reader.reportExpectedValue({ type: 'filterList' });
  return group;
}

function createEmptyString(offset: number): StringNode {
  return { kind: 'string', from: offset, to: offset, value: '', isQuoted: false };
}

function reportKeyError(reader: LineReader, schema: FilterSchema, key: StringNode | undefined): void {
  if (!key) {
    reader.reportExpectedValue({ type: 'key' });
  } else if (schema === SELECTOR_SCHEMA) {
    reader.reportError(key, { code: 'badSelector', reason: 'unknownKey', name: key.value });
  } else {
    reader.reportError(key, { code: 'unknownKey', name: key.value, choices: [...schema.parameters.keys()] });
  }
}

function recordExpectedKeys(
  reader: LineReader,
  schema: FilterSchema,
  previousFilters: readonly Filter[],
  selectorVariable: string,
): void {
  const caret = reader.getCaretInToken();
  if (!caret) return;
  const from = reader.offset;
  if (schema.userKeyParameter === SCORE_RANGE_PARAMETER) {
    caret.expectations.push({ kind: 'value', from, parameter: SCORE_OBJECTIVE_PARAMETER });
    return;
  }
  const parameters = [...schema.parameters.values()].filter((parameter) => {
    if (parameter.name === 'type' && SELECTOR_VARIABLES.get(selectorVariable)?.isAlwaysPlayer) return false;
    const isUsed = previousFilters.some((filter) => filter.parameter === parameter && !filter.isNegated);
    return !isUsed || parameter.repetition === 'any';
  });
  caret.expectations.push({ kind: 'filterKey', from, parameters });
}
