/** Splits hard-wrapped `text` at its empty lines, and joins the lines of each paragraph so that it reflows. */
export function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}
