import { useLingui } from '@lingui/react/macro';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PackSource } from '../../core/pack/packSource';
import type { SourceLocation } from '../../core/simulator';
import { IconButton, size, spacing, useHasLargeText } from '../../ui';
import { BuildProgress } from './controls/BuildProgress';
import { BuildSummary } from './controls/BuildSummary';
import { CameraButtons } from './controls/CameraButtons';
import { Compass } from './controls/Compass';
import { LayerSlider } from './controls/LayerSlider';
import { CORNER_STACK_WIDTH, getOverlayLayout } from './controls/overlayLayout';
import { overlayStyles } from './controls/overlayStyles';
import { CappedNotice, EmptyNotice } from './controls/SceneNotice';
import { SceneToolbar } from './controls/SceneToolbar';
import { ChatOverlay } from './hud/ChatOverlay';
import { SidebarScores } from './hud/SidebarScores';
import { TitleOverlay } from './hud/TitleOverlay';
import type { SheetName } from './PreviewSheets';
import type { Scene } from './scene/useScene';
import { SelectionCard } from './selection/SelectionCard';
import type { SelectionState } from './selection/useSelection';
import { TimelineBar } from './timeline/TimelineBar';
import type { Timeline } from './timeline/useTimeline';
import { WarningsButton } from './warnings/WarningsButton';

export interface PreviewOverlayProps {
  readonly scene: Scene;
  readonly timeline: Timeline;
  readonly source: PackSource;
  readonly selectionState: SelectionState;
  readonly bottomInset: number;
  readonly onOpenLine: (location: SourceLocation) => void;
  readonly onOpenSheet: (sheetName: SheetName) => void;
}

/** In a shorter view, the game's text shrinks, and a selection or the camera buttons replace the timeline. */
const MIN_FULL_LAYOUT_HEIGHT = 640;

/** The controls and the game's text over the preview. */
export function PreviewOverlay({
  scene,
  timeline,
  source,
  selectionState: { selection, clearSelection },
  bottomInset,
  onOpenLine,
  onOpenSheet,
}: PreviewOverlayProps): ReactNode {
  const { t } = useLingui();
  const { result, finalResult } = timeline;
  const layout = getOverlayLayout(scene.viewport);
  const hasLargeText = useHasLargeText();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const hasCompass = layout !== 'compact' && !scene.hasRendererFailed;
  const showsCameraButtons = hasCompass && isCameraOpen;
  const hasFullLayout = (scene.viewport?.height ?? Infinity) >= MIN_FULL_LAYOUT_HEIGHT && !hasLargeText;
  const direction = layout === 'landscape' ? 'row' : 'column';
  const showsTimeline = hasFullLayout || (!selection && !showsCameraButtons);
  const hasOpenTool = selection !== undefined || scene.maxY !== undefined || showsCameraButtons;
  const showsGameText = result !== undefined && !hasOpenTool && !scene.hasRendererFailed;
  return (
    <View style={[overlayStyles.layer, { paddingBottom: Math.max(spacing.md, bottomInset) }]}>
      <View style={overlayStyles.topRow}>
        <View style={overlayStyles.chips}>
          {result && <BuildSummary result={result} />}
          {finalResult && (
            <WarningsButton warnings={finalResult.warnings} onPress={() => onOpenSheet('warnings')} />
          )}
          <BuildProgress simulationProgress={timeline.progress} meshingProgress={scene.meshingProgress} />
          {showsGameText && direction === 'column' && (
            <TitleOverlay result={result} isLarge={hasFullLayout} style={styles.titleBesideTools} />
          )}
        </View>
        <View style={[styles.tools, { flexDirection: direction }]}>
          <SceneToolbar scene={scene} direction={direction} hasLayerButton>
            <IconButton
              icon={MountainSnow}
              label={t`Backdrop and character`}
              onPress={() => onOpenSheet('appearance')}
            />
            <IconButton icon={ClipboardList} label={t`Inspector`} onPress={() => onOpenSheet('inspector')} />
          </SceneToolbar>
          {hasCompass && (
            <Compass scene={scene} isChecked={isCameraOpen} onPress={() => setIsCameraOpen(!isCameraOpen)} />
          )}
        </View>
      </View>
      <View style={[overlayStyles.middle, layout === 'landscape' && styles.landscapeMiddle]}>
        {showsGameText && direction === 'row' && <TitleOverlay result={result} />}
        {showsGameText && <SidebarScores result={result} maxRowCount={hasFullLayout ? 8 : 3} />}
      </View>
      {!scene.hasRendererFailed && (
        <View style={[styles.bottomStack, layout === 'landscape' && styles.cornerStack]}>
          {showsGameText && <ChatOverlay result={result} maxMessageCount={hasFullLayout ? 4 : 1} />}
          {finalResult && <EmptyNotice result={finalResult} />}
          {!selection && <CappedNotice content={scene.content} />}
          {selection && (
            <SelectionCard
              selection={selection}
              source={source}
              onOpenLine={onOpenLine}
              onClose={clearSelection}
            />
          )}
          {showsCameraButtons && !selection && <CameraButtons scene={scene} />}
          {(hasFullLayout || !selection) && <LayerSlider scene={scene} />}
          {showsTimeline && (
            <TimelineBar
              timeline={timeline}
              source={source}
              isMeshing={scene.isMeshing}
              onOpenLine={onOpenLine}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cornerStack: { alignSelf: 'flex-start', maxWidth: CORNER_STACK_WIDTH },
  /** A row of its own under the chips. The padding mirrors the tools, which centres it in the view. */
  titleBesideTools: { width: '100%', paddingLeft: size.touchTarget + spacing.sm },
  /** Lets the scores reach down beside the corner stack. */
  landscapeMiddle: { overflow: 'visible' },
  tools: { gap: spacing.sm },
  bottomStack: {
    width: '100%',
    maxWidth: size.formWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
