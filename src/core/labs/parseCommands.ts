import { DEFAULT_ENGINE_VERSION } from '../catalog';
import { parseLine, type CommandNode } from '../language';
import { listCommandLines } from './codeLines';

export interface ParsedCommand {
  readonly lineText: string;
  readonly command: CommandNode;
}

/** Returns the command of each line. For `execute`, that is the command after `run`. */
export function parseCommands(code: string): ParsedCommand[] {
  return listCommandLines(code).flatMap((lineText) => {
    const { command } = parseLine(lineText, DEFAULT_ENGINE_VERSION);
    return command ? [{ lineText, command }] : [];
  });
}

/** Returns the canonical names of the commands in `code`, `execute` included. */
export function listUsedCommandNames(code: string): string[] {
  return listCommandLines(code).flatMap((lineText) => {
    const { clauses, command } = parseLine(lineText, DEFAULT_ENGINE_VERSION);
    return [clauses[0], command].flatMap((node) => node?.spec.name ?? []);
  });
}
