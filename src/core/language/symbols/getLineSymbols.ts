import { visit } from 'jsonc-parser/lib/esm/main.js';
import type { GameVersion } from '../../catalog';
import { forEachArgument } from '../forEachArgument';
import { getArgument } from '../getArgument';
import { parseLine } from '../parseLine';
import type { CommandNode, JsonNode, StringNode, ValueType } from '../syntaxTree';
import { getRangeText, type TextRange } from '../textRange';
import type { LineSymbol, SymbolKind } from './packSymbol';

/** A line without one of these words mentions no symbol, and needs no parsing. */
const SYMBOL_HINT_PATTERN = /function|schedule|score|tag/i;
const SELECTOR_COMMAND = 'testfor ';
const RUN_KEYWORD = ' run ';

const KINDS_BY_TYPE: Partial<Record<ValueType, SymbolKind>> = {
  functionPath: 'function',
  objective: 'objective',
  tag: 'tag',
  scoreHolder: 'scoreHolder',
};

/** Lists the symbols of one line in text order. It skips those between a syntax error and the last `run`. */
export function getLineSymbols(lineText: string, engineVersion: GameVersion): LineSymbol[] {
  if (!SYMBOL_HINT_PATTERN.test(lineText)) return [];
  const symbols: LineSymbol[] = [];
  const line = parseLine(lineText, engineVersion);
  forEachArgument(line, ({ parameter, value }, command) => {
    const kind = KINDS_BY_TYPE[parameter.type];
    if (kind !== undefined && value.kind === 'string' && value.value !== '') {
      const { from, to } = getNameRange(lineText, value);
      symbols.push({ kind, name: value.value, from, to, isDefinition: isDefinition(command, value) });
    } else if (parameter.type === 'rawtext' && value.kind === 'json' && value.value !== undefined) {
      symbols.push(...getRawtextSymbols(lineText, value, engineVersion));
    }
  });
  const error = line.command ? undefined : line.diagnostics.at(-1);
  if (error?.severity !== 'error') return symbols;
  return [
    ...symbols,
    ...getFinalCommandSymbols(lineText, Math.max(error.from, line.clauses.at(-1)?.to ?? 0), engineVersion),
  ];
}

/** Reads the command of an `execute` chain whose parsing ended at `errorOffset`. */
function getFinalCommandSymbols(
  lineText: string,
  errorOffset: number,
  engineVersion: GameVersion,
): LineSymbol[] {
  const runOffset = lineText.lastIndexOf(RUN_KEYWORD);
  if (runOffset === -1 || runOffset + 1 < errorOffset) return [];
  const from = runOffset + RUN_KEYWORD.length;
  return shiftSymbols(getLineSymbols(lineText.slice(from), engineVersion), from);
}

function getNameRange(lineText: string, { from, to, isQuoted }: StringNode): TextRange {
  return isQuoted ? { from: from + 1, to: lineText[to - 1] === '"' ? to - 1 : to } : { from, to };
}

function isDefinition(command: CommandNode, name: StringNode): boolean {
  if (getArgument(command, 'action', 'keyword')?.value !== 'add') return false;
  if (command.spec.name === 'tag') return getArgument(command, 'tag', 'string') === name;
  return getArgument(command, 'category', 'keyword')?.value === 'objectives';
}

function getRawtextSymbols(lineText: string, json: JsonNode, engineVersion: GameVersion): LineSymbol[] {
  const symbols: LineSymbol[] = [];
  visit(getRangeText(lineText, json), {
    onLiteralValue(value: unknown, offset, length, _line, _column, getPath) {
      const key = getPath().at(-1);
      if (typeof value !== 'string' || value === '') return;
      const range = { from: json.from + offset + 1, to: json.from + offset + length - 1 };
      if (key === 'selector' || (key === 'name' && value.startsWith('@'))) {
        symbols.push(...getQuotedSelectorSymbols(lineText, range, engineVersion));
      } else if (key === 'objective' || (key === 'name' && value !== '*')) {
        symbols.push({
          kind: key === 'name' ? 'scoreHolder' : 'objective',
          name: value,
          ...range,
          isDefinition: false,
        });
      }
    },
  });
  return symbols;
}

/** Parses a selector inside a JSON string. Spaces take the place of backslashes, which keeps the offsets. */
function getQuotedSelectorSymbols(
  lineText: string,
  range: TextRange,
  engineVersion: GameVersion,
): LineSymbol[] {
  const selectorText = getRangeText(lineText, range).replace(/\\"([^"]*)\\"/g, ' "$1" ');
  const shift = range.from - SELECTOR_COMMAND.length;
  return shiftSymbols(getLineSymbols(SELECTOR_COMMAND + selectorText, engineVersion), shift);
}

function shiftSymbols(symbols: readonly LineSymbol[], shift: number): LineSymbol[] {
  return symbols.map((symbol) => ({
    ...symbol,
    from: symbol.from + shift,
    to: symbol.to + shift,
  }));
}
