import { type CommandSpec, findCommand } from '../../catalog';
import { createWarning } from '../diagnostic';
import type { CommandNode, ParsedLine } from '../syntaxTree';
import type { TextRange } from '../textRange';
import { checkSyntaxVersion } from './checkSyntaxVersion';
import { getGrammar } from './grammar';
import type { LineReader } from './LineReader';
import { readCommand } from './readCommand';
import { readExecute } from './readExecute';

export const MAX_LINE_LENGTH = 100_000;

const NON_SPACE_PATTERN = /[^ \t]+/y;

export function readLine(reader: LineReader): ParsedLine {
  const { text, diagnostics } = reader;
  const clauses: CommandNode[] = [];
  const range = { from: reader.skipSpaces(), to: text.length };
  if (text[range.from] === '#') return { clauses, command: undefined, comment: range, diagnostics };

  if (range.from === range.to) {
    reader.caret?.expectations.push({ kind: 'command', from: range.from });
    return { clauses, command: undefined, comment: undefined, diagnostics };
  }
  if (text.length > MAX_LINE_LENGTH) {
    diagnostics.push(createWarning(range, { code: 'lineTooLong', limit: MAX_LINE_LENGTH }));
    return { clauses, command: undefined, comment: undefined, diagnostics };
  }

  if (hasSlashPrefix(reader))
    reader.reportError({ from: range.from, to: range.from + 1 }, { code: 'leadingSlash' });
  const command = readCommandChain(reader, clauses);
  return { clauses, command, comment: readTrailingComment(reader), diagnostics };
}

/** Appends the clauses of each `execute` to `clauses`, and returns the command after them. */
function readCommandChain(reader: LineReader, clauses: CommandNode[]): CommandNode | undefined {
  while (!reader.hasReachedDiagnosticLimit()) {
    // The game accepts a slash before the command that `execute` runs.
    if (hasSlashPrefix(reader)) reader.offset++;
    const from = reader.skipSpaces();
    const spec = readCommandName(reader);
    if (!spec) return undefined;
    const nameRange = { from, to: reader.offset };
    if (spec.name !== 'execute') {
      const { command, endNode } = readCommand(reader, spec, getGrammar(spec).root, nameRange);
      if (endNode) checkSyntaxVersion(reader, command);
      return command;
    }
    if (!readExecute(reader, spec, nameRange, clauses)) return undefined;
  }
  return undefined;
}

function hasSlashPrefix({ text, offset }: LineReader): boolean {
  return text[offset] === '/' && text[offset + 1] !== '/';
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

function readTrailingComment({ text, offset, diagnostics }: LineReader): TextRange | undefined {
  if (text[offset] !== '#') return undefined;
  const comment = { from: offset, to: text.length };
  diagnostics.push(createWarning(comment, { code: 'trailingComment' }));
  return comment;
}
