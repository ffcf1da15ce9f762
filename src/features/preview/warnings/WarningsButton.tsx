import { Plural } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { isPreviewNotice, type SimulationWarning } from '../../../core/simulator';
import { Text, Touchable } from '../../../ui';
import { OverlayPanel } from '../controls/OverlayPanel';
import { overlayStyles } from '../controls/overlayStyles';
import { WarningIcon } from './WarningIcon';

export interface WarningsButtonProps {
  readonly warnings: readonly SimulationWarning[];
  readonly onPress: () => void;
}

export function WarningsButton({ warnings, onPress }: WarningsButtonProps): ReactNode {
  const warningCount = warnings.length;
  if (warningCount === 0) return null;
  return (
    <Touchable onPress={onPress}>
      <OverlayPanel style={overlayStyles.chip}>
        <WarningIcon failsInGame={!warnings.every(isPreviewNotice)} />
        <Text variant="captionStrong">
          <Plural value={warningCount} one="# warning" other="# warnings" />
        </Text>
      </OverlayPanel>
    </Touchable>
  );
}
