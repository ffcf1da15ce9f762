import { isJsonObject } from '../json/isJsonObject';

/** Supplies the parts of a message that depend on the world. */
export interface RawTextResolver {
  /** Returns the names of the entities that a selector such as `@p` matches. */
  readonly resolveSelector: (selectorText: string) => string;
  /** `holderText` is a selector, a name, or `*` for the reader. */
  readonly resolveScore: (holderText: string, objective: string) => string;
}

const MAX_NESTING_DEPTH = 16;
/** Nested placeholders can multiply the length at every level. */
const MAX_TEXT_LENGTH = 8_192;
const PLACEHOLDER_PATTERN = /%%(s|[1-9])/g;

/**
 * Converts parsed `{"rawtext": [...]}` JSON to text with § codes. Malformed components yield no text.
 * A `translate` key stands for itself, with its placeholders filled in.
 */
export function renderRawText(json: unknown, resolver: RawTextResolver, depth = 0): string {
  if (!isJsonObject(json) || depth > MAX_NESTING_DEPTH) return '';
  const { rawtext, text, selector, score, translate } = json;
  if (typeof text === 'string') return text;
  if (typeof selector === 'string') return resolver.resolveSelector(selector);
  if (isJsonObject(score) && typeof score.name === 'string' && typeof score.objective === 'string') {
    return resolver.resolveScore(score.name, score.objective);
  }
  if (typeof translate === 'string') {
    const substitutions = isJsonObject(json.with) ? json.with.rawtext : json.with;
    return fillPlaceholders(translate, renderComponents(substitutions, resolver, depth));
  }
  return renderComponents(rawtext, resolver, depth).join('').slice(0, MAX_TEXT_LENGTH);
}

/** Empty components are dropped, so that a selector without a match shifts the later substitutions. */
function renderComponents(components: unknown, resolver: RawTextResolver, depth: number): string[] {
  if (!Array.isArray(components)) return [];
  return components
    .map((component) =>
      typeof component === 'string' ? component : renderRawText(component, resolver, depth + 1),
    )
    .filter((text) => text !== '');
}

function fillPlaceholders(template: string, substitutions: readonly string[]): string {
  let nextIndex = 0;
  return template
    .slice(0, MAX_TEXT_LENGTH)
    .replace(
      PLACEHOLDER_PATTERN,
      (_, name: string) => substitutions[name === 's' ? nextIndex++ : Number(name) - 1] ?? '',
    )
    .slice(0, MAX_TEXT_LENGTH);
}
