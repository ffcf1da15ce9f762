import { createFill, type Blueprint, type Operation } from '../Blueprint';
import { createHouseLayout, getLayers, type HouseLayout } from './HouseLayout';
import { getHouseHeight, getMaxGroundLevel, type HouseParameters } from './houseParameters';
import { planEntrance } from './planEntrance';
import { planFloors } from './planFloors';
import { planLights } from './planLights';
import { planRoof } from './planRoof';
import { planStairs } from './planStairs';

export function planHouse(parameters: HouseParameters): Blueprint {
  const layout = createHouseLayout(parameters);
  return {
    heading: { code: 'house', maxGroundLevel: getMaxGroundLevel(parameters) },
    sections: [
      { comment: { code: 'clearSite' }, operations: planClearing(layout) },
      ...planFloors(layout),
      { comment: { code: 'roof' }, operations: planRoof(layout) },
      { comment: { code: 'entrance' }, operations: planEntrance(layout) },
      { comment: { code: 'stairs' }, operations: planStairs(layout) },
      { comment: { code: 'lights' }, operations: planLights(layout) },
    ],
  };
}

/** The upper floors need no clearing, because cloning the ground floor copies its air too. */
function planClearing(layout: HouseLayout): Operation[] {
  const { footprint, floorHeight, roofY } = layout;
  return [
    createFill(getLayers(footprint, { minY: 0, maxY: floorHeight - 1 }), 'air'),
    createFill(getLayers(footprint, { minY: roofY, maxY: getHouseHeight(layout) - 1 }), 'air'),
  ];
}
