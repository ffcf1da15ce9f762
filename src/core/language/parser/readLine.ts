import { type CommandSpec, findCommand } from '../../catalog';
import { createWarning } from '../diagnostic';
import type { CommandNode, ParsedLine } from '../syntaxTree';
import type { TextRange } from '../textRange';
import { checkSyntaxVersion } from './checkSyntaxVersion';
import { getGrammar } from './grammar';
import { type LineReader, MAX_DIAGNOSTIC_COUNT } from './LineReader';
import { readCommand } from './readCommand';
import { readExecute } from './readExecute';

export const MAX_LINE_LENGTH = 100_000;

const NON_SPACE_PATTERN = /[^ \t]+/y;

export function readLine(reader: LineReader): ParsedLine {
  const { text, diagnostics } = reader;
  const clauses: CommandNode[] = [];
  const from = reader.skipSpaces();
  const to = text.length;
  if (text[from] === '#') return { clauses, command: undefined, comment: { from, to }, diagnostics };

  if (from === to) {
    reader.caret?.expectations.push({ kind: 'command', from });
    return { clauses, command: undefined, comment: undefined, diagnostics };
  }
  if (to > MAX_LINE_LENGTH) {
    diagnostics.push(createWarning({ from, to }, { code: 'lineTooLong', limit: MAX_LINE_LENGTH }));
    return { clauses, command: undefined, comment: undefined, diagnostics };
  }

  if (consumeSlash(reader)) reader.reportError({ from, to: from + 1 }, { code: 'leadingSlash' });
  const command = readCommandChain(reader, clauses);
  const comment = text[reader.offset] === '#' ? readTrailingComment(reader) : undefined;
  return { clauses, command, comment, diagnostics };
}

/** Appends the clauses of each `execute` to `clauses`, and returns the command after them. */
function readCommandChain(reader: LineReader, clauses: CommandNode[]): CommandNode | undefined {
  while (reader.diagnostics.length < MAX_DIAGNOSTIC_COUNT) {
    const from = reader.skipSpaces();
    const spec = readCommandName(reader);
    if (!spec) return undefined;
    const nameRange = { from, to: reader.offset };
    if (spec.name !== 'execute') {
      const { command, endNode } = readCommand(reader, spec, getGrammar(spec).root, nameRange);
      if (endNode?.isOldSyntax) checkSyntaxVersion(reader, command);
      return command;
    }
    if (!readExecute(reader, spec, nameRange, clauses)) return undefined;
    // The game accepts a slash before the command that `execute` runs.
    consumeSlash(reader);
  }
  return undefined;
}

function consumeSlash(reader: LineReader): boolean {
  const { text, offset } = reader;
  if (text[offset] !== '/' || text[offset + 1] === '/') return false;
  reader.offset++;
  return true;
}

function readCommandName(reader: LineReader): CommandSpec | undefined {
  const from = reader.offset;
  // In `execute run` without a final space, the caret is still in `run`.
  if (reader.caret && !/\w/.test(reader.text.charAt(from - 1))) {
    reader.getCaretInToken()?.expectations.push({ kind: 'command', from });
  }
  const name = reader.readWord() || reader.readPattern(NON_SPACE_PATTERN);
  const spec = findCommand(name);
  if (name === '') reader.reportExpectedValue({ type: 'command' });
  else if (!spec) reader.reportError({ from, to: reader.offset }, { code: 'unknownCommand', name });
  return spec;
}

function readTrailingComment({ text, offset, diagnostics }: LineReader): TextRange {
  const comment = { from: offset, to: text.length };
  diagnostics.push(createWarning(comment, { code: 'trailingComment' }));
  return comment;
}
