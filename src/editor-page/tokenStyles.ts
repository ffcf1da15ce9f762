import type { TokenKind } from '../core/language';

export const TOKEN_STYLES: Readonly<Record<TokenKind, { color: TokenColorName; isBold?: boolean }>> = {
  command: { color: 'command', isBold: true },
  keyword: { color: 'command', isBold: true },
  selector: { color: 'selector' },
  property: { color: 'selector' },
  coordinate: { color: 'coordinate' },
  string: { color: 'string' },
  identifier: { color: 'identifier' },
  function: { color: 'identifier' },
  number: { color: 'number' },
  punctuation: { color: 'text' },
  comment: { color: 'textMuted' },
};

export type TokenColorName =
  'text' | 'textMuted' | 'command' | 'selector' | 'coordinate' | 'string' | 'identifier' | 'number';
