import type { Vector3 } from '../../geometry/box';
import type { Container } from '../SimulationResult';
import type { World } from './World';

const SLOT_COUNTS: readonly (readonly [idPattern: RegExp, slotCount: number])[] = [
  [/^(chest|trapped_chest|barrel)$|(copper_chest|shulker_box)$/, 27],
  [/^(dispenser|dropper|crafter)$/, 9],
  [/^chiseled_bookshelf$/, 6],
  [/^(hopper|brewing_stand)$/, 5],
  [/^(lit_)?(furnace|blast_furnace|smoker)$|_shelf$/, 3],
  [/^(decorated_pot|jukebox|lectern)$/, 1],
];

/** The items in a world's blocks. Slot maps are never mutated, so clones can share them. */
export class Containers {
  /** An entry is stale once a later step has written its position, which spares `fill` a search. */
  private readonly entryByKey = new Map<string, { container: Container; stepIndex: number }>();

  constructor(private readonly world: World) {}

  /** Returns 0 when the block at `position` is not a container. */
  getSlotCount(position: Vector3): number {
    const { id } = this.world.getBlock(position);
    return SLOT_COUNTS.find(([idPattern]) => idPattern.test(id))?.[1] ?? 0;
  }

  getSlots(position: Vector3): Container['slots'] {
    const entry = this.entryByKey.get(getPositionKey(position));
    const isCurrent =
      entry?.stepIndex === this.world.getStepIndex(position) && this.getSlotCount(position) > 0;
    return isCurrent ? entry.container.slots : new Map();
  }

  setSlots(position: Vector3, slots: Container['slots']): void {
    const stepIndex = this.world.getStepIndex(position);
    this.entryByKey.set(getPositionKey(position), { container: { position, slots }, stepIndex });
  }

  getEntryCount(): number {
    return this.entryByKey.size;
  }

  getAll(): Container[] {
    return [...this.entryByKey.values()]
      .map((entry) => entry.container)
      .filter(({ position }) => this.getSlots(position).size > 0);
  }
}

function getPositionKey({ x, y, z }: Vector3): string {
  return `${x},${y},${z}`;
}
