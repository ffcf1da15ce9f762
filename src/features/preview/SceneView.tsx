import { useLingui } from '@lingui/react/macro';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Box } from '../../core/geometry/box';
import type { SimulationResult } from '../../core/simulator';
import { IconButton, spacing, Text } from '../../ui';
import type { ViewAngles } from './camera/useSceneCamera';
import { BuildProgress } from './controls/BuildProgress';
import { CameraButtons } from './controls/CameraButtons';
import { Compass } from './controls/Compass';
import { LayerSlider } from './controls/LayerSlider';
import { OverlayPanel } from './controls/OverlayPanel';
import { overlayStyles } from './controls/overlayStyles';
import { CappedNotice } from './controls/SceneNotice';
import { SceneToolbar } from './controls/SceneToolbar';
import { ChatOverlay } from './hud/ChatOverlay';
import { SidebarScores } from './hud/SidebarScores';
import { TitleOverlay } from './hud/TitleOverlay';
import { SceneViewport } from './scene/SceneViewport';
import { useScene } from './scene/useScene';

export interface SceneViewProps {
  /** Until it is defined, only the sky shows. */
  readonly result: SimulationResult | undefined;
  /** The `progress` of `useSimulation`. */
  readonly progress?: number;
  /** A short caption in the top left corner, such as "Goal". */
  readonly label?: string;
  /** Outlined regions. Compared by identity. */
  readonly highlightedBoxes?: readonly Box[];
  /** Defaults to a three-quarter view. */
  readonly viewAngles?: ViewAngles;
  readonly hasLayerSlider?: boolean;
  readonly hasCompass?: boolean;
  /** The view has rounded corners and grows to fill its parent. */
  readonly style?: StyleProp<ViewStyle>;
}

/** Room, in points, for the name label above the topmost entity. */
const LABEL_INSETS = { top: 28 };

/** A compact 3D view of any simulation result, with the game's text. It keeps the build framed. */
export function SceneView({
  result,
  progress,
  label,
  highlightedBoxes,
  viewAngles,
  hasLayerSlider = false,
  hasCompass = false,
  style,
}: SceneViewProps): ReactNode {
  const { t } = useLingui();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const cameraSwitchProps = { isChecked: isCameraOpen, onPress: () => setIsCameraOpen(!isCameraOpen) };
  const showsGameText = result !== undefined && !isCameraOpen;
  const scene = useScene(result, { viewAngles, framesEveryChange: true, getInsets: () => LABEL_INSETS });
  return (
    <SceneViewport scene={scene} highlightedBoxes={highlightedBoxes} style={style}>
      <View style={[overlayStyles.layer, { padding: spacing.sm, gap: spacing.xs }]}>
        <View style={overlayStyles.topRow}>
          <View style={overlayStyles.chips}>
            {label !== undefined && (
              <OverlayPanel style={overlayStyles.chip}>
                <Text variant="captionStrong" style={overlayStyles.shrinking}>
                  {label}
                </Text>
              </OverlayPanel>
            )}
            <BuildProgress simulationProgress={progress} meshingProgress={scene.meshingProgress} />
          </View>
          <SceneToolbar scene={scene} direction="row" hasLayerButton={hasLayerSlider}>
            {!hasCompass && <IconButton icon={Video} label={t`Camera`} {...cameraSwitchProps} />}
          </SceneToolbar>
          {hasCompass && <Compass scene={scene} {...cameraSwitchProps} />}
        </View>
        <View style={overlayStyles.middle}>
          {showsGameText && <TitleOverlay result={result} style={{ alignSelf: 'center' }} />}
          {showsGameText && <SidebarScores result={result} maxRowCount={4} />}
        </View>
        {showsGameText && <ChatOverlay result={result} maxMessageCount={3} />}
        <CappedNotice content={scene.content} />
        {isCameraOpen && <CameraButtons scene={scene} />}
        <LayerSlider scene={scene} />
      </View>
    </SceneViewport>
  );
}
