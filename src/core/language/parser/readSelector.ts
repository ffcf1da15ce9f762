import { createWarning } from '../diagnostic';
import type { Filter, SelectorNode } from '../syntaxTree';
import { type LineReader, SPACE_CODE } from './LineReader';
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
  const bracketOffset = reader.offset;
  if (reader.text[bracketOffset] !== '[') {
    return { kind: 'selector', from, to: from + 1 + variable.length, variable, filters: NO_FILTERS };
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
  const { text, offset: from } = reader;
  const letter = text[from + 1] ?? '';
  const nextCharacter = text[from + 2];
  // Most selectors are one letter before a bracket or another argument, and need no pattern.
  const isOneLetter =
    nextCharacter === '[' ||
    nextCharacter === undefined ||
    (nextCharacter === ' ' && text.charCodeAt(from + 3) > SPACE_CODE && text[from + 3] !== '[');
  if (isOneLetter && SELECTOR_VARIABLES.has(letter)) {
    reader.offset = from + 2;
    return letter;
  }

  reader.offset++;
  const variable = reader.readPattern(VARIABLE_PATTERN).trimEnd();
  if (!SELECTOR_VARIABLES.has(variable)) {
    reader.reportError(
      { from, to: from + 1 + variable.length },
      { code: 'badSelector', reason: 'unknownVariable', name: `@${variable}` },
    );
  }
  return variable;
}
