import { type Keyword, PARAMETER_TYPES, type Parameter, type ParameterType } from './commandSpec';
import { REGISTRY_NAMES } from './registryName';

const PARAMETER_PATTERN = /([<[])(\w+): ([^>\]]+)[>\]]|(\S+)/g;
const BOUNDED_NUMBER_PATTERN = /^(integer|float|duration) (-?\d+)?\.\.(-?\d+)?$/;
const KEYWORD_LIST_PATTERN = /^\((.+)\)$/;
const VERSIONED_KEYWORD_PATTERN = /^(.+)@(\d+)\.(\d+)\.(\d+)$/;

const KEYWORDS_BY_TYPE: Partial<Record<ParameterType, string>> = {
  boolean: 'true|false',
  operator: '=|+=|-=|*=|/=|%=|<|>|><',
  compareOperator: '=|<|<=|>|>=',
};

/** Parses the catalog's notation, such as `<target: target> add [amount: integer 1..64]`. */
export function parseOverloadSyntax(syntax: string): Parameter[] {
  return [...syntax.matchAll(PARAMETER_PATTERN)]
    .map(([, bracket, name = '', typeText = '', word]): Parameter =>
      word === undefined
        ? { name, isOptional: bracket === '[', ...parseType(typeText) }
        : {
            name: parseKeyword(word).text,
            isOptional: false,
            type: 'keyword',
            keywords: parseKeywords(word),
          },
    )
    .map(fillAbsentFields);
}

/** Parameters with one object shape keep the engine's inline caches in the parser effective. */
function fillAbsentFields({ name, type, isOptional, keywords, registry, min, max }: Parameter): Parameter {
  const hasVersionedKeyword = keywords && [...keywords.values()].some(({ since }) => since !== undefined);
  return { name, type, isOptional, keywords, hasVersionedKeyword, registry, min, max };
}

/** Parses `word` or `word@1.21.50`, where the version is the first release with that word. */
function parseKeyword(keywordText: string): Keyword {
  const [, text, major, minor, patch] = VERSIONED_KEYWORD_PATTERN.exec(keywordText) ?? [];
  if (text === undefined) return { text: keywordText };
  return { text, since: [Number(major), Number(minor), Number(patch)] };
}

function parseType(typeText: string): Omit<Parameter, 'name' | 'isOptional'> {
  const keywordList = KEYWORD_LIST_PATTERN.exec(typeText)?.[1];
  if (keywordList !== undefined) return { type: 'keyword', keywords: parseKeywords(keywordList) };

  const registry = REGISTRY_NAMES.find((registryName) => registryName === typeText);
  if (registry !== undefined) return { type: 'identifier', registry };

  const [, typeName = typeText, min, max] = BOUNDED_NUMBER_PATTERN.exec(typeText) ?? [];
  const type = PARAMETER_TYPES.find((parameterType) => parameterType === typeName);
  if (type === undefined) {
    throw new RangeError(`typeText must be a parameter type, registry or keyword list, got "${typeText}"`);
  }
  const keywords = KEYWORDS_BY_TYPE[type];
  if (keywords !== undefined) return { type, keywords: parseKeywords(keywords) };
  return { type, min: parseBound(min), max: parseBound(max) };
}

function parseKeywords(keywordList: string): Map<string, Keyword> {
  const keywords = keywordList.split('|').map(parseKeyword);
  return new Map(keywords.map((keyword) => [keyword.text.toLowerCase(), keyword]));
}

function parseBound(boundText: string | undefined): number | undefined {
  return boundText === undefined ? undefined : Number(boundText);
}
