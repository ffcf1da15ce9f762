import { parse, type ParseError } from 'jsonc-parser/lib/esm/main.js';
import { isJsonObject } from '../../json/isJsonObject';
import { TEXT_COLORS } from '../../text/formattingCodes';
import type { LineFix } from '../fix';
import { getNestingDepth } from '../parser/brackets';
import { MAX_JSON_DEPTH } from '../parser/readJson';
import type { JsonNode } from '../syntaxTree';
import { getRangeText } from '../textRange';
import { createReplacement, type FixTarget, markAsManual } from './lineFixes';

/** Java Edition has only the colors §0 to §f. */
const JAVA_COLORS = TEXT_COLORS.slice(0, 16);

const JSON_TOKEN_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?|['‘]([^'’]*)['’]|[^\s"[\]{},:][^"[\]{},:]*/g;
const JSON_LITERAL_PATTERN = /^(?:"|(?:true|false|null|-?[\d.]+)\s*$)/;

/** Converts the rest of the line from `from`, which is plain text or Java Edition's JSON text, to rawtext. */
export function proposeRawtext(target: FixTarget, from: number): LineFix[] {
  const range = { from, to: target.text.slice(0, target.line.comment?.from).trimEnd().length };
  const message = getRangeText(target.text, range);
  if (getNestingDepth(message, 0) > MAX_JSON_DEPTH) return [];
  const errors: ParseError[] = [];
  const json: unknown = /^["[{]/.test(message) ? parse(message, errors, { disallowComments: true }) : message;
  const rawtext = convertComponent(errors.length === 0 ? json : message);
  const fix = createReplacement(target, range, JSON.stringify({ rawtext }), { action: 'convertToRawtext' });
  return [errors.length === 0 ? fix : markAsManual(fix)];
}

/** Changes a `title` whose text, at `from`, is JSON to `titleraw`. The line is valid, so this is not automatic. */
export function proposeRawTitle(target: FixTarget, from: number): LineFix[] {
  const { command } = target.line;
  if (!command) return [];
  const nameRange = { from: command.from, to: command.nameEnd };
  return proposeRawtext(target, from).map(({ text }) =>
    markAsManual(createReplacement({ ...target, text }, nameRange, 'titleraw')),
  );
}

/** Puts double quotes around the bare words and the single-quoted strings of `json`. */
export function proposeJsonQuotes(target: FixTarget, json: JsonNode): LineFix[] {
  const quotedJson = getRangeText(target.text, json).replace(
    JSON_TOKEN_PATTERN,
    (token, singleQuotedContent?: string) =>
      JSON_LITERAL_PATTERN.test(token) ? token : JSON.stringify(singleQuotedContent ?? token.trimEnd()),
  );
  return [createReplacement(target, json, quotedJson, { action: 'addQuotes' })];
}

/** Keys without a Bedrock form are kept, so that they are reported and not lost. */
function convertComponent(component: unknown): object[] {
  if (Array.isArray(component)) return component.flatMap(convertComponent);
  if (!isJsonObject(component)) return component === '' ? [] : [{ text: String(component) }];

  const { rawtext = [], extra = [], color, bold, italic, obfuscated, ...content } = component;
  const colorCode = JAVA_COLORS.find(({ id }) => id === color)?.code;
  if (colorCode === undefined && color !== undefined) content.color = color;
  if (typeof content.text === 'number') content.text = String(content.text);
  const codes = [colorCode && `§${colorCode}`, bold && '§l', italic && '§o', obfuscated && '§k'];
  const parts = [
    ...(Object.keys(content).length > 0 ? [content] : []),
    ...convertComponent([rawtext, extra]),
  ];
  return applyFormatting(parts, codes.filter(Boolean).join(''));
}

function applyFormatting(parts: object[], codes: string): object[] {
  if (codes === '') return parts;
  const [part] = parts;
  if (parts.length === 1 && isJsonObject(part) && typeof part.text === 'string') {
    return [{ ...part, text: `${codes}${part.text}§r` }];
  }
  return [{ text: codes }, ...parts, { text: '§r' }];
}
