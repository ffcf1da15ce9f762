// A build lies north of the player, centered on them, and reads correctly when they look north.

/** The z of the blocks nearest to the player. */
export const FRONT_Z = -3;

export function getLeftX(width: number): number {
  return -Math.floor(width / 2);
}
