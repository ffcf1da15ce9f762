import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Touchable } from '../../../ui';
import type { SceneCamera } from '../camera/useSceneCamera';
import { CompassDial } from './CompassDial';

interface CompassProps {
  readonly scene: SceneCamera;
  readonly isChecked: boolean;
  readonly onPress: () => void;
}

/** Points north, and is the switch of the camera buttons. */
export function Compass({ scene, isChecked, onPress }: CompassProps): ReactNode {
  const { t } = useLingui();
  return (
    <Touchable role="switch" aria-label={t`Camera`} aria-checked={isChecked} onPress={onPress}>
      <CompassDial controller={scene.controller} isHighlighted={isChecked} />
    </Touchable>
  );
}
