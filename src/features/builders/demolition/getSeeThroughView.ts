import type { DemolitionParameters } from '../../../core/builders/demolition/demolitionParameters';
import { listCharges } from '../../../core/builders/demolition/listCharges';
import { createBox } from '../../../core/geometry/box';
import type { SceneBlocks } from '../../../core/simulator';
import type { PreviewAdditions } from '../preview/useBuildPreview';

/** Marks where the player stands, from which the region is measured. */
const ORIGIN_BLOCK: SceneBlocks = { id: 'smooth_stone', from: { x: 0, y: -1, z: 0 } };

/** Draws the region's four walls in glass, so that the TNT behind them shows. */
export function getSeeThroughView(parameters: DemolitionParameters): PreviewAdditions {
  const region = createBox(parameters.from, parameters.to);
  const { min, max } = region;
  const walls = (['x', 'z'] as const).flatMap((axis): SceneBlocks[] => [
    { id: 'glass', from: min, to: { ...max, [axis]: min[axis] } },
    { id: 'glass', from: { ...min, [axis]: max[axis] }, to: max },
  ]);
  return {
    scene: { blocks: [...walls, ORIGIN_BLOCK] },
    highlightedBoxes: [region],
    blockCount: listCharges(parameters).length,
  };
}
