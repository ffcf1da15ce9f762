import type { PackFiles } from './packFiles';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];
const TEXT_PATH_PATTERN = /\.(mcfunction|jsonc?|lang|txt|md|[cm]?js|ts|molang|csv|ya?ml|py|html|css|xml)$/i;

/** Whether the file at `path` can be opened as text. */
export function isTextPath(path: string): boolean {
  return TEXT_PATH_PATTERN.test(path);
}

/** Decodes UTF-8 to text without a BOM and with `\n` line ends. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
}

/**
 * Encodes `text`, which has `\n` line ends, as UTF-8 without a BOM.
 * Pass the file's `previousBytes` to keep its line ends.
 */
export function encodeText(text: string, previousBytes?: Uint8Array): Uint8Array {
  const usesCrlf = previousBytes?.[previousBytes.indexOf(LINE_FEED) - 1] === CARRIAGE_RETURN;
  return new TextEncoder().encode(usesCrlf ? text.replace(/\r?\n/g, '\r\n') : text);
}

export function hasByteOrderMark(bytes: Uint8Array): boolean {
  return BYTE_ORDER_MARK.every((byte, index) => bytes[index] === byte);
}

export function removeByteOrderMark(bytes: Uint8Array): Uint8Array {
  return hasByteOrderMark(bytes) ? bytes.slice(BYTE_ORDER_MARK.length) : bytes;
}

/** False for text that was decoded from binary data or from another encoding, such as UTF-16. */
export function isUtf8Text(decodedText: string): boolean {
  return !decodedText.includes('\ufffd') && !decodedText.includes('\0');
}

/** Returns '' when `files` has no file at `path`. */
export function readText(files: PackFiles, path: string): string {
  const bytes = files.get(path);
  return bytes ? decodeText(bytes) : '';
}
