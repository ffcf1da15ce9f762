import type { Box } from '../../geometry/box';
import type { PackSource } from '../../pack/packSource';
import type { Task } from '../../scheduler';
import { simulateFunction } from '../../simulator';
import { getStagingTickCount } from '../output/getStagingTickCount';
import { findWalledRegion } from './findWalledRegion';

/** Returns the walls of what `entryFunction` builds, or undefined when it places no blocks. */
export function* findBuildRegion(source: PackSource, entryFunction: string): Task<Box | undefined> {
  const tickCount = getStagingTickCount(source, entryFunction);
  const { world } = yield* simulateFunction(source, { entryFunction, tickCount });
  return yield* findWalledRegion(world);
}
