const FIELD_PATTERN = /\$\{\d+:([^{}]*)\}/g;

/** Returns the text that a snippet inserts when every field keeps its default. */
export function getSnippetText(body: string): string {
  return body.replace(FIELD_PATTERN, '$1');
}
