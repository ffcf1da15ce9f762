import type { MessageDescriptor } from '@lingui/core';
import type { ComponentType } from 'react';
import type { BuilderKind } from '../../core/builders';
import { BUILDER_SHOWCASE } from '../purchases';
import type { BuilderProps } from './BuilderProps';
import { ChestBuilder } from './chest/ChestBuilder';
import { DemolitionBuilder } from './demolition/DemolitionBuilder';
import { HouseBuilder } from './house/HouseBuilder';
import { ImageBuilder } from './image/ImageBuilder';

export interface BuilderEntry {
  readonly kind: BuilderKind;
  readonly title: MessageDescriptor;
  readonly description: MessageDescriptor;
  readonly cover: number;
  readonly Component: ComponentType<BuilderProps>;
}

/** In the order of the gallery. */
export const BUILDER_ENTRIES: readonly BuilderEntry[] = [
  { kind: 'house', ...BUILDER_SHOWCASE.house, Component: HouseBuilder },
  { kind: 'image', ...BUILDER_SHOWCASE.image, Component: ImageBuilder },
  { kind: 'chest', ...BUILDER_SHOWCASE.chest, Component: ChestBuilder },
  { kind: 'demolition', ...BUILDER_SHOWCASE.demolition, Component: DemolitionBuilder },
];

export function getBuilderEntry(kind: BuilderKind): BuilderEntry {
  const entry = BUILDER_ENTRIES.find((candidate) => candidate.kind === kind);
  if (!entry) throw new RangeError(`kind must be listed in BUILDER_ENTRIES, got ${kind}`);
  return entry;
}
