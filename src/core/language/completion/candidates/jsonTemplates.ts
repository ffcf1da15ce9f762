import { type Candidate, splitAtCaret } from '../candidate';

/** The empty value of each key of a JSON object. `|` marks the caret. */
export type JsonTemplates = Readonly<Record<string, string>>;

export const RAWTEXT_ROOT: JsonTemplates = { rawtext: '[|]' };

export const RAWTEXT_COMPONENTS: JsonTemplates = {
  text: '"|"',
  selector: '"|"',
  score: '{"name":"@s","objective":"|"}',
  translate: '"|"',
};

export const ITEM_COMPONENTS: JsonTemplates = {
  'minecraft:can_destroy': '{"blocks":["|"]}',
  'minecraft:can_place_on': '{"blocks":["|"]}',
  'minecraft:item_lock': '{"mode":"|"}',
  'minecraft:keep_on_death': '{}',
};

/** Lists a whole message for each kind of component. */
export function listRawtextTemplates(): Candidate[] {
  return listObjectTemplates(RAWTEXT_COMPONENTS, (component) => `{"rawtext":[${component}]}`);
}

export function listItemComponentTemplates(): Candidate[] {
  return listObjectTemplates(ITEM_COMPONENTS);
}

/** Lists an object with one key for each of `templates`. */
export function listObjectTemplates(
  templates: JsonTemplates,
  wrapObject = (objectText: string): string => objectText,
): Candidate[] {
  return Object.entries(templates).map(([key, value]) => {
    const template = wrapObject(`{"${key}":${value}}`);
    return {
      label: key,
      kind: 'property',
      text: '',
      detail: template.replace('|', '…'),
      ...splitAtCaret(template),
    };
  });
}

export function listKeyTemplates(templates: JsonTemplates): Candidate[] {
  return Object.entries(templates).map(([key, value]) => ({
    label: key,
    kind: 'property',
    ...splitAtCaret(`:${value}`),
  }));
}
