import type { CommandNode, ParsedLine } from './syntaxTree';

/** Lists the clauses of a line, and then its command. */
export function listCommandNodes({ clauses, command }: ParsedLine): readonly CommandNode[] {
  return command ? [...clauses, command] : clauses;
}
