import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BUTTON_COLORS, type ButtonVariant } from './buttonVariants';
import { Icon } from './Icon';
import { radius, size } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  readonly icon: LucideIcon;
  /** The accessibility label. */
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  /** When defined, the button is a toggle. */
  readonly isChecked?: boolean;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'ghost',
  isChecked,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[isChecked ? 'tonal' : variant];
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
