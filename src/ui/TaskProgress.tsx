import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { spacing } from './theme/tokens';
import { useIsSlow } from './useIsSlow';

export interface TaskProgressProps {
  readonly label: string;
  /** In [0, 1]. */
  readonly progress: number;
  readonly onCancel?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** One row of progress. Mount it while a task runs: it stays hidden for a task that ends quickly. */
export function TaskProgress({ label, progress, onCancel, style }: TaskProgressProps): ReactNode {
  const { t } = useLingui();
  const isSlow = useIsSlow(true);
  if (!isSlow) return null;
  return (
    <View style={[styles.row, style]}>
      <View style={styles.status}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <ProgressBar label={label} progress={progress} />
      </View>
      {onCancel && <IconButton icon={X} label={t`Cancel`} onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1, gap: spacing.xs },
});
