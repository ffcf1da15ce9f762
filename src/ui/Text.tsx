import { LinguiContext } from '@lingui/react';
import { use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './theme/colors';
import { getTypography } from './theme/getTypography';
import type { TextVariant } from './theme/tokens';
import { useTheme } from './theme/useTheme';

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly align?: 'left' | 'center' | 'right';
}

export const MAX_FONT_SCALE = 2;
/** The display variant is twice the size of body text already. At MAX_FONT_SCALE one word would not fit a phone. */
const MAX_DISPLAY_FONT_SCALE = 1.35;

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const locale = use(LinguiContext)?.i18n.locale;
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[getTypography(variant, locale), { color: colors[color], textAlign: align }, style]}
    />
  );
}
