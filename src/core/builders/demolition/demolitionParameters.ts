import { z } from 'zod';
import { MAX_WORLD_Y, MIN_WORLD_Y } from '../../catalog/gameLimits';
import { AXES } from '../../geometry/vector';
import { createIntegerSchema } from '../IntegerRange';
import { listCharges, MAX_CHARGE_COUNT } from './listCharges';

/** Two walls and a block between them. */
export const MIN_REGION_SIZE = 3;

/** Any region within this range needs at most four of a world's ten ticking areas. */
const HORIZONTAL_RANGE = { minimum: -140, maximum: 140 } as const;

export const DEMOLITION_RANGES = {
  x: HORIZONTAL_RANGE,
  y: { minimum: MIN_WORLD_Y, maximum: MAX_WORLD_Y },
  z: HORIZONTAL_RANGE,
  spacing: { minimum: 1, maximum: 16 },
  fuseTicks: { minimum: 1, maximum: 600 },
} as const;

const cornerSchema = z.strictObject({
  x: createIntegerSchema(DEMOLITION_RANGES.x),
  y: createIntegerSchema(DEMOLITION_RANGES.y),
  z: createIntegerSchema(DEMOLITION_RANGES.z),
});

export const demolitionSchema = z
  .strictObject({
    from: cornerSchema,
    to: cornerSchema,
    spacing: createIntegerSchema(DEMOLITION_RANGES.spacing),
    fuseTicks: createIntegerSchema(DEMOLITION_RANGES.fuseTicks),
  })
  .superRefine((demolition, context) => {
    const addIssue = (path: string[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    for (const axis of AXES) {
      const size = Math.abs(demolition.to[axis] - demolition.from[axis]) + 1;
      if (size < MIN_REGION_SIZE)
        addIssue(['to', axis], `region size must be at least ${MIN_REGION_SIZE}, got ${size}`);
    }
    if (context.issues.length > 0) return;

    const chargeCount = listCharges(demolition).length;
    if (chargeCount === 0) addIssue(['from', 'x'], 'region must have room for TNT outside PLAYER_CLEARANCE');
    if (chargeCount > MAX_CHARGE_COUNT)
      addIssue(['spacing'], `spacing ${demolition.spacing} gives more than ${MAX_CHARGE_COUNT} charges`);
  });

export type DemolitionParameters = z.infer<typeof demolitionSchema>;

/** Widens the spacing until the region holds no more than MAX_CHARGE_COUNT, or the spacing is at its maximum. */
export function fitSpacing(parameters: DemolitionParameters): number {
  const isRejected = (spacing: number): boolean =>
    demolitionSchema.safeParse({ ...parameters, spacing }).error?.issues[0]?.path[0] === 'spacing';
  let spacing = Math.max(parameters.spacing, DEMOLITION_RANGES.spacing.minimum);
  while (spacing < DEMOLITION_RANGES.spacing.maximum && isRejected(spacing)) spacing++;
  return spacing;
}
