import type { ReactNode } from 'react';
import { houseBuilder } from '../../../core/builders/house/houseBuilder';
import type { BuilderProps } from '../BuilderProps';
import { BuilderForm } from '../form/BuilderForm';
import { ExtraFields } from './ExtraFields';
import { MaterialPicker } from './MaterialPicker';
import { PresetPicker } from './PresetPicker';
import { RoofPicker } from './RoofPicker';
import { SizeFields } from './SizeFields';

export function HouseBuilder(props: BuilderProps): ReactNode {
  return (
    <BuilderForm {...props} builder={houseBuilder}>
      <PresetPicker />
      <SizeFields />
      <MaterialPicker />
      <RoofPicker />
      <ExtraFields />
    </BuilderForm>
  );
}
