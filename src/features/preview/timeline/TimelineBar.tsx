import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PackSource } from '../../../core/pack/packSource';
import type { SourceLocation } from '../../../core/simulator';
import { IconButton, Slider, spacing, Text } from '../../../ui';
import { OverlayPanel } from '../controls/OverlayPanel';
import { overlayStyles } from '../controls/overlayStyles';
import { SourceLineButton } from '../controls/SourceLineButton';
import { TickControls } from './TickControls';
import { advanceStep, seekToStep, type TimelinePosition } from './timelinePosition';
import { usePlayback } from './usePlayback';
import type { Timeline } from './useTimeline';

export interface TimelineBarProps {
  readonly timeline: Timeline;
  readonly source: PackSource;
  readonly isMeshing: boolean;
  readonly onOpenLine: (location: SourceLocation) => void;
}

/** As wide as a digit. It pads the counter, so that the slider keeps its width during a drag. */
const FIGURE_SPACE = '\u2007';

export function TimelineBar({ timeline, source, isMeshing, onOpenLine }: TimelineBarProps): ReactNode {
  const { t } = useLingui();
  const isFocused = useIsFocused();
  const { isPlaying, startPlayback, pausePlayback } = usePlayback(
    timeline,
    timeline.isRunning || isMeshing || !isFocused,
  );
  const { position, run, finalResult } = timeline;
  const hasTicks = run.hasPendingWork || position.tickCount > 0;
  if (run.stepCount === 0 && !hasTicks) return null;

  const stepNumber = Math.min(position.stepLimit ?? run.stepCount, run.stepCount);
  const currentStep =
    position.stepLimit === undefined ? undefined : finalResult?.steps[position.stepLimit - 1];

  function moveTo(nextPosition: TimelinePosition): void {
    pausePlayback();
    timeline.setPosition(nextPosition);
  }

  return (
    <OverlayPanel style={{ paddingVertical: spacing.xs }}>
      {currentStep && <SourceLineButton source={source} location={currentStep} onPress={onOpenLine} />}
      {hasTicks && (
        <TickControls tick={timeline.result?.tick ?? 0} position={position} run={run} onMove={moveTo} />
      )}
      <View style={overlayStyles.controlRow}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? t`Pause` : t`Play`}
          onPress={isPlaying ? pausePlayback : startPlayback}
        />
        <IconButton
          icon={StepForward}
          label={t`Next command`}
          onPress={() => moveTo(advanceStep(position, run))}
        />
        <View style={overlayStyles.slider}>
          <Slider
            label={t`Commands`}
            value={stepNumber}
            minimum={0}
            maximum={run.stepCount}
            onChange={(stepLimit) => moveTo(seekToStep(position, run, stepLimit))}
          />
        </View>
        <Text variant="captionStrong" style={overlayStyles.counter}>
          {String(stepNumber).padStart(String(run.stepCount).length, FIGURE_SPACE)} / {run.stepCount}
        </Text>
      </View>
    </OverlayPanel>
  );
}
