import { z } from 'zod';

/** The inclusive bounds of a parameter, shared by its schema and its form field. */
export interface IntegerRange {
  readonly minimum: number;
  readonly maximum: number;
}

export function createIntegerSchema({ minimum, maximum }: IntegerRange): z.ZodInt {
  return z.int().min(minimum).max(maximum);
}

/** The `when` option of a refinement that needs every field to be in range. */
export function hasNoIssues({ issues }: z.core.ParsePayload): boolean {
  return issues.length === 0;
}
