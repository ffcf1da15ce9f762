const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Removes letter case and accents. The Turkish dotless i has no decomposition, so it is replaced. */
export function normalizeSearchText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_ACCENT_PATTERN, '').replaceAll('ı', 'i');
}
