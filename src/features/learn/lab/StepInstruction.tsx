import { Trans, useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing, Text } from '../../../ui';
import { HighlightedCode } from '../../editor';
import type { LabStep } from '../content/Lab';
import { LabText } from './LabText';

interface StepInstructionProps {
  readonly step: LabStep;
  /** Leaves out the title and uses smaller text. */
  readonly isCompact: boolean;
}

export function StepInstruction({ step, isCompact }: StepInstructionProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.instruction}>
      {!isCompact && (
        <Text role="heading" variant="title">
          {t(step.title)}
        </Text>
      )}
      <LabText
        message={step.instruction}
        variant={isCompact ? 'bodySmall' : 'body'}
        color={isCompact ? 'text' : 'textMuted'}
      />
      {step.example !== undefined && (
        <View style={styles.example}>
          <Text variant="captionStrong" color="textMuted">
            <Trans>Example</Trans>
          </Text>
          <HighlightedCode text={step.example} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  instruction: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  example: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceRaised,
  },
}));
