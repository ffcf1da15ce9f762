import { FORMATTING_PREFIX, STYLE_CODES, TEXT_COLORS } from './formattingCodes';

export interface TextStyle {
  /** `#RRGGBB`, or undefined for the default colour. */
  readonly color: string | undefined;
  readonly isBold: boolean;
  readonly isItalic: boolean;
  readonly isObfuscated: boolean;
}

export interface TextSpan extends TextStyle {
  readonly text: string;
}

const DEFAULT_STYLE: TextStyle = { color: undefined, isBold: false, isItalic: false, isObfuscated: false };

/** Splits text with § codes into non-empty styled spans. An unknown code is dropped, as in the game. */
export function parseFormattedText(formattedText: string): TextSpan[] {
  const [leadingText = '', ...segments] = formattedText.split(FORMATTING_PREFIX);
  let style = DEFAULT_STYLE;
  const spans = [{ ...style, text: leadingText }];
  for (const segment of segments) {
    const [code = ''] = segment;
    style = applyCode(style, code);
    spans.push({ ...style, text: segment.slice(code.length) });
  }
  return spans.filter((span) => span.text !== '');
}

export function stripFormatting(formattedText: string): string {
  return parseFormattedText(formattedText)
    .map((span) => span.text)
    .join('');
}

function applyCode(style: TextStyle, code: string): TextStyle {
  switch (code) {
    case STYLE_CODES.reset:
      return DEFAULT_STYLE;
    case STYLE_CODES.bold:
      return { ...style, isBold: true };
    case STYLE_CODES.italic:
      return { ...style, isItalic: true };
    case STYLE_CODES.obfuscated:
      return { ...style, isObfuscated: true };
    default:
      // Unlike Java Edition, Bedrock keeps bold and italic across a colour change.
      return { ...style, color: TEXT_COLORS.find((color) => color.code === code)?.hex ?? style.color };
  }
}
