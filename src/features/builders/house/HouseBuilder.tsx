import type { ReactNode } from 'react';
import { houseBuilder } from '../../../core/builders/house/houseBuilder';
import type { BuilderProps } from '../BuilderProps';
import { BuilderForm } from '../form/BuilderForm';
import { ExtraFields } from './ExtraFields';
import { MaterialPicker } from './MaterialPicker';
import { PresetPicker } from './PresetPicker';
import { RoofPicker } from './RoofPicker';
import { SizeFields } from './SizeFields';

/** Turned towards the east wall, because its recessed door is hidden from the usual three-quarter view. */
const VIEW_ANGLES = { yaw: (3 * Math.PI) / 8, pitch: Math.PI / 9 };

export function HouseBuilder(props: BuilderProps): ReactNode {
  return (
    <BuilderForm {...props} builder={houseBuilder} viewAngles={VIEW_ANGLES}>
      <PresetPicker />
      <SizeFields />
      <MaterialPicker />
      <RoofPicker />
      <ExtraFields />
    </BuilderForm>
  );
}
