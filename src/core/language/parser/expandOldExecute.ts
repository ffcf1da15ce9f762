import { findArgument } from '../getArgument';
import type { Argument, CommandNode, KeywordNode, SelectorNode, ValueNode } from '../syntaxTree';
import { getGrammar, type GrammarEdge, type GrammarNode } from './grammar';

/**
 * Converts a complete `execute <target> <position> [detect <position> <block> <data>]` to the clauses
 * `as <target> at @s positioned <position> [if block <position> <block> <data>] run`.
 */
export function expandOldExecute(command: CommandNode): CommandNode[] {
  const target = findArgument(command, 'target');
  const position = findArgument(command, 'position');
  if (!target || !position) throw new RangeError('command must have the arguments target and position');
  const [detect, ...condition] = command.arguments.slice(2).map(({ value }) => value);
  const executor: SelectorNode = {
    kind: 'selector',
    from: target.to,
    to: target.to,
    variable: 's',
    filters: [],
  };

  const firstClause = createClause(command, createKeyword('as', target.from), [target]);
  const clauses = [
    { ...firstClause, from: command.from, nameEnd: command.nameEnd },
    createClause(command, createKeyword('at', target.to), [executor]),
    createClause(command, createKeyword('positioned', position.from), [position]),
  ];
  if (detect) {
    const action = createKeyword('if', detect.from, detect.to);
    clauses.push(createClause(command, action, [createKeyword('block', detect.to), ...condition]));
  }
  return [...clauses, createClause(command, createKeyword('run', command.to), [])];
}

function createKeyword(value: string, from: number, to = from): KeywordNode {
  return { kind: 'keyword', from, to, value };
}

function createClause(
  { spec }: CommandNode,
  action: KeywordNode,
  operands: readonly ValueNode[],
): CommandNode {
  let node = getGrammar(spec).root;
  const clauseArguments: Argument[] = [];
  for (const value of [action, ...operands]) {
    const edge = findEdge(node, value);
    if (!edge)
      throw new RangeError(`execute ${action.value} has no parameter for a value of kind ${value.kind}`);
    clauseArguments.push({ parameter: edge.parameter, value });
    node = edge.next;
  }
  const { from } = action;
  const { to } = operands.at(-1) ?? action;
  return { spec, from, nameEnd: from, to, arguments: clauseArguments, overloads: node.overloads };
}

function findEdge(node: GrammarNode, value: ValueNode): GrammarEdge | undefined {
  if (value.kind === 'keyword') return node.edgesByKeyword.get(value.value);
  let edge = node.valueEdge;
  while (edge && (edge.parameter.type === 'integer') !== (value.kind === 'number')) edge = edge.alternative;
  return edge;
}
