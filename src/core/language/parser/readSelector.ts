import { createWarning } from '../diagnostic';
import type { Filter, SelectorNode } from '../syntaxTree';
import type { LineReader } from './LineReader';
import { readFilters } from './readFilters';
import { SELECTOR_SCHEMA, SELECTOR_VARIABLES } from './selectorParameters';

const VARIABLE_PATTERN = /[A-Za-z]+/y;
const NO_FILTERS: readonly Filter[] = [];

/** Reads a selector when `@` is next. In a message, a bracket after a space is ordinary text. */
export function readSelector(reader: LineReader, isInMessage = false): SelectorNode | undefined {
  const from = reader.offset;
  if (reader.text[from] !== '@') return undefined;
  reader.offset++;
  const variable = reader.readPattern(VARIABLE_PATTERN);
  const variableEnd = reader.offset;
  if (!SELECTOR_VARIABLES.has(variable)) {
    reader.reportError(
      { from, to: variableEnd },
      { code: 'badSelector', reason: 'unknownVariable', name: `@${variable}` },
    );
  }

  const bracketOffset = isInMessage ? variableEnd : reader.skipSpaces();
  if (reader.text[bracketOffset] !== '[') {
    reader.offset = variableEnd;
    return { kind: 'selector', from, to: variableEnd, variable, filters: NO_FILTERS };
  }

  const diagnosticCount = reader.diagnostics.length;
  const filters = readFilters(reader, SELECTOR_SCHEMA, variable);
  const to = reader.offset;
  if (filters.length === 0 && reader.diagnostics.length === diagnosticCount) {
    reader.diagnostics.push(
      createWarning(
        { from: bracketOffset, to },
        { code: 'badSelector', reason: 'emptyBrackets', name: `@${variable}` },
      ),
    );
  }
  return { kind: 'selector', from, to, variable, filters };
}
