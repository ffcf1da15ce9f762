import { createFill, type Operation } from '../Blueprint';
import type { Facade } from './Facade';
import { getLayers, type HouseLayout } from './HouseLayout';
import { planGableRoof, planHipRoof } from './pitchedRoofs';

export function planRoof(layout: HouseLayout): Operation[] {
  switch (layout.roof) {
    case 'gable':
      return planGableRoof(layout);
    case 'hip':
      return planHipRoof(layout);
    case 'flat':
      return planFlatRoof(layout);
    case 'battlement':
      return layout.facades.flatMap((facade) => planBattlement(layout, facade));
  }
}

function planFlatRoof({ footprint, facades, materials, roofY }: HouseLayout): Operation[] {
  return [
    createFill(getLayers(footprint, { minY: roofY - 1, inset: 1 }), materials.roof),
    ...facades.map((facade) =>
      createFill(facade.getBox({ ...facade.getSpan(), minY: roofY }), `${materials.trimFamily}_slab`),
    ),
  ];
}

function planBattlement({ materials, roofY }: HouseLayout, facade: Facade): Operation[] {
  const operations = [createFill(facade.getBox({ ...facade.getSpan(), minY: roofY }), materials.wall)];
  // Each corner belongs to two facades, and needs one merlon.
  const { from, to } = facade.getSpan(facade.axis === 'x' ? 0 : 1);
  for (let column = from; column <= to; column++) {
    const distanceFromCorner = Math.min(column, facade.lastColumn - column);
    if (distanceFromCorner % 2 === 0)
      operations.push(createFill(facade.getBox({ from: column, minY: roofY + 1 }), materials.wall));
  }
  return operations;
}
