import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { BUTTON_COLORS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme/createStyles';
import { radius, size, spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

export interface ButtonProps {
  readonly children: ReactNode;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly icon?: LucideIcon;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  children,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === 'primary' && styles.primaryEdge,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} />
      )}
      <Text variant="label" color={foreground} align="center" style={styles.label}>
        {children}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: size.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  primaryEdge: { boxShadow: `inset 0 -3px 0 ${colors.accentEdge}` },
  label: { flexShrink: 1 },
}));
