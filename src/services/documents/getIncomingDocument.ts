import type { DocumentReference } from './Documents';

/** expo-sharing announces Android's share sheet with this URL, and holds the file's URI until it is taken. */
const SHARE_URL_PATTERN = /^[^:]+:\/\/expo-sharing\b/;
const FILE_URL_PATTERN = /^(file|content):/;

/** Returns the file behind a URL that the system handed to the app, or undefined for any other link. */
export function getIncomingDocument(
  url: string,
  takeSharedUri: () => string | undefined,
): DocumentReference | undefined {
  const uri = SHARE_URL_PATTERN.test(url) ? takeSharedUri() : url;
  if (!uri || !FILE_URL_PATTERN.test(uri)) return undefined;
  return { uri, name: decodeUri(uri).split(/[/:]/).at(-1) ?? '' };
}

function decodeUri(uri: string): string {
  const path = uri.replace(/[?#].*/, '');
  try {
    return decodeURIComponent(path);
  } catch {
    // Another app built the URI, and may have left a % unescaped.
    return path;
  }
}
