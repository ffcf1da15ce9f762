import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, shadow, size, spacing, Touchable } from '../../../../ui';

interface KeyProps {
  /** The accessibility label. */
  readonly label: string;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
  readonly children: ReactNode;
}

/** One key above the keyboard. The gap between key caps is part of the touch target. */
export function Key({ label, isDisabled, onPress, children }: KeyProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.target}>
      <View style={styles.cap}>{children}</View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, colorScheme }) => ({
  target: { minWidth: size.touchTarget, paddingHorizontal: spacing.xxs, paddingVertical: spacing.xs },
  cap: {
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colorScheme === 'dark' ? colors.surfaceRaised : colors.surface,
    boxShadow: shadow.card,
  },
}));
