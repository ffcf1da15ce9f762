import { compareVersions, type GameVersion } from '../../catalog';
import type { CommandNode } from '../syntaxTree';
import type { LineReader } from './LineReader';

/** Reports a complete command whose overloads were all removed before the pack's engine version. */
export function checkSyntaxVersion(reader: LineReader, command: CommandNode): void {
  if (!isRemovedSyntax(command, reader.engineVersion)) return;

  const diagnosticCount = reader.diagnostics.length;
  for (const { value } of command.arguments) {
    if (value.kind === 'block' && value.dataValue) {
      reader.reportError({ from: value.from, to: value.dataValue.to }, { code: 'oldBlockData' });
    }
  }
  if (reader.diagnostics.length === diagnosticCount) reader.reportError(command, { code: 'oldOverload' });
}

export function isRemovedSyntax({ overloads }: CommandNode, engineVersion: GameVersion): boolean {
  return overloads.every(
    ({ removedIn }) => removedIn !== undefined && compareVersions(engineVersion, removedIn) >= 0,
  );
}
