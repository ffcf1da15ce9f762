import { hex } from '@scure/base';
import type { CryptoProvider } from '../../src/services/crypto/CryptoProvider';

/** Uses the Web Crypto API, which Node and browsers provide. */
export const webCryptoProvider: CryptoProvider = {
  createUuid: () => crypto.randomUUID(),
  async hashBytes(bytes) {
    return hex.encode(new Uint8Array(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes))));
  },
};
