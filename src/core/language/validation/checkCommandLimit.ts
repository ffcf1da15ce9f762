import { MAX_COMMANDS_PER_CALL } from '../../catalog';
import type { Task } from '../../scheduler';
import { createWarning } from '../diagnostic';
import type { PackDiagnostic } from '../validatePack';
import type { AnalyzedFile } from './ValidationCache';

interface CallFrame {
  readonly file: AnalyzedFile;
  lineIndex: number;
  commandCount: number;
}

/**
 * Finds, in each function, the line at which a call certainly passes the game's command limit. Calls behind
 * a condition or a selector are not followed. The stack is explicit because call chains can be very long.
 */
export function* checkCommandLimit(
  filesByName: ReadonlyMap<string, AnalyzedFile>,
): Task<Map<AnalyzedFile, PackDiagnostic>> {
  const diagnostics = new Map<AnalyzedFile, PackDiagnostic>();
  const commandCounts = new Map<AnalyzedFile, number>();
  const stack: CallFrame[] = [];

  function enterFile(file: AnalyzedFile): void {
    // Reaching this file again before it has been counted is recursion without an end.
    commandCounts.set(file, Infinity);
    stack.push({ file, lineIndex: 0, commandCount: 0 });
  }

  /** Advances to the end of the file, to the line that passes the limit, or to the uncounted callee that it returns. */
  function advanceFrame(frame: CallFrame): AnalyzedFile | undefined {
    const { lines } = frame.file;
    for (let line = lines[frame.lineIndex]; line; line = lines[++frame.lineIndex]) {
      const callee = line.calledFunction === undefined ? undefined : filesByName.get(line.calledFunction);
      const calleeCount = callee ? commandCounts.get(callee) : 0;
      if (calleeCount === undefined) return callee;
      if (line.isCommand) frame.commandCount += 1 + calleeCount;
      if (frame.commandCount > MAX_COMMANDS_PER_CALL) break;
    }
    return undefined;
  }

  for (const file of filesByName.values()) {
    if (!commandCounts.has(file)) enterFile(file);
    for (let frame = stack.at(-1); frame; frame = stack.at(-1)) {
      const callee = advanceFrame(frame);
      if (callee) {
        enterFile(callee);
      } else {
        stack.pop();
        commandCounts.set(frame.file, frame.commandCount);
        if (frame.commandCount > MAX_COMMANDS_PER_CALL)
          diagnostics.set(frame.file, createLimitWarning(frame));
      }
      yield;
    }
  }
  return diagnostics;
}

function createLimitWarning({ file: { source }, lineIndex }: CallFrame): PackDiagnostic {
  const line = lineIndex + 1;
  const range = { from: 0, to: source.text.split('\n', line)[lineIndex]?.length ?? 0 };
  return {
    ...createWarning(range, { code: 'tooManyCommands', limit: MAX_COMMANDS_PER_CALL }),
    path: source.path,
    line,
  };
}
