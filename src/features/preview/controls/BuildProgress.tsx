import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar, Text } from '../../../ui';
import { OverlayPanel } from './OverlayPanel';
import { overlayStyles } from './overlayStyles';

export interface BuildProgressProps {
  readonly simulationProgress: number | undefined;
  readonly meshingProgress: number | undefined;
}

const BAR_WIDTH = 96;

/** One bar for both stages. Renders nothing while neither reports progress. */
export function BuildProgress({ simulationProgress, meshingProgress }: BuildProgressProps): ReactNode {
  const { t } = useLingui();
  const completedStageCount =
    simulationProgress ?? (meshingProgress === undefined ? undefined : 1 + meshingProgress);
  if (completedStageCount === undefined) return null;
  return (
    <OverlayPanel style={overlayStyles.chip}>
      <Text variant="captionStrong">{t`Building…`}</Text>
      <View style={{ width: BAR_WIDTH }}>
        <ProgressBar label={t`Building…`} progress={completedStageCount / 2} />
      </View>
    </OverlayPanel>
  );
}
