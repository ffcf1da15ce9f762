import type { ReactNode } from 'react';
import { chestBuilder } from '../../../core/builders/chest/chestBuilder';
import type { BuilderProps } from '../BuilderProps';
import { BuilderForm } from '../form/BuilderForm';
import { ChestFields } from './ChestFields';

/** Smaller than usual, so that a phone shows the grid and the selected stack without scrolling. */
const PREVIEW_HEIGHT_RATIO = 0.22;

export function ChestBuilder(props: BuilderProps): ReactNode {
  return (
    <BuilderForm
      {...props}
      builder={chestBuilder}
      previewHeightRatio={PREVIEW_HEIGHT_RATIO}
      hasLayerSlider={false}
    >
      <ChestFields />
    </BuilderForm>
  );
}
