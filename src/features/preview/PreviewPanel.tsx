import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PackSource } from '../../core/pack/packSource';
import { getLineBoxes, type SourceLocation } from '../../core/simulator';
import { Card } from '../../ui';
import type { OpenProject } from '../storage';
import { getOverlayInsets } from './controls/overlayLayout';
import { PreviewOverlay } from './PreviewOverlay';
import { PreviewSheets, type SheetName } from './PreviewSheets';
import { RendererFailure } from './scene/RendererFailure';
import { SceneViewport } from './scene/SceneViewport';
import { useScene } from './scene/useScene';
import { useSelection } from './selection/useSelection';
import { useDebouncedSource } from './simulation/useDebouncedSource';
import { useThumbnailSaver } from './thumbnail/useThumbnailSaver';
import { useTimeline } from './timeline/useTimeline';

export interface PreviewPanelProps {
  /** The panel observes its edits. */
  readonly project: OpenProject;
  readonly entryFunction: string;
  readonly initialTickCount?: number;
  /** The box of a setblock, fill or clone on this line is outlined. */
  readonly caret?: SourceLocation;
  readonly onOpenLine: (location: SourceLocation) => void;
  /** The height of the safe area that the panel extends into. */
  readonly bottomInset?: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** The live preview of one function, with all of its controls. It grows to fill its parent. */
export function PreviewPanel(props: PreviewPanelProps): ReactNode {
  const source = useDebouncedSource(props.project);
  // A function that crashes the preview must not take the editor beside it down too.
  return (
    <ErrorBoundary
      resetKeys={[source, props.entryFunction]}
      fallbackRender={(fallbackProps) => (
        <Card style={[{ flexGrow: 1 }, props.style]}>
          <RendererFailure {...fallbackProps} />
        </Card>
      )}
    >
      <PanelContent {...props} source={source} />
    </ErrorBoundary>
  );
}

function PanelContent({
  project,
  source,
  entryFunction,
  initialTickCount,
  caret,
  onOpenLine,
  bottomInset = 0,
  style,
}: PreviewPanelProps & { readonly source: PackSource }): ReactNode {
  const timeline = useTimeline(source, entryFunction, initialTickCount);
  const { finalResult } = timeline;
  const scene = useScene(timeline.result, { finalResult, getInsets: getOverlayInsets });
  const selectionState = useSelection(scene);
  const [openSheetName, setOpenSheetName] = useState<SheetName>();

  // The build of another function is framed again if it lies outside the view.
  useEffect(() => scene.controller.clearUserMoved(), [scene.controller, entryFunction]);

  const { path, line } = caret ?? {};
  const caretBoxes = useMemo(
    () => (finalResult && path && line ? getLineBoxes(finalResult, { path, line }) : undefined),
    [finalResult, path, line],
  );

  const showsWholeBuild = scene.content?.result === finalResult && scene.content?.maxY === undefined;
  useThumbnailSaver(project.id, showsWholeBuild ? scene.content : undefined);

  return (
    <>
      <SceneViewport
        scene={scene}
        highlightedBoxes={caretBoxes}
        selectedBox={selectionState.selection?.box}
        onTap={selectionState.selectAtPoint}
        style={style}
      >
        <PreviewOverlay
          scene={scene}
          timeline={timeline}
          source={source}
          selectionState={selectionState}
          bottomInset={bottomInset}
          onOpenLine={onOpenLine}
          onOpenSheet={setOpenSheetName}
        />
      </SceneViewport>
      <PreviewSheets
        openSheetName={openSheetName}
        timeline={timeline}
        onOpenLine={onOpenLine}
        onClose={() => setOpenSheetName(undefined)}
      />
    </>
  );
}
