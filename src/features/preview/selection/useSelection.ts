import { useMemo, useState } from 'react';
import { getRay, type ScreenPoint } from '../camera/orbitCamera';
import type { Scene } from '../scene/useScene';
import { pickTarget, resolveSelection, type Selection, type SelectionTarget } from './selection';

export interface SelectionState {
  readonly selection: Selection | undefined;
  /** A point on the sky or the ground clears the selection. */
  readonly selectAtPoint: (point: ScreenPoint) => void;
  readonly clearSelection: () => void;
}

export function useSelection({ content, controller, viewport }: Scene): SelectionState {
  const [target, setTarget] = useState<SelectionTarget>();
  const selection = useMemo(() => content && target && resolveSelection(content, target), [content, target]);

  function selectAtPoint(point: ScreenPoint): void {
    if (content && viewport) setTarget(pickTarget(content, getRay(controller.getCamera(), viewport, point)));
  }

  return { selection, selectAtPoint, clearSelection: () => setTarget(undefined) };
}
