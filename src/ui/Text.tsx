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
/** A header does not scroll, so it grows less than the content below it. */
export const MAX_HEADER_FONT_SCALE = 1.35;

/** As in the type scales of iOS and Android, text that is already large grows less. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.35, title: 1.7 };

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const locale = use(LinguiContext)?.i18n.locale;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[getTypography(variant, locale), { color: colors[color], textAlign: align }, style]}
    />
  );
}
