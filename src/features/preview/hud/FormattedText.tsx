import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { parseFormattedText } from '../../../core/text';
import { fontFamily, Text } from '../../../ui';
import type { TextProps } from '../../../ui/Text';

export interface FormattedTextProps extends Omit<TextProps, 'children'> {
  /** With § formatting codes. */
  readonly text: string;
}

/** Text as the game draws it. The game's colours need a dark background. */
export function FormattedText({ text, variant = 'codeSmall', ...props }: FormattedTextProps): ReactNode {
  const boldFont = variant === 'codeSmall' ? fontFamily.monoSemibold : fontFamily.extraBold;
  return (
    <Text variant={variant} color="onOverlay" {...props}>
      {parseFormattedText(text).map((span, spanIndex) => (
        <NativeText
          key={spanIndex}
          style={[
            span.color !== undefined && { color: span.color },
            span.isBold && { fontFamily: boldFont },
            span.isItalic && { fontStyle: 'italic' },
          ]}
        >
          {span.isObfuscated ? span.text.replace(/\S/gu, '▒') : span.text}
        </NativeText>
      ))}
    </Text>
  );
}
