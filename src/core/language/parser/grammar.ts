import type { CommandSpec, Overload, Parameter } from '../../catalog';

/** A node of the prefix tree of a command's overloads: the state after some arguments. */
export interface GrammarNode {
  /** The overloads that pass through this node. */
  readonly overloads: Overload[];
  readonly edges: GrammarEdge[];
  /** The edges of keyword and boolean parameters, by each of their words. */
  readonly edgesByKeyword: Map<string, GrammarEdge[]>;
  /** The remaining edges. */
  readonly valueEdges: GrammarEdge[];
  hasKeywords: boolean;
  /** True when a block is among the arguments so far. */
  readonly isAfterBlock: boolean;
  /** True when the line may end here. */
  canEnd: boolean;
  /** What follows an `execute` clause that is complete here. */
  continuation: 'executeChain' | 'command' | undefined;
}

export interface GrammarEdge {
  readonly parameter: Parameter;
  readonly next: GrammarNode;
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
  return root;
}

function addOverload(node: GrammarNode, overload: Overload, parameterIndex: number): void {
  node.overloads.push(overload);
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
  if (parameter.type === 'keyword' || parameter.type === 'boolean') {
    node.hasKeywords = true;
    for (const word of listKeywords(parameter)) {
      node.edgesByKeyword.set(word, [...(node.edgesByKeyword.get(word) ?? []), edge]);
    }
  } else {
    node.valueEdges.push(edge);
  }
  return edge;
}

function createNode(isAfterBlock: boolean): GrammarNode {
  return {
    overloads: [],
    edges: [],
    edgesByKeyword: new Map(),
    valueEdges: [],
    hasKeywords: false,
    isAfterBlock,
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
