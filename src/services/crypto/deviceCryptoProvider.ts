import { hex } from '@scure/base';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { CryptoProvider } from './CryptoProvider';

export const deviceCryptoProvider: CryptoProvider = {
  createUuid: randomUUID,
  async hashBytes(bytes) {
    return hex.encode(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))));
  },
};
