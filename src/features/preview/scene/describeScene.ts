import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { getBoxSize } from '../../../core/geometry/box';
import type { SimulationResult } from '../../../core/simulator';
import { stripFormatting } from '../../../core/text';
import { getEntityName } from '../inspector/displayNames';
import type { SceneContent } from './buildSceneContent';
import type { EntityGroup } from './groupEntities';

/** The inspector lists the rest. */
const MAX_NAMED_GROUP_COUNT = 8;

/** What a screen reader says for the 3D view: the size of the build, and who stands in it. */
export function describeScene({ result, entityGroups }: SceneContent, i18n: I18n): string {
  const groupNames = entityGroups
    .slice(0, MAX_NAMED_GROUP_COUNT)
    .map((group) => stripFormatting(describeEntityGroup(group)));
  return [describeBuild(result, i18n), ...groupNames].filter((text) => text !== undefined).join(', ');
}

/** Returns undefined when there are no blocks. */
export function describeBuild(
  { world: { blockCount }, bounds }: SimulationResult,
  i18n: I18n,
): string | undefined {
  if (bounds === undefined) return undefined;
  const { x, y, z } = getBoxSize(bounds);
  const countText = i18n._(msg({ message: plural(blockCount, { one: '# block', other: '# blocks' }) }));
  // No-break spaces keep the dimensions on one line.
  return `${countText} · ${[x, y, z].join('\u00A0×\u00A0')}`;
}

/** The result can contain § codes. */
export function describeEntityGroup({ entity, count }: EntityGroup): string {
  return count > 1 ? `${getEntityName(entity)} ×${count}` : getEntityName(entity);
}
