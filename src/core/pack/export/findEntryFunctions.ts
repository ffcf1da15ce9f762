import { indexPackSymbols } from '../../language/symbols/indexPackSymbols';
import { getSymbolKey } from '../../language/symbols/packSymbol';
import type { Task } from '../../scheduler';
import { isConflictCopyPath } from '../conflictCopy';
import type { PackSource } from '../packSource';

const COMMAND_LINE_PATTERN = /^[ \t]*[^#\s]/m;
const ENTRY_NAME_PATTERN = /(^|[/_])(main|start|setup|help)$/i;

/** The functions that have a command and no caller, which a player starts from the chat. Most likely first. */
export function* findEntryFunctions(source: PackSource): Task<string[]> {
  const { function: callsByKey } = yield* indexPackSymbols(source);
  return [...source.functions]
    .filter(([name, { path, text }]) => {
      const calls = callsByKey.get(getSymbolKey({ kind: 'function', name })) ?? [];
      return (
        calls.every((call) => call.path === path) &&
        COMMAND_LINE_PATTERN.test(text) &&
        !isConflictCopyPath(path)
      );
    })
    .map(([name]) => name)
    .sort()
    .sort((first, second) => getRank(first) - getRank(second));
}

/** `main`, then other conventional names, then the rest. Within each group, shallow paths come first. */
function getRank(functionName: string): number {
  if (functionName === 'main') return 0;
  const depth = functionName.split('/').length;
  return ENTRY_NAME_PATTERN.test(functionName) ? depth : depth + 100;
}
