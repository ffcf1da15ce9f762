import { SCORE_OBJECTIVE_PARAMETER, SCORE_RANGE_PARAMETER } from './parser/selectorParameters';
import type { Argument, CommandNode, ParsedLine } from './syntaxTree';

type ArgumentVisitor = (argument: Argument, command: CommandNode) => void;

/**
 * Visits every argument of a line in text order, including the filters inside selectors. A key of `scores` is
 * visited as an argument of type `objective`.
 */
export function forEachArgument(line: ParsedLine, visit: ArgumentVisitor): void {
  listCommandNodes(line).forEach((command) => visitArguments(command.arguments, command, visit));
}

/** Lists the clauses of a line, and then its command. */
export function listCommandNodes({ clauses, command }: ParsedLine): readonly CommandNode[] {
  return command ? [...clauses, command] : clauses;
}

function visitArguments(list: readonly Argument[], command: CommandNode, visit: ArgumentVisitor): void {
  list.forEach((argument) => {
    visit(argument, command);
    const { value } = argument;
    switch (value.kind) {
      case 'selector':
        return visitArguments(value.filters, command, visit);
      case 'message':
        return value.selectors.forEach(({ filters }) => visitArguments(filters, command, visit));
      case 'filterList':
        return value.groups.forEach(({ filters }) => visitArguments(filters, command, visit));
      case 'filterGroup':
        return value.filters.forEach((filter) => {
          if (filter.parameter === SCORE_RANGE_PARAMETER) {
            visit({ parameter: SCORE_OBJECTIVE_PARAMETER, value: filter.key }, command);
          }
          visit(filter, command);
        });
    }
  });
}
