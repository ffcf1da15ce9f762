import type { MessageNode, SelectorNode } from '../syntaxTree';
import { type LineReader, MAX_DIAGNOSTIC_COUNT } from './LineReader';
import { readSelector } from './readSelector';

const SELECTOR_START_PATTERN = /\B@(?:[aeprsn]|initiator)\b/g;

/** Reads the rest of the line as free text. */
export function readMessage(reader: LineReader): MessageNode {
  const { text, diagnostics, offset: from } = reader;
  const diagnosticCount = diagnostics.length;
  const selectors: SelectorNode[] = [];
  for (let selector = readNextSelector(reader); selector; selector = readNextSelector(reader)) {
    selectors.push(selector);
  }
  // Whether the game refuses a malformed selector in a message or prints it is uncertain.
  for (const diagnostic of diagnostics.splice(diagnosticCount)) {
    diagnostics.push({ ...diagnostic, severity: 'warning' });
  }
  reader.offset = text.length;
  const value = text.slice(from).trimEnd();
  return { kind: 'message', from, to: from + value.length, value, selectors };
}

function readNextSelector(reader: LineReader): SelectorNode | undefined {
  SELECTOR_START_PATTERN.lastIndex = reader.offset;
  const match = SELECTOR_START_PATTERN.exec(reader.text);
  if (!match || reader.diagnostics.length >= MAX_DIAGNOSTIC_COUNT) return undefined;
  reader.offset = match.index;
  return readSelector(reader);
}
