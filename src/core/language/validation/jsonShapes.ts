import { hasIdentifier, isCustomIdentifier, normalizeIdentifier, type RegistryName } from '../../catalog';
import { isValidTarget } from '../parser/isValidTarget';

/** The JSON values that are accepted at one path. A value of a type without a field here is refused. */
export interface JsonShape {
  /** Shown to the user as a correct value. */
  readonly example: string;
  readonly isValidString?: (value: string) => boolean;
  /** The source of a string's valid values. */
  readonly registry?: RegistryName;
  readonly getItemShape?: () => JsonShape;
  readonly minItemCount?: number;
  readonly properties?: ReadonlyMap<string, JsonShape>;
  readonly requiredKeys?: readonly string[];
}

const TEXT: JsonShape = { example: '"Hello"', isValidString: () => true };

const COMPONENT_LIST: JsonShape = { example: '[{"text":"Hello"}]', getItemShape: () => COMPONENT };

export const RAWTEXT_SHAPE: JsonShape = {
  example: '{"rawtext":[{"text":"Hello"}]}',
  properties: new Map([['rawtext', { ...COMPONENT_LIST, minItemCount: 1 }]]),
  requiredKeys: ['rawtext'],
};

const SCORE: JsonShape = {
  example: '{"name":"@s","objective":"coins"}',
  properties: new Map([
    ['name', { example: '"@s"', isValidString: isValidTarget }],
    ['objective', { ...TEXT, example: '"coins"' }],
  ]),
  requiredKeys: ['name', 'objective'],
};

const COMPONENT: JsonShape = {
  example: '{"text":"Hello"}',
  properties: new Map([
    ['text', TEXT],
    ['selector', { example: '"@p"', isValidString: isValidTarget }],
    ['score', SCORE],
    ['translate', TEXT],
    ['with', { ...RAWTEXT_SHAPE, example: '["Steve"]', getItemShape: () => TEXT }],
    ['rawtext', COMPONENT_LIST],
  ]),
};

const BLOCK_NAME: JsonShape = {
  example: '"stone"',
  registry: 'block',
  isValidString(name) {
    const id = normalizeIdentifier(name);
    return isCustomIdentifier(id) || hasIdentifier('block', id);
  },
};

const BLOCK_LIST: JsonShape = {
  example: '{"blocks":["stone"]}',
  properties: new Map([['blocks', { example: '["stone"]', getItemShape: () => BLOCK_NAME }]]),
  requiredKeys: ['blocks'],
};

const LOCK_MODE: JsonShape = {
  example: '"lock_in_slot"',
  isValidString: (mode) => mode === 'lock_in_slot' || mode === 'lock_in_inventory',
};

const ITEM_COMPONENTS: readonly [string, JsonShape][] = [
  ['can_place_on', BLOCK_LIST],
  ['can_destroy', BLOCK_LIST],
  [
    'item_lock',
    {
      example: '{"mode":"lock_in_slot"}',
      properties: new Map([['mode', LOCK_MODE]]),
      requiredKeys: ['mode'],
    },
  ],
  ['keep_on_death', { example: '{}', properties: new Map() }],
];

export const ITEM_COMPONENTS_SHAPE: JsonShape = {
  example: '{"keep_on_death":{}}',
  properties: new Map([
    ...ITEM_COMPONENTS,
    ...ITEM_COMPONENTS.map(([key, shape]) => [`minecraft:${key}`, shape] as const),
  ]),
};
