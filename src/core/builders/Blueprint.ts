import type { Block } from '../catalog/block';
import type { Box, Vector3 } from '../geometry/box';
import type { BuildComment } from './BuildComment';

/** What to build. Positions are relative to the player's feet, and a later operation overwrites an earlier one. */
export interface Blueprint {
  /** The first comment of the entry function. */
  readonly heading: BuildComment;
  readonly sections: readonly BlueprintSection[];
}

export interface BlueprintSection {
  readonly comment?: BuildComment;
  readonly operations: readonly Operation[];
}

export type Operation = FillOperation | CloneOperation | CommandOperation;

/** `box` may have any volume. */
export interface FillOperation {
  readonly kind: 'fill';
  readonly box: Box;
  readonly block: Block;
}

/** Copies `sourceBox`, of at most MAX_FILL_VOLUME blocks, to `box`. */
export interface CloneOperation {
  readonly kind: 'clone';
  readonly box: Box;
  readonly sourceBox: Box;
}

/** Any other command that affects `box`, such as `replaceitem`. */
export interface CommandOperation {
  readonly kind: 'command';
  readonly box: Box;
  readonly text: string;
}

/** Every block that a player anywhere within block 0,0,0 can touch or stand on. No operation may overlap it. */
export const PLAYER_CLEARANCE: Box = { min: { x: -1, y: -1, z: -1 }, max: { x: 1, y: 2, z: 1 } };

export function createFill(box: Box, id: string, states: Block['states'] = {}): FillOperation {
  return { kind: 'fill', box, block: { id, states } };
}

export function createPlacement(position: Vector3, id: string, states?: Block['states']): FillOperation {
  return createFill({ min: position, max: position }, id, states);
}
