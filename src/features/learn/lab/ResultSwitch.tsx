import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ColorSchemeContext, spacing, useHasLargeText } from '../../../ui';

interface ResultSwitchProps {
  readonly isGoal: boolean;
  readonly onChange: (isGoal: boolean) => void;
}

/** Floats at the left edge of the 3D view, clear of the island. With large text it takes a row of its own. */
export function ResultSwitch({ isGoal, onChange }: ResultSwitchProps): ReactNode {
  const { t } = useLingui();
  const hasLargeText = useHasLargeText();
  return (
    <View role="radiogroup" aria-label={t`3D view`} style={hasLargeText ? styles.row : styles.floating}>
      <ColorSchemeContext value="dark">
        <Chip label={t`Goal`} isSelected={isGoal} onPress={() => onChange(true)} />
        <Chip label={t`Yours`} isSelected={!isGoal} onPress={() => onChange(false)} />
      </ColorSchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', top: spacing.xs, left: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
});
