import type { ZodType } from 'zod';

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Returns undefined when `bytes` is missing, is not JSON or does not match `schema`. */
export function decodeJson<Value>(bytes: Uint8Array | undefined, schema: ZodType<Value>): Value | undefined {
  if (bytes === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return undefined;
  }
}
