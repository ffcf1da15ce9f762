import { MAX_FILL_VOLUME, MAX_WORLD_Y, MIN_WORLD_Y } from '../../catalog';
import { createWarning } from '../diagnostic';
import { getArgument } from '../getArgument';
import type { CommandNode, CoordinateNode } from '../syntaxTree';
import type { LineCheck } from './LineCheck';

/** Checks the heights and the volume of `fill` or `clone`. */
export function checkRegion(check: LineCheck, command: CommandNode): void {
  checkHeights(check, command);
  const first = getArgument(command, 'from', 'position');
  const second = getArgument(command, 'to', 'position');
  if (!first || !second) return;
  const volume =
    getMinLength(first.x, second.x) * getMinLength(first.y, second.y) * getMinLength(first.z, second.z);
  if (volume > MAX_FILL_VOLUME) {
    const range = { from: first.from, to: second.to };
    check.diagnostics.push(createWarning(range, { code: 'volumeTooLarge', volume, limit: MAX_FILL_VOLUME }));
  }
}

export function checkHeights(check: LineCheck, command: CommandNode): void {
  command.arguments.forEach(({ value }) => {
    if (value.kind !== 'position' || value.y.mode !== 'absolute') return;
    const height = Math.floor(value.y.value);
    if (height < MIN_WORLD_Y || height > MAX_WORLD_Y) {
      check.diagnostics.push(
        createWarning(value.y, { code: 'outsideWorld', min: MIN_WORLD_Y, max: MAX_WORLD_Y }),
      );
    }
  });
}

/** Returns the fewest blocks that two coordinates span, wherever the command runs. */
function getMinLength(first: CoordinateNode, second: CoordinateNode): number {
  if (first.mode !== second.mode || first.mode === 'local') return 1;
  return Math.floor(Math.abs(first.value - second.value)) + 1;
}
