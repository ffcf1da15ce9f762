import { scaleProgress, type Task } from '../../scheduler';
import type { FillOperation } from '../Blueprint';
import type { Builder } from '../Builder';
import { emitBlueprint } from '../emitter/emitBlueprint';
import { createMosaic, type Mosaic } from './createMosaic';
import { EMPTY_PICTURE } from './encodedPicture';
import { imageSchema, type ImageParameters } from './imageParameters';
import { planFloor, planWall } from './planFlatPicture';
import { planStatue } from './planStatue';

/** Just above sea level in a generated world. A build that fits there also fits in a flat world. */
const DEFAULT_GROUND_LEVEL = 64;

export const imageBuilder: Builder<ImageParameters> = {
  kind: 'image',
  schema: imageSchema,
  defaultParameters: {
    picture: EMPTY_PICTURE,
    width: 48,
    shape: 'statue',
    depthPercent: 50,
    isHollow: false,
    palette: 'all',
    hasNaturalColors: false,
    removesBackground: false,
    groundLevel: DEFAULT_GROUND_LEVEL,
  },
  *generateProgram(parameters, context) {
    const mosaic = yield* scaleProgress(createMosaic(parameters), 0, 0.4);
    const operations = mosaic ? yield* scaleProgress(planShape(mosaic, parameters), 0.4, 0.85) : [];
    const emitTask = emitBlueprint({ heading: { code: 'image' }, sections: [{ operations }] }, context);
    return yield* scaleProgress(emitTask, 0.85, 1);
  },
};

function planShape(mosaic: Mosaic, parameters: ImageParameters): Task<FillOperation[]> {
  switch (parameters.shape) {
    case 'statue':
      return planStatue(mosaic, parameters);
    case 'wall':
      return planWall(mosaic);
    case 'floor':
      return planFloor(mosaic);
  }
}
