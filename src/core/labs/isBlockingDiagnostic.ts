import type { Diagnostic } from '../language';

/** The game loads a line with one of these warnings and then fails it. The simulator is more lenient. */
const RUNTIME_FAILURE_CODES: readonly Diagnostic['code'][] = [
  'playersOnly',
  'tooManyTargets',
  'numberTooSmall',
  'numberTooLarge',
];

/** Whether a line with this diagnostic fails its step, whatever the outcome in the simulator. */
export function isBlockingDiagnostic({ severity, code }: Diagnostic): boolean {
  return severity === 'error' || RUNTIME_FAILURE_CODES.includes(code);
}
