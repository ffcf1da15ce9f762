import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Diagnostic, Fix } from '../../../../core/language';
import { Button, Notice, radius, spacing, TONE_COLORS, useTheme } from '../../../../ui';
import { describeDiagnostic, describeFix } from '../../../commands';

interface ProblemCardProps {
  readonly diagnostic: Diagnostic;
  readonly fixes: readonly Fix[];
  readonly onApplyFix: (fix: Fix) => void;
}

/** Explains the problem at the caret. A single fix stands beside the sentence, and several go in a row below. */
export function ProblemCard({ diagnostic, fixes, onApplyFix }: ProblemCardProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const actions = fixes.map((fix) => ({ label: t(describeFix(fix)), onPress: () => onApplyFix(fix) }));
  return (
    <View
      role="group"
      aria-label={t`Problem`}
      aria-live="polite"
      style={[styles.card, { backgroundColor: colors[TONE_COLORS[diagnostic.severity].background] }]}
    >
      <Notice tone={diagnostic.severity} action={actions.length === 1 ? actions[0] : undefined}>
        {t(describeDiagnostic(diagnostic))}
      </Notice>
      {actions.length > 1 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.actions}
        >
          {actions.map(({ label, onPress }, index) => (
            <Button key={index} variant="surface" onPress={onPress}>
              {label}
            </Button>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { margin: spacing.sm, borderRadius: radius.card, overflow: 'hidden' },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
