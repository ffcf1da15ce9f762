import { EQUIPMENT_SLOTS, type GameVersion, INPUT_PERMISSIONS, type Keyword } from '../../catalog';
import type { ValueParameter, ValueType } from '../syntaxTree';
import { getSimpleValueReader, type SimpleValueReader } from './getSimpleValueReader';
import { WordTable } from './WordTable';

export interface SelectorVariable {
  readonly since?: GameVersion;
  readonly isEducationOnly?: boolean;
  /** True when the variable refuses the `type` key. */
  readonly isAlwaysPlayer?: boolean;
}

/** Keyed by the letters after `@`. */
export const SELECTOR_VARIABLES: ReadonlyMap<string, SelectorVariable> = new Map<string, SelectorVariable>([
  ['s', {}],
  ['a', { isAlwaysPlayer: true }],
  ['p', { isAlwaysPlayer: true }],
  ['e', {}],
  ['r', {}],
  ['n', { since: [1, 21, 100] }],
  ['initiator', {}],
  ['c', { isEducationOnly: true }],
  ['v', { isEducationOnly: true }],
]);

export interface FilterParameter extends ValueParameter {
  /** True when `key=!value` is allowed. */
  readonly canNegate?: boolean;
  /** True when the value may be left out, as in `tag=`. */
  readonly canBeEmpty?: boolean;
  /** Which uses of the key may repeat. By default none. */
  readonly repetition?: 'any' | 'negated';
  /** The keys inside a `filterGroup` or `filterList`. */
  readonly schema?: FilterSchema;
  /** Reads the value of a parameter without a `schema`. */
  readonly readValue?: SimpleValueReader;
}

export interface FilterSchema {
  readonly parameters: ReadonlyMap<string, FilterParameter>;
  /** An index of `parameters`. */
  readonly keyTable: WordTable<FilterParameter>;
  /** The parameter of every key, where keys are the user's own names. */
  readonly userKeyParameter?: FilterParameter;
}

export const SCORE_OBJECTIVE_PARAMETER = createParameter('objective', 'objective');
export const SCORE_RANGE_PARAMETER = createParameter('score', 'integerRange', { repetition: 'any' });
export const PROPERTY_PARAMETER = createParameter('property', 'propertyValue', {
  canNegate: true,
  repetition: 'any',
});

const GAME_MODES = 'survival creative adventure spectator default s c a d 0 1 2 5 6'.split(' ');

const ITEM_SCHEMA = createSchema([
  createParameter('item', 'identifier', { registry: 'item' }),
  createParameter('quantity', 'integerRange'),
  createParameter('data', 'integer', { min: -1, max: 32_767 }),
  createParameter('location', 'keyword', { keywords: createKeywords([...EQUIPMENT_SLOTS.keys()]) }),
  createParameter('slot', 'integerRange'),
]);

const PERMISSION_SCHEMA = createSchema(
  [...INPUT_PERMISSIONS.keys()].map((name) =>
    createParameter(name, 'keyword', { keywords: createKeywords(['enabled', 'disabled']) }),
  ),
);

export const SELECTOR_SCHEMA = createSchema([
  createParameter('type', 'identifier', { registry: 'entity', canNegate: true, repetition: 'negated' }),
  createParameter('tag', 'tag', { canNegate: true, canBeEmpty: true, repetition: 'any' }),
  createParameter('name', 'string', { canNegate: true, canBeEmpty: true, repetition: 'negated' }),
  createParameter('scores', 'filterGroup', { schema: createSchema([], SCORE_RANGE_PARAMETER) }),
  ...['r', 'rm'].map((name) => createParameter(name, 'float', { min: 0 })),
  createParameter('c', 'integer'),
  createParameter('m', 'keyword', {
    keywords: createKeywords(GAME_MODES),
    canNegate: true,
    repetition: 'negated',
  }),
  createParameter('family', 'identifier', { registry: 'entityFamily', canNegate: true, repetition: 'any' }),
  createParameter('hasitem', 'filterList', { schema: ITEM_SCHEMA }),
  ...['x', 'y', 'z'].map((name) => createParameter(name, 'relativeFloat')),
  ...['dx', 'dy', 'dz'].map((name) => createParameter(name, 'float')),
  ...['l', 'lm'].map((name) => createParameter(name, 'integer', { min: 0 })),
  ...['rx', 'rxm'].map((name) => createParameter(name, 'float', { min: -90, max: 90 })),
  ...['ry', 'rym'].map((name) => createParameter(name, 'float', { min: -180, max: 180 })),
  createParameter('haspermission', 'filterGroup', { schema: PERMISSION_SCHEMA, repetition: 'any' }),
  createParameter('has_property', 'filterGroup', {
    schema: createSchema([], PROPERTY_PARAMETER),
    repetition: 'any',
  }),
]);

/** Lists every field, so that all filter parameters have one object shape. */
function createParameter(
  name: string,
  type: ValueType,
  options: Partial<FilterParameter> = {},
): FilterParameter {
  const { keywords, registry, min, max, canNegate, canBeEmpty, repetition, schema } = options;
  return {
    name,
    type,
    isOptional: true,
    keywords,
    registry,
    min,
    max,
    canNegate,
    canBeEmpty,
    repetition,
    schema,
    readValue: schema ? undefined : getSimpleValueReader({ name, type, keywords }),
  };
}

function createSchema(parameters: FilterParameter[], userKeyParameter?: FilterParameter): FilterSchema {
  const parametersByName = new Map(parameters.map((parameter) => [parameter.name, parameter]));
  return { parameters: parametersByName, keyTable: new WordTable(parametersByName, '='), userKeyParameter };
}

function createKeywords(words: readonly string[]): Map<string, Keyword> {
  return new Map(words.map((text) => [text, { text }]));
}
