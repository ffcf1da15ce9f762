import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clampValue } from '../core/math/clampValue';
import { createStyles } from './theme/createStyles';
import { radius, spacing } from './theme/tokens';

export interface ProgressBarProps {
  /** The accessibility label. */
  readonly label: string;
  /** In [0, 1]. */
  readonly progress: number;
  /** Splits the bar, for example into the steps of a Lab. */
  readonly segmentCount?: number;
}

const BAR_HEIGHT = 6;

export function ProgressBar({ label, progress, segmentCount = 1 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.bar}
    >
      {Array.from({ length: segmentCount }, (_, segmentIndex) => {
        const filledFraction = clampValue(progress * segmentCount - segmentIndex, 0, 1);
        return (
          <View key={segmentIndex} style={styles.segment}>
            <View style={[styles.fill, { width: `${filledFraction * 100}%` }]} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: BAR_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: BAR_HEIGHT, borderRadius: radius.full, backgroundColor: colors.accent },
}));
