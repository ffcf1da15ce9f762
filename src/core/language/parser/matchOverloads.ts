import { type CommandSpec, getOverloads, type Parameter } from '../../catalog';
import type { Argument } from '../syntaxTree';
import type { GrammarEdge, GrammarNode, LinkedEdge } from './grammar';
import type { LineReader } from './LineReader';
import type { MatchFailure } from './reportMatchFailure';

/** The state of a depth-first search of one command's overloads. */
export interface OverloadSearch {
  readonly reader: LineReader;
  readonly spec: CommandSpec;
  /** The arguments on the current search path. */
  readonly arguments: Argument[];
  /** The attempt that read the most text before it failed. */
  failure: MatchFailure | undefined;
}

/**
 * Reads arguments from `startNode` on, and recurses only where a failure leaves an alternative to try. Returns
 * the node at which the command or clause ends, or undefined when no overload matches.
 */
export function matchOverloads(search: OverloadSearch, startNode: GrammarNode): GrammarNode | undefined {
  const { reader, arguments: matchedArguments } = search;
  const { text, caret, diagnostics } = reader;
  const lineLength = text.length;
  let node = startNode;

  nextArgument: for (;;) {
    const from = reader.skipSpaces();
    const tracksCaret = caret !== undefined && !recordExpectations(search, node);
    const { continuation, keywordTable } = node;
    if (from === lineLength) {
      return node.canEnd || continuation ? node : recordFailure(search, node, from, node.edges);
    }
    // An `execute` clause with no further parameter ends here, whatever follows.
    if (continuation && node.edges.length === 0) return node;

    // A keyword is never read as a name: `clear` in `effect @s clear` is not an effect.
    const keywordEdge = keywordTable && readKeywordEdge(reader, node);
    const isComplete = continuation ? !keywordEdge : node.canEnd && text[from] === '#';
    for (let edge = keywordEdge ?? node.valueEdge; edge !== undefined; edge = edge.alternative) {
      const { parameter } = edge;
      const diagnosticCount = diagnostics.length;
      reader.offset = from;
      const value = edge.readValue(reader, parameter, matchedArguments);
      if (tracksCaret && reader.offset === lineLength) recordActiveEdge(search, edge);
      if (value !== undefined) {
        const argumentCount = matchedArguments.push({ parameter, value });
        if (!isComplete && edge.alternative === undefined) {
          node = edge.next;
          continue nextArgument;
        }
        const endNode = matchOverloads(search, edge.next);
        if (endNode) return endNode;
        matchedArguments.length = argumentCount - 1;
        diagnostics.length = diagnosticCount;
      } else if (reader.offset > from) {
        recordFailure(search, node, from, [edge]);
      }
    }

    reader.offset = from;
    return isComplete ? node : recordFailure(search, node, from, node.edges);
  }
}

/** Moves past the next word, and returns its edge when it is a keyword of `node` in any letter case. */
export function readKeywordEdge(reader: LineReader, node: GrammarNode): LinkedEdge | undefined {
  return node.keywordTable?.readValue(reader) ?? node.edgesByKeyword.get(reader.readWord().toLowerCase());
}

/** Records the parameters of `node` when the caret is in the next token, and returns whether it is. */
export function recordExpectations(search: OverloadSearch, node: GrammarNode): boolean {
  const caret = search.reader.getCaretInToken();
  if (!caret || !search.reader.isAfterSpace()) return false;
  for (const edge of node.edges) {
    if (!recordActiveEdge(search, edge)) continue;
    const { parameter } = edge;
    const axisIndex = isPosition(parameter) ? 0 : undefined;
    caret.expectations.push({ kind: 'value', from: search.reader.offset, parameter, axisIndex });
  }
  return true;
}

/** Returns false when the engine version selects none of the edge's overloads. */
function recordActiveEdge(search: OverloadSearch, { parameter, next }: GrammarEdge): boolean {
  const { reader, spec } = search;
  const overloads = getOverloads(spec, reader.engineVersion).filter((overload) =>
    next.overloads.includes(overload),
  );
  if (overloads.length === 0) return false;
  reader.caret?.activeParameters.push({
    spec,
    parameter,
    overloads,
    previousArguments: [...search.arguments],
  });
  return true;
}

function recordFailure(
  search: OverloadSearch,
  node: GrammarNode,
  argumentOffset: number,
  edges: readonly GrammarEdge[],
): undefined {
  const { offset, diagnostics } = search.reader;
  const parameters = edges.map(({ parameter }) => parameter);
  if (offset === search.failure?.offset) {
    search.failure.parameters.push(...parameters);
  } else if (!search.failure || offset > search.failure.offset) {
    search.failure = {
      node,
      offset,
      argumentOffset,
      parameters,
      arguments: [...search.arguments],
      diagnostics: [...diagnostics],
    };
  }
  return undefined;
}

function isPosition({ type }: Parameter): boolean {
  return type === 'position' || type === 'blockPosition';
}
