import type { GameVersion } from '../core/catalog';
import type { Argument } from '../core/language/syntaxTree';
import { parseLine } from '../core/language/parseLine';
import { getSignatureHelp } from '../core/language/signature/getSignatureHelp';
import { findSymbolAt } from '../core/language/symbols/findSymbolAt';
import { FORMATTING_PREFIX, type RawTextResolver, renderRawText } from '../core/text';
import type { LineStatus } from './protocol';

const MAX_PREVIEW_LENGTH = 400;

/** No world runs while editing, so a selector stands for itself and every score is 0. */
const PREVIEW_RESOLVER: RawTextResolver = {
  resolveSelector: (selectorText) => selectorText,
  resolveScore: () => '0',
};

export function getLineStatus(lineText: string, column: number, engineVersion: GameVersion): LineStatus {
  const signatureHelp = getSignatureHelp(lineText, column, engineVersion);
  // The extra character makes a message that is still empty appear in the tree.
  const messageAtCaret = findMessage(`${lineText.slice(0, column)}x${lineText.slice(column)}`, engineVersion);
  const message = findMessage(lineText, engineVersion);
  return {
    signatureHelp,
    symbol: findSymbolAt(lineText, column, engineVersion),
    isInMessage: messageAtCaret !== undefined && messageAtCaret.value.from <= column,
    formattedText: message && getFormattedText(message)?.slice(0, MAX_PREVIEW_LENGTH),
  };
}

function findMessage(lineText: string, engineVersion: GameVersion): Argument | undefined {
  return parseLine(lineText, engineVersion).command?.arguments.find(
    ({ parameter }) => parameter.type === 'message' || parameter.type === 'rawtext',
  );
}

/** Returns undefined for a plain message, whose preview would only repeat the code. */
function getFormattedText({ value }: Argument): string | undefined {
  if (value.kind === 'json') return renderRawText(value.value, PREVIEW_RESOLVER);
  return value.kind === 'message' && value.value.includes(FORMATTING_PREFIX) ? value.value : undefined;
}
