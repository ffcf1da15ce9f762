import type { UuidGenerator } from '../../core/pack/uuid';

export interface CryptoProvider {
  readonly createUuid: UuidGenerator;
  /** Resolves to the SHA-256 digest of `bytes`, in lowercase hexadecimal. */
  readonly hashBytes: (bytes: Uint8Array) => Promise<string>;
}
