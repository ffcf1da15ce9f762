export { FORMATTING_PREFIX, STYLE_CODES, TEXT_COLORS, type TextColor } from './formattingCodes';
export { parseFormattedText, stripFormatting, type TextSpan, type TextStyle } from './parseFormattedText';
export { renderRawText, type RawTextResolver } from './renderRawText';
