import { useLingui } from '@lingui/react/macro';
import Layers from 'lucide-react-native/icons/layers';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui';
import type { Scene } from '../scene/useScene';
import { OverlayPanel } from './OverlayPanel';

export interface SceneToolbarProps {
  readonly scene: Scene;
  readonly direction: 'row' | 'column';
  readonly hasLayerButton: boolean;
  /** Further buttons. */
  readonly children?: ReactNode;
}

export function SceneToolbar({ scene, direction, hasLayerButton, children }: SceneToolbarProps): ReactNode {
  const { t } = useLingui();
  const isCut = scene.maxY !== undefined;
  return (
    <OverlayPanel style={{ flexDirection: direction }}>
      <IconButton icon={Scan} label={t`Show the whole build`} onPress={scene.resetCamera} />
      {hasLayerButton && (
        <IconButton
          icon={Layers}
          label={t`Layers`}
          isChecked={isCut}
          isDisabled={scene.buildBounds === undefined}
          onPress={() => scene.setMaxY(isCut ? undefined : scene.buildBounds?.max.y)}
        />
      )}
      {children}
    </OverlayPanel>
  );
}
