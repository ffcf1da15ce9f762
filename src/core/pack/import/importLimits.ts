export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Inflated size and entry count are totals over an archive and the archives nested in it. */
export const IMPORT_LIMITS = {
  fileSize: 128 * BYTES_PER_MEGABYTE,
  inflatedSize: 256 * BYTES_PER_MEGABYTE,
  entryCount: 50_000,
  /** A .mcpack inside a .mcaddon inside a .zip has depth 3. */
  archiveDepth: 4,
  /** Of one entry's name, in UTF-16 code units. It also bounds the depth of a pack's directories. */
  pathLength: 512,
} as const;

export type ImportLimit = keyof typeof IMPORT_LIMITS;
export type ImportLimits = Readonly<Record<ImportLimit, number>>;
