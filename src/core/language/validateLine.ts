import type { Diagnostic } from './diagnostic';
import type { LineContext } from './lineContext';
import { analyzeLine } from './validation/analyzeLine';
import { getReferenceChecker } from './validation/ReferenceChecker';

/** Returns every problem of one line, in text order. Never throws. */
export function validateLine(text: string, context: LineContext): readonly Diagnostic[] {
  return getReferenceChecker(context).getDiagnostics(analyzeLine(text, context.engineVersion));
}
