/** Returns a random version 4 UUID. The core has no source of randomness, so callers pass one in. */
export type UuidGenerator = () => string;

/** The game accepts a UUID of any version. */
export function isUuid(text: string): boolean {
  return /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(text);
}

export function isVersion4Uuid(text: string): boolean {
  return isUuid(text) && /^.{14}4.{4}[89ab]/i.test(text);
}
