import { type CommandSpec, getOverloads, type Parameter } from '../../catalog';
import type { Argument } from '../syntaxTree';
import type { GrammarEdge, GrammarNode } from './grammar';
import type { LineReader } from './LineReader';
import { createKeywordNode } from './readScalars';
import { readValue } from './readValue';
import type { MatchFailure } from './reportMatchFailure';

/** Reads the arguments of one command by a depth-first search of its overloads. */
export class OverloadMatcher {
  /** The arguments on the current search path. */
  readonly arguments: Argument[] = [];
  /** The attempt that read the most text before it failed. */
  failure: MatchFailure | undefined = undefined;

  constructor(
    private readonly reader: LineReader,
    private readonly spec: CommandSpec,
  ) {}

  /** Returns the node at which the command or clause ends, or undefined when no overload matches. */
  matchNode(node: GrammarNode): GrammarNode | undefined {
    const { reader } = this;
    const from = reader.skipSpaces();
    const tracksCaret = reader.caret !== undefined && !this.recordExpectations(node);
    if (from === reader.text.length) {
      return node.canEnd || node.continuation ? node : this.recordFailure(node, from, node.edges);
    }
    // An `execute` clause with no further parameter ends here, whatever follows.
    if (node.continuation && node.edges.length === 0) return node;

    // A keyword is never read as a name: `clear` in `effect @s clear` is not an effect.
    const word = node.hasKeywords ? reader.readWord() : '';
    const keywordEdges =
      word === ''
        ? undefined
        : (node.edgesByKeyword.get(word) ?? node.edgesByKeyword.get(word.toLowerCase()));
    const edges = keywordEdges ?? node.valueEdges;
    const matchedArguments = this.arguments;
    // Without a JIT, for…of allocates an iterator, and this loop runs once per argument.
    for (let index = 0, edge = edges[0]; edge; edge = edges[++index]) {
      const { parameter } = edge;
      const diagnosticCount = reader.diagnostics.length;
      reader.offset = keywordEdges ? from + word.length : from;
      const value = keywordEdges
        ? createKeywordNode(parameter, word, from)
        : readValue(reader, parameter, matchedArguments);
      if (tracksCaret && reader.offset === reader.text.length) this.recordActiveEdge(edge);
      if (value) {
        matchedArguments.push({ parameter, value });
        const endNode = this.matchNode(edge.next);
        if (endNode) return endNode;
        matchedArguments.pop();
        reader.diagnostics.length = diagnosticCount;
      } else if (reader.offset > from) {
        this.recordFailure(node, from, [edge]);
      }
    }

    reader.offset = from;
    const isComplete = node.continuation ? !keywordEdges : node.canEnd && reader.text[from] === '#';
    return isComplete ? node : this.recordFailure(node, from, node.edges);
  }

  /** Records the parameters of `node` when the caret is in the next token, and returns whether it is. */
  recordExpectations(node: GrammarNode): boolean {
    const caret = this.reader.getCaretInToken();
    if (!caret || !this.reader.isAfterSpace()) return false;
    for (const edge of node.edges) {
      if (!this.recordActiveEdge(edge)) continue;
      const { parameter } = edge;
      const axisIndex = isPosition(parameter) ? 0 : undefined;
      caret.expectations.push({ kind: 'value', from: this.reader.offset, parameter, axisIndex });
    }
    return true;
  }

  /** Returns false when the engine version selects none of the edge's overloads. */
  private recordActiveEdge({ parameter, next }: GrammarEdge): boolean {
    const { reader, spec } = this;
    const overloads = getOverloads(spec, reader.engineVersion).filter((overload) =>
      next.overloads.includes(overload),
    );
    if (overloads.length === 0) return false;
    reader.caret?.activeParameters.push({
      spec,
      parameter,
      overloads,
      previousArguments: [...this.arguments],
    });
    return true;
  }

  private recordFailure(node: GrammarNode, argumentOffset: number, edges: readonly GrammarEdge[]): undefined {
    const { offset, diagnostics } = this.reader;
    const parameters = edges.map(({ parameter }) => parameter);
    if (offset === this.failure?.offset) {
      this.failure.parameters.push(...parameters);
    } else if (!this.failure || offset > this.failure.offset) {
      this.failure = {
        node,
        offset,
        argumentOffset,
        parameters,
        arguments: [...this.arguments],
        diagnostics: [...diagnostics],
      };
    }
    return undefined;
  }
}

function isPosition({ type }: Parameter): boolean {
  return type === 'position' || type === 'blockPosition';
}
