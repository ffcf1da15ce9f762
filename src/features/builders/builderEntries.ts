import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ComponentType } from 'react';
import demolitionCover from '../../../assets/artwork/builders/demolition.webp';
import houseCover from '../../../assets/artwork/builders/house.webp';
import type { BuilderKind } from '../../core/builders';
import type { BuilderProps } from './BuilderProps';
import { DemolitionBuilder } from './demolition/DemolitionBuilder';
import { HouseBuilder } from './house/HouseBuilder';

export interface BuilderEntry {
  readonly kind: BuilderKind;
  readonly title: MessageDescriptor;
  readonly description: MessageDescriptor;
  readonly cover: number;
  readonly Component: ComponentType<BuilderProps>;
}

/** In the order of the gallery. */
export const BUILDER_ENTRIES: readonly BuilderEntry[] = [
  {
    kind: 'house',
    title: msg`House`,
    description: msg`Houses, towers and rooms, up to 32 floors high.`,
    cover: houseCover,
    Component: HouseBuilder,
  },
  {
    kind: 'demolition',
    title: msg`Demolition`,
    description: msg`Hide TNT behind the walls and set the fuse.`,
    cover: demolitionCover,
    Component: DemolitionBuilder,
  },
];

export function getBuilderEntry(kind: BuilderKind): BuilderEntry {
  const entry = BUILDER_ENTRIES.find((candidate) => candidate.kind === kind);
  if (!entry) throw new RangeError(`kind must be listed in BUILDER_ENTRIES, got ${kind}`);
  return entry;
}
