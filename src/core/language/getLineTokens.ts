import type { GameVersion } from '../catalog';
import { listCommandNodes } from './listCommandNodes';
import { parseLine } from './parseLine';
import { MAX_LINE_LENGTH } from './parser/readLine';
import type { Argument, CommandNode, Filter, SelectorNode, StringNode, ValueType } from './syntaxTree';
import type { TextRange } from './textRange';

export type TokenKind =
  | 'command'
  | 'keyword'
  | 'selector'
  | 'coordinate'
  | 'string'
  | 'identifier'
  | 'function'
  | 'number'
  | 'property'
  | 'punctuation'
  | 'comment';

export interface Token extends TextRange {
  readonly kind: TokenKind;
}

/** Covers what the syntax tree has no leaves for: JSON, brackets, and the text after a syntax error. */
const LEXICAL_RULES: readonly (readonly [TokenKind, RegExp])[] = [
  ['property', /"[^"\\]*"(?=:)/],
  ['string', /"[^"\\]*(?:\\.[^"\\]*)*"?/],
  ['selector', /@[a-z]+/],
  ['coordinate', /[~^][-+]?[\d.]*/],
  ['number', /-?\b\d[\d.]*|\b(?:true|false|null)\b/],
  ['punctuation', /[[\]{},=!]+|\B:/],
];
const LEXICAL_PATTERN = new RegExp(LEXICAL_RULES.map(([, { source }]) => `(${source})`).join('|'), 'g');

/** Returns the highlighted ranges of a line: ordered, not empty and not overlapping. */
export function getLineTokens(text: string, engineVersion: GameVersion): Token[] {
  if (text.length > MAX_LINE_LENGTH) return [];
  const line = parseLine(text, engineVersion);
  const treeTokens = listCommandNodes(line).flatMap(getCommandTokens);
  if (line.comment) treeTokens.push(createToken('comment', line.comment));

  const tokens: Token[] = [];
  let offset = 0;
  for (const token of treeTokens) {
    if (token.from === token.to) continue;
    addLexicalTokens(tokens, text, { from: offset, to: token.from });
    tokens.push(token);
    offset = token.to;
  }
  addLexicalTokens(tokens, text, { from: offset, to: text.length });
  return tokens;
}

function addLexicalTokens(tokens: Token[], text: string, { from, to }: TextRange): void {
  const gapText = text.slice(from, to);
  if (gapText.trim() === '') return;
  for (const match of gapText.matchAll(LEXICAL_PATTERN)) {
    const rule = LEXICAL_RULES.find((_, ruleIndex) => match[ruleIndex + 1] !== undefined);
    const tokenFrom = from + match.index;
    if (rule) tokens.push({ kind: rule[0], from: tokenFrom, to: tokenFrom + match[0].length });
  }
}

function getCommandTokens(command: CommandNode): Token[] {
  const nameToken: Token = { kind: 'command', from: command.from, to: command.nameEnd };
  return [nameToken, ...command.arguments.flatMap(getArgumentTokens)];
}

function getArgumentTokens({ parameter, value }: Argument): Token[] {
  switch (value.kind) {
    case 'keyword':
      return [createToken('keyword', value)];
    case 'string':
      return [createToken(getStringKind(parameter.type, value), value)];
    case 'block':
      return [createToken('identifier', value)];
    case 'number':
    case 'range':
    case 'boolean':
      return [createToken('number', value)];
    case 'coordinate':
    case 'position':
      return [createToken('coordinate', value)];
    case 'wildcard':
      return [createToken('selector', value)];
    case 'selector':
      return getSelectorTokens(value);
    case 'filterGroup':
      return value.filters.flatMap(getFilterTokens);
    case 'filterList':
      return value.groups.flatMap(({ filters }) => filters.flatMap(getFilterTokens));
    case 'blockStates':
      return value.entries.map(({ name }) => createToken('property', name));
    case 'json':
      return [];
    case 'message':
      return [
        { kind: 'string', from: value.from, to: value.selectors[0]?.from ?? value.to },
        ...value.selectors.flatMap((selector, index): Token[] => {
          const textEnd = Math.max(selector.to, value.selectors[index + 1]?.from ?? value.to);
          return [...getSelectorTokens(selector), { kind: 'string', from: selector.to, to: textEnd }];
        }),
      ];
  }
}

function getSelectorTokens({ from, to, variable, filters }: SelectorNode): Token[] {
  // The `@s` that the old execute implies has no text.
  if (from === to) return [];
  return [{ kind: 'selector', from, to: from + 1 + variable.length }, ...filters.flatMap(getFilterTokens)];
}

function getFilterTokens(filter: Filter): Token[] {
  return [createToken('property', filter.key), ...getArgumentTokens(filter)];
}

function getStringKind(type: ValueType, { isQuoted }: StringNode): TokenKind {
  if (type === 'functionPath') return 'function';
  if (isQuoted || type === 'string') return 'string';
  return ['target', 'playerTarget', 'wildcardTarget', 'scoreHolder'].includes(type)
    ? 'selector'
    : 'identifier';
}

function createToken(kind: TokenKind, { from, to }: TextRange): Token {
  return { kind, from, to };
}
