import { SCORE_OBJECTIVE_PARAMETER, SCORE_RANGE_PARAMETER } from './parser/selectorParameters';
import type { Argument, CommandNode, Filter, ParsedLine } from './syntaxTree';

type ArgumentVisitor = (argument: Argument, command: CommandNode) => void;

/**
 * Visits every argument of a line in text order, including the filters inside selectors. A key of `scores` is
 * visited as an argument of type `objective`.
 */
export function forEachArgument(line: ParsedLine, visit: ArgumentVisitor): void {
  line.clauses.forEach((clause) => visitArguments(clause.arguments, clause, visit));
  if (line.command) visitArguments(line.command.arguments, line.command, visit);
}

function visitArguments(
  list: readonly (Argument | Filter)[],
  command: CommandNode,
  visit: ArgumentVisitor,
): void {
  // An index loop: without a JIT, `forEach` here took 4% of a validation profile.
  for (let index = 0, argument = list[0]; argument; argument = list[++index]) {
    if (argument.parameter === SCORE_RANGE_PARAMETER && 'key' in argument) {
      visit({ parameter: SCORE_OBJECTIVE_PARAMETER, value: argument.key }, command);
    }
    visit(argument, command);
    const { value } = argument;
    switch (value.kind) {
      case 'selector':
      case 'filterGroup':
        visitArguments(value.filters, command, visit);
        break;
      case 'filterList':
        for (const group of value.groups) visitArguments(group.filters, command, visit);
        break;
      case 'message':
        for (const selector of value.selectors) visitArguments(selector.filters, command, visit);
    }
  }
}
