import { type CommandSpec, compareVersions, findCommand, NEW_EXECUTE_VERSION } from '../../catalog';
import type { CommandNode } from '../syntaxTree';
import { getRangeText, type TextRange } from '../textRange';
import { checkSyntaxVersion } from './checkSyntaxVersion';
import { expandOldExecute } from './expandOldExecute';
import { getExpectedValue } from './getExpectedValue';
import { getGrammar, type GrammarNode } from './grammar';
import { type LineReader, MAX_DIAGNOSTIC_COUNT } from './LineReader';
import { readKeywordEdge, recordExpectations } from './matchOverloads';
import { readCommand } from './readCommand';

/** A player name and a position, and then the captured word. */
const PLAYER_AND_POSITION_PATTERN = /(?:\w+|"[^"]*") [-+~^.\d ]{3,}\/?([a-z]+)/iy;

/** Appends the clauses of one `execute` to `clauses`, and returns whether a command follows them. */
export function readExecute(
  reader: LineReader,
  spec: CommandSpec,
  nameRange: TextRange,
  clauses: CommandNode[],
): boolean {
  const { root, oldExecuteRoot } = getGrammar(spec);
  const isOldPack = compareVersions(reader.engineVersion, NEW_EXECUTE_VERSION) < 0;
  const startsWithSelector = reader.text[reader.skipSpaces()] === '@';
  const isOldForm =
    !startsWithSubcommand(reader, root) &&
    (isOldPack || startsWithSelector || isOldFormWithPlayerName(reader));
  if (!isOldForm) {
    if (isOldPack) reader.reportError(nameRange, { code: 'newSyntax', version: NEW_EXECUTE_VERSION });
    return readChain(reader, spec, root, nameRange, clauses);
  }

  const { command, endNode } = readCommand(reader, spec, oldExecuteRoot, nameRange);
  clauses.push(...(endNode ? expandOldExecute(command) : [command]));
  if (!isOldPack) {
    // What the old form lacks is no help in a pack that cannot use that form.
    if (!endNode && reader.diagnostics.at(-1)?.code !== 'unbalancedBrace') reader.diagnostics.pop();
    reader.reportError(command, { code: 'oldExecute' });
  }
  return endNode !== undefined;
}

function startsWithSubcommand(reader: LineReader, root: GrammarNode): boolean {
  const from = reader.offset;
  const edge = readKeywordEdge(reader, root);
  reader.offset = from;
  return edge !== undefined;
}

/** Tells `execute Alex ~ ~ ~ say hi` from a misspelled subcommand, which no command follows directly. */
function isOldFormWithPlayerName({ text, offset }: LineReader): boolean {
  PLAYER_AND_POSITION_PATTERN.lastIndex = offset;
  const word = PLAYER_AND_POSITION_PATTERN.exec(text)?.[1] ?? '';
  return word === 'detect' || findCommand(word) !== undefined;
}

function readChain(
  reader: LineReader,
  spec: CommandSpec,
  root: GrammarNode,
  nameRange: TextRange,
  clauses: CommandNode[],
): boolean {
  let clauseNameRange = nameRange;
  while (reader.diagnostics.length < MAX_DIAGNOSTIC_COUNT) {
    const from = reader.offset;
    const { command, endNode } = readCommand(reader, spec, root, clauseNameRange);
    if (command.to > command.from) clauses.push(command);
    if (!endNode) return command.arguments.length === 0 && recoverFromMissingRun(reader, from, clauses);
    if (endNode.isOldSyntax) checkSyntaxVersion(reader, command);
    if (endNode.continuation === 'command') return true;

    const { text, offset } = reader;
    if (endNode.canEnd && (offset === text.length || text[offset] === '#')) {
      recordExpectations({ reader, spec, arguments: [], failure: undefined }, root);
      return false;
    }
    clauseNameRange = { from: offset, to: offset };
  }
  return false;
}

/** When the unknown subcommand at `from` is a command, replaces its error and moves the reader back to it. */
function recoverFromMissingRun(reader: LineReader, from: number, clauses: CommandNode[]): boolean {
  reader.offset = from;
  const word = reader.peekWord();
  if (!findCommand(word) || reader.diagnostics.at(-1)?.from !== from) return false;
  reader.diagnostics.pop();

  const clause = clauses.at(-1);
  const argument = clause?.arguments.at(-1);
  if (clause && argument && getRangeText(reader.text, argument.value) === 'run') {
    // In `execute as run say hi`, `run` was read in place of the omitted argument.
    clauses[clauses.length - 1] = { ...clause, arguments: clause.arguments.slice(0, -1) };
    reader.reportError(argument.value, {
      code: 'invalidArgument',
      expected: getExpectedValue([argument.parameter]),
    });
  } else {
    reader.reportError({ from, to: from + word.length }, { code: 'missingRun' });
  }
  return true;
}
