import { base64 } from '@scure/base';

export function formatPngUri(pngBytes: Uint8Array): string {
  return `data:image/png;base64,${base64.encode(pngBytes)}`;
}
