import { useLingui } from '@lingui/react/macro';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ArrowButtons, IconButton, size, spacing } from '../../../ui';
import { clampSpan, panCamera, rotateCamera, type ScreenPoint } from '../camera/orbitCamera';
import type { SceneCamera } from '../camera/useSceneCamera';
import { OverlayPanel } from './OverlayPanel';

/** An arrow has the effect of a drag this long, in the opposite direction. */
const STEP_POINTS = 64;
const ZOOM_FACTOR = 1.5;

/** A button for each camera gesture. The arrows orbit, or pan while the first button is off. */
export function CameraButtons({
  scene: { controller, viewport, animateCamera },
}: {
  readonly scene: SceneCamera;
}): ReactNode {
  const { t } = useLingui();
  const [isOrbiting, setIsOrbiting] = useState(true);

  function dragScene(offset: ScreenPoint): void {
    if (!viewport) return;
    const camera = controller.getCamera();
    controller.markUserMoved();
    animateCamera(isOrbiting ? rotateCamera(camera, offset) : panCamera(camera, viewport, offset));
  }

  function zoomScene(scale: number): void {
    const camera = controller.getCamera();
    controller.markUserMoved();
    animateCamera({ ...camera, span: clampSpan(camera.span / scale) });
  }

  return (
    <OverlayPanel role="toolbar" aria-label={t`Camera`} style={styles.row}>
      <IconButton
        icon={Rotate3d}
        label={t`Turn the view`}
        isChecked={isOrbiting}
        onPress={() => setIsOrbiting(!isOrbiting)}
      />
      <ArrowButtons step={STEP_POINTS} onMove={({ x, y }) => dragScene({ x: -x, y: -y })} />
      <IconButton icon={ZoomOut} label={t`Zoom out`} onPress={() => zoomScene(1 / ZOOM_FACTOR)} />
      <IconButton icon={ZoomIn} label={t`Zoom in`} onPress={() => zoomScene(ZOOM_FACTOR)} />
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: size.formWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.xs,
  },
});
