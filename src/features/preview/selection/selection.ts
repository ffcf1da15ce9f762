import type { Block } from '../../../core/catalog/block';
import { getBoxUnion, type Box, type Vector3 } from '../../../core/geometry/box';
import {
  AIR,
  findPlacingStep,
  listItems,
  type Entity,
  type ItemStack,
  type Step,
} from '../../../core/simulator';
import { castRay } from '../camera/castRay';
import type { Ray } from '../camera/orbitCamera';
import type { SceneContent } from '../scene/buildSceneContent';
import { getEntityBox } from '../scene/groupEntities';

/** What the user tapped, in a form that stays valid from one run to the next. */
export type SelectionTarget =
  | { readonly kind: 'block'; readonly position: Vector3 }
  | { readonly kind: 'entity'; readonly entityId: number };

export type Selection = { readonly box: Box; readonly items: readonly ItemStack[] } & (
  | { readonly kind: 'block'; readonly block: Block; readonly step: Step | undefined }
  | { readonly kind: 'entity'; readonly entity: Entity }
);

type VisibleContent = Pick<SceneContent, 'result' | 'mesh' | 'maxY' | 'entityGroups'>;

/** Returns the first block or figure on `ray`. Every block counts as a full cube, and the ground does not count. */
export function pickTarget(content: VisibleContent, ray: Ray): SelectionTarget | undefined {
  const entityIdByCell = new Map<string, number>();
  let bounds = content.result.bounds ?? getEntityBox(content.result.player);
  for (const { entity } of content.entityGroups) {
    const box = getEntityBox(entity);
    entityIdByCell.set(getCellKey(box.min), entity.id).set(getCellKey(box.max), entity.id);
    bounds = getBoxUnion(bounds, box);
  }
  const position = castRay(
    ray,
    bounds,
    (cell) => hasVisibleBlock(content, cell) || entityIdByCell.has(getCellKey(cell)),
  );
  if (position === undefined) return undefined;
  const entityId = entityIdByCell.get(getCellKey(position));
  return entityId === undefined || hasVisibleBlock(content, position)
    ? { kind: 'block', position }
    : { kind: 'entity', entityId };
}

/** Returns undefined when the target is gone or cut away. */
export function resolveSelection(content: VisibleContent, target: SelectionTarget): Selection | undefined {
  const { result } = content;
  if (target.kind === 'entity') {
    const entity = result.entities.find(({ id }) => id === target.entityId);
    return entity && { kind: 'entity', entity, box: getEntityBox(entity), items: listItems(entity) };
  }
  const { position } = target;
  if (!hasVisibleBlock(content, position)) return undefined;
  const container = result.containers.find(
    (candidate) => getCellKey(candidate.position) === getCellKey(position),
  );
  return {
    kind: 'block',
    block: result.world.getBlock(position),
    step: findPlacingStep(result, position),
    box: { min: position, max: position },
    items: [...(container?.slots.values() ?? [])],
  };
}

function hasVisibleBlock(
  { result: { world }, mesh, maxY = Infinity }: VisibleContent,
  position: Vector3,
): boolean {
  const { x, y, z } = position;
  if (y > maxY || world.getBlock(position) === AIR) return false;
  return !mesh.omittedChunks.has(world.getChunk(x >> 4, y >> 4, z >> 4)!);
}

function getCellKey({ x, y, z }: Vector3): string {
  return `${x},${y},${z}`;
}
