import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextInputProps as NativeTextInputProps,
  type ViewStyle,
} from 'react-native';
import { Icon } from './Icon';
import { MAX_FONT_SCALE } from './Text';
import { createStyles } from './theme/createStyles';
import { fontFamily, radius, size, spacing, typography } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { useAutoFocus } from './useAutoFocus';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  /** The accessibility label. */
  readonly label: string;
  /** Monospaced, without autocorrection, capitalization or smart punctuation. */
  readonly isCode?: boolean;
  readonly isInvalid?: boolean;
  readonly icon?: LucideIcon;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<TextInputHandle>;
}

/** On iOS, turning off spell checking also turns off smart quotes and dashes. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const;

const MIN_MULTILINE_HEIGHT = 2 * size.touchTarget;

/** A bare input box. Forms use TextField, which adds the visible label and the error. */
export function TextInput({
  label,
  isCode,
  isInvalid,
  icon,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  textAlign,
  autoFocus = false,
  ref,
  ...props
}: TextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const autoFocusProps = useAutoFocus(autoFocus, ref);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        isInvalid && styles.invalidBox,
        icon && styles.boxWithIcon,
        style,
      ]}
    >
      {icon && <Icon icon={icon} color="textMuted" />}
      {leading}
      <NativeTextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={colorScheme}
        disableFullscreenUI
        {...(isCode && VERBATIM_INPUT_PROPS)}
        {...props}
        {...autoFocusProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isCode && styles.codeInput,
          props.multiline && [styles.multilineInput, { minHeight: MIN_MULTILINE_HEIGHT * fontScale }],
          { textAlign },
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  boxWithIcon: { paddingLeft: spacing.md },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fontFamily.regular,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  codeInput: { fontFamily: fontFamily.mono, fontSize: typography.code.fontSize },
  multilineInput: { paddingVertical: spacing.md, verticalAlign: 'top' },
}));
