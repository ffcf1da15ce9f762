import { Trans, useLingui } from '@lingui/react/macro';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TICKS_PER_SECOND } from '../../../core/catalog/gameLimits';
import { Button, IconButton, spacing, Text } from '../../../ui';
import { overlayStyles } from '../controls/overlayStyles';
import { advanceTicks, canAdvanceTicks, type RunSummary, type TimelinePosition } from './timelinePosition';

export interface TickControlsProps {
  readonly tick: number;
  readonly position: TimelinePosition;
  readonly run: RunSummary;
  readonly onMove: (position: TimelinePosition) => void;
}

export function TickControls({ tick, position, run, onMove }: TickControlsProps): ReactNode {
  const { t } = useLingui();
  const buttonProps = {
    variant: 'link',
    isDisabled: !canAdvanceTicks(position, run),
    style: styles.button,
  } as const;
  return (
    <View style={[overlayStyles.controlRow, styles.row]}>
      <IconButton
        icon={RotateCcw}
        label={t`Back to tick 0`}
        isDisabled={position.tickCount === 0}
        onPress={() => onMove({ tickCount: 0, stepLimit: undefined })}
      />
      <Text variant="captionStrong" style={[overlayStyles.counter, styles.label]}>
        <Trans>Tick {tick}</Trans>
      </Text>
      <View style={styles.buttons}>
        <Button {...buttonProps} onPress={() => onMove(advanceTicks(position, 1))}>
          <Trans>+1 tick</Trans>
        </Button>
        <Button {...buttonProps} onPress={() => onMove(advanceTicks(position, TICKS_PER_SECOND))}>
          <Trans>+1 second</Trans>
        </Button>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  label: { flexGrow: 1 },
  buttons: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  button: { paddingHorizontal: spacing.sm },
});
