import type { Filter, FilterGroupNode, FilterListNode, StringNode, ValueNode } from '../syntaxTree';
import { getExpectedValue } from './getExpectedValue';
import type { LineReader } from './LineReader';
import { readList } from './readList';
import { readString } from './readScalars';
import { readSimpleValue } from './readSimpleValue';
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
  return readList<Filter>(reader, (previousFilters) => {
    if (reader.caret) recordExpectedKeys(reader, schema, previousFilters, selectorVariable);
    return readFilter(reader, schema);
  });
}

function readFilter(reader: LineReader, schema: FilterSchema): Filter | undefined {
  const isProperty = schema.userKeyParameter === PROPERTY_PARAMETER;
  const isKeyNegated = isProperty && reader.consumeSymbol('!');
  const key = readString(reader);
  const parameter =
    key &&
    (schema.userKeyParameter ??
      schema.parameters.get(key.value) ??
      schema.parameters.get(key.value.toLowerCase()));
  if (!key || !parameter) {
    reportKeyError(reader, schema, key);
    return undefined;
  }

  if (!reader.consumeSymbol('=')) {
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
  const value = readFilterValue(reader, parameter);
  if (!value) reader.reportExpectedValue(getExpectedValue([parameter]));
  return value && { parameter, value, key, isNegated };
}

function readFilterValue(reader: LineReader, parameter: FilterParameter): ValueNode | undefined {
  const { schema } = parameter;
  if (schema)
    return parameter.type === 'filterList' ? readGroupList(reader, schema) : readGroup(reader, schema);
  if (parameter.canBeEmpty) return readString(reader) ?? createEmptyString(reader.offset);
  return readSimpleValue(reader, parameter);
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
  const groups = readList(reader, () => {
    const group = readGroup(reader, schema);
    if (!group) reader.reportExpectedValue({ type: 'filterList' });
    return group;
  });
  return { kind: 'filterList', from, to: reader.offset, groups };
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
