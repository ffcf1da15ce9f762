import { createWarning } from '../diagnostic';
import type { Filter, SelectorNode } from '../syntaxTree';
import type { LineReader } from './LineReader';
import { readFilters } from './readFilters';
import { SELECTOR_SCHEMA, SELECTOR_VARIABLES } from './selectorParameters';

/** Includes the spaces before `[key=`, but not those in `tell @a [Server] Hi`, whose bracket is text. */
const VARIABLE_PATTERN = /[A-Za-z]*(?:[ \t]+(?=\[[ \t]*(?:\w+[ \t]*)?(?:=|$)))?/y;
const NO_FILTERS: readonly Filter[] = [];

/** Reads a selector when `@` is next. */
export function readSelector(reader: LineReader): SelectorNode | undefined {
  const from = reader.offset;
  if (reader.text[from] !== '@') return undefined;
  const variable = readVariable(reader);
  const variableEnd = from + 1 + variable.length;
  if (!SELECTOR_VARIABLES.has(variable)) {
    reader.reportError(
      { from, to: variableEnd },
      { code: 'badSelector', reason: 'unknownVariable', name: `@${variable}` },
    );
  }

  const bracketOffset = reader.offset;
  if (reader.text[bracketOffset] !== '[') {
    return { kind: 'selector', from, to: variableEnd, variable, filters: NO_FILTERS };
  }

  const diagnosticCount = reader.diagnostics.length;
  const filters = readFilters(reader, SELECTOR_SCHEMA, variable);
  const to = reader.offset;
  if (filters.length === 0 && reader.diagnostics.length === diagnosticCount) {
    reader.diagnostics.push(
      createWarning(
        { from: bracketOffset, to },
        { code: 'badSelector', reason: 'emptyBrackets', name: '[]' },
      ),
    );
  }
  return { kind: 'selector', from, to, variable, filters };
}

function readVariable(reader: LineReader): string {
  const { text } = reader;
  const from = ++reader.offset;
  const letter = text[from] ?? '';
  // Most selectors are one letter before a bracket or a lower-case word, and need no pattern.
  const isOneLetter = text[from + 1] === '[' || (text[from + 1] === ' ' && text.charAt(from + 2) >= 'a');
  if (!isOneLetter || !SELECTOR_VARIABLES.has(letter)) return reader.readPattern(VARIABLE_PATTERN).trimEnd();
  reader.offset++;
  return letter;
}
