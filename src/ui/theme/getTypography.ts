import type { TextStyle } from 'react-native';
import { fontFamily, typography, type TextVariant } from './tokens';

/** Inter lacks these scripts, and its fallback font would set every heading in the regular weight. */
const SYSTEM_FONT_LOCALES = new Set(['ja', 'ko', 'zh-Hans']);

const INTER_WEIGHTS = new Map<string, TextStyle['fontWeight']>([
  [fontFamily.regular, '400'],
  [fontFamily.medium, '500'],
  [fontFamily.semibold, '600'],
  [fontFamily.extraBold, '800'],
]);

export function getTypography(variant: TextVariant, locale = 'en'): TextStyle {
  const style = typography[variant];
  const fontWeight = INTER_WEIGHTS.get(style.fontFamily);
  if (fontWeight === undefined || !SYSTEM_FONT_LOCALES.has(locale)) return style;
  return { fontSize: style.fontSize, lineHeight: style.lineHeight, fontWeight };
}
