import { compareVersions, type GameVersion } from '../../catalog';
import { createWarning, type Diagnostic } from '../diagnostic';
import type { TextRange } from '../textRange';

/** The line that is being checked. Rules append to its lists. */
export interface LineCheck {
  readonly text: string;
  readonly engineVersion: GameVersion;
  readonly diagnostics: Diagnostic[];
  /** The names that only the whole pack can confirm. */
  readonly references: NameReference[];
}

export interface NameReference extends TextRange {
  readonly kind: 'function' | 'objective';
  readonly name: string;
}

/** Warns when the text in `range` first appeared in a release later than the pack's engine version. */
export function checkAvailability(check: LineCheck, range: TextRange, since: GameVersion | undefined): void {
  if (since === undefined || compareVersions(check.engineVersion, since) >= 0) return;
  const name = check.text.slice(range.from, range.to);
  check.diagnostics.push(createWarning(range, { code: 'newFeature', name, version: since }));
}

/** Warns when `number` is outside the inclusive bounds. The game's metadata does not confirm any bound. */
export function checkBounds(
  check: LineCheck,
  number: TextRange & { value: number },
  min: number,
  max: number,
): void {
  if (number.value < min)
    check.diagnostics.push(createWarning(number, { code: 'numberTooSmall', limit: min }));
  if (number.value > max)
    check.diagnostics.push(createWarning(number, { code: 'numberTooLarge', limit: max }));
}
