import { useMemo, useSyncExternalStore } from 'react';
import { formatPngUri } from '../../core/art/formatPngUri';
import { PACK_ICON_PATH } from '../../core/pack/packPaths';
import type { OpenProject } from './OpenProject';

/** Returns the icon as a data URI, or undefined when it is missing or longer than `maxByteLength`. */
export function usePackIconUri(project: OpenProject, maxByteLength = Infinity): string | undefined {
  const bytes = useSyncExternalStore(project.subscribe, () => project.readBytes(PACK_ICON_PATH));
  return useMemo(
    () => (bytes && bytes.length <= maxByteLength ? formatPngUri(bytes) : undefined),
    [bytes, maxByteLength],
  );
}
