import type { CommandSpec, Overload, Parameter } from '../../catalog';
import { getValueReader, type ValueReader } from './getValueReader';
import { createKeywordReader } from './readScalars';
import { WordTable } from './WordTable';

/** A node of the prefix tree of a command's overloads: the state after some arguments. */
export interface GrammarNode {
  /** The overloads that pass through this node. */
  readonly overloads: Overload[];
  readonly edges: GrammarEdge[];
  /** The first edge to try for each word of the keyword and boolean parameters. */
  readonly edgesByKeyword: Map<string, LinkedEdge>;
  /** An index of `edgesByKeyword`. Undefined when that is empty. */
  keywordTable: WordTable<LinkedEdge> | undefined;
  /** The first of the remaining edges. */
  valueEdge: LinkedEdge | undefined;
  /** True when a block is among the arguments so far. */
  readonly isAfterBlock: boolean;
  /** True when each of `overloads` was removed in some engine version. */
  isOldSyntax: boolean;
  /** True when the line may end here. */
  canEnd: boolean;
  /** What follows an `execute` clause that is complete here. */
  continuation: 'executeChain' | 'command' | undefined;
}

export interface GrammarEdge {
  readonly parameter: Parameter;
  readonly next: GrammarNode;
}

/** An edge as the matcher follows it. */
export interface LinkedEdge extends GrammarEdge {
  readonly readValue: ValueReader;
  /** The edge to try when this one leads to no match. */
  readonly alternative: LinkedEdge | undefined;
}

export interface Grammar {
  readonly root: GrammarNode;
  /** The old form of `execute`. Its own tree keeps a mistyped subcommand from being read as a player name. */
  readonly oldExecuteRoot: GrammarNode;
}

const grammars = new Map<CommandSpec, Grammar>();

/** Includes the overloads of every engine version, so that syntax of another version is recognized. */
export function getGrammar(spec: CommandSpec): Grammar {
  let grammar = grammars.get(spec);
  if (!grammar) {
    grammar = {
      root: createPrefixTree(spec.overloads.filter((overload) => !isOldExecute(overload))),
      oldExecuteRoot: createPrefixTree(spec.overloads.filter(isOldExecute)),
    };
    grammars.set(spec, grammar);
  }
  return grammar;
}

function isOldExecute({ parameters }: Overload): boolean {
  return parameters[0]?.type === 'target' && parameters.at(-1)?.type === 'command';
}

function createPrefixTree(overloads: readonly Overload[]): GrammarNode {
  const root = createNode(false);
  for (const overload of overloads) addOverload(root, overload, 0);
  linkEdges(root);
  return root;
}

/** Links the edges from last to first, so that they are tried in the order of their overloads. */
function linkEdges(node: GrammarNode): void {
  const { edgesByKeyword } = node;
  for (const { parameter, next } of [...node.edges].reverse()) {
    if (parameter.type === 'keyword' || parameter.type === 'boolean') {
      for (const word of listKeywords(parameter)) {
        const readValue = createKeywordReader(parameter, word);
        edgesByKeyword.set(word, { parameter, next, readValue, alternative: edgesByKeyword.get(word) });
      }
    } else {
      node.valueEdge = { parameter, next, readValue: getValueReader(parameter), alternative: node.valueEdge };
    }
    linkEdges(next);
  }
  if (edgesByKeyword.size > 0) node.keywordTable = new WordTable(edgesByKeyword, ' ');
}

function addOverload(node: GrammarNode, overload: Overload, parameterIndex: number): void {
  node.overloads.push(overload);
  node.isOldSyntax &&= overload.removedIn !== undefined;
  const parameter = overload.parameters[parameterIndex];
  node.canEnd ||= parameter?.isOptional ?? true;
  if (!parameter) return;
  if (parameter.type === 'executeChain' || parameter.type === 'command') {
    node.continuation = parameter.type;
    return;
  }
  const edge = node.edges.find((candidate) => isSameParameter(candidate.parameter, parameter));
  addOverload((edge ?? addEdge(node, parameter)).next, overload, parameterIndex + 1);
}

function addEdge(node: GrammarNode, parameter: Parameter): GrammarEdge {
  const edge = { parameter, next: createNode(node.isAfterBlock || parameter.registry === 'block') };
  node.edges.push(edge);
  return edge;
}

function createNode(isAfterBlock: boolean): GrammarNode {
  return {
    overloads: [],
    edges: [],
    edgesByKeyword: new Map(),
    valueEdge: undefined,
    keywordTable: undefined,
    isAfterBlock,
    isOldSyntax: true,
    canEnd: false,
    continuation: undefined,
  };
}

function isSameParameter(first: Parameter, second: Parameter): boolean {
  return (
    first.name === second.name &&
    first.type === second.type &&
    first.registry === second.registry &&
    first.min === second.min &&
    first.max === second.max &&
    listKeywords(first).join() === listKeywords(second).join()
  );
}

function listKeywords(parameter: Parameter): string[] {
  return [...(parameter.keywords?.keys() ?? [])];
}
