import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Touchable } from '../../../ui';
import type { SceneCamera } from '../camera/useSceneCamera';
import { CompassDial } from './CompassDial';

const EIGHTH_TURN = Math.PI / 4;

/** Points north. A tap turns the view by an eighth. */
export function Compass({
  scene: { controller, animateCamera },
}: {
  readonly scene: SceneCamera;
}): ReactNode {
  const { t } = useLingui();

  function turnView(): void {
    const camera = controller.getCamera();
    controller.markUserMoved();
    animateCamera({ ...camera, yaw: (Math.round(camera.yaw / EIGHTH_TURN) - 1) * EIGHTH_TURN });
  }

  return (
    <Touchable aria-label={t`Turn the view`} onPress={turnView}>
      <CompassDial controller={controller} />
    </Touchable>
  );
}
