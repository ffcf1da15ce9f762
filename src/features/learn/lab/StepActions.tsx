import { Trans, useLingui } from '@lingui/react/macro';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, spacing } from '../../../ui';
import type { StepAction } from './useStepFeedback';

interface StepActionsProps {
  readonly isPassed: boolean;
  readonly isLastStep: boolean;
  readonly busyAction: StepAction | undefined;
  readonly onAction: (action: StepAction) => void;
  readonly onNext: () => void;
}

interface PrimaryStepButtonProps extends StepActionsProps {
  readonly style: StyleProp<ViewStyle>;
}

export function StepActions(props: StepActionsProps): ReactNode {
  const { isPassed, busyAction, onAction } = props;
  return (
    <View style={styles.row}>
      {!isPassed && (
        <>
          <Button
            isBusy={busyAction === 'hint'}
            onPress={() => onAction('hint')}
            style={styles.secondaryButton}
          >
            <Trans>Hint</Trans>
          </Button>
          <Button
            isBusy={busyAction === 'fix'}
            onPress={() => onAction('fix')}
            style={styles.secondaryButton}
          >
            <Trans>Fix for me</Trans>
          </Button>
        </>
      )}
      <PrimaryStepButton {...props} style={styles.primaryButton} />
    </View>
  );
}

export function PrimaryStepButton({
  isPassed,
  isLastStep,
  busyAction,
  onAction,
  onNext,
  style,
}: PrimaryStepButtonProps): ReactNode {
  const { t } = useLingui();
  return isPassed ? (
    <Button variant="primary" icon={ArrowRight} onPress={onNext} style={style}>
      {isLastStep ? t`Finish` : t`Next`}
    </Button>
  ) : (
    <Button
      variant="primary"
      icon={Check}
      isBusy={busyAction === 'check'}
      onPress={() => onAction('check')}
      style={style}
    >
      <Trans>Check</Trans>
    </Button>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Check takes nearly all spare width. The others fill their row once it has wrapped.
  primaryButton: { flexGrow: 100 },
  secondaryButton: { flexGrow: 1 },
});
