import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad } from '@scure/base';
import type { EntitlementClaims } from '../../src/core/entitlement/entitlementClaims';
import { encodeJson } from '../../src/services/files/jsonFiles';

/** Not a secret: a release build trusts only the public key in its build settings. */
export const DEVELOPMENT_PRIVATE_KEY = new Uint8Array(32).fill(1);
export const DEVELOPMENT_PUBLIC_KEY = 'iojj3XQJ8ZX9UtstPLpdcspnCb8dlBIb83SIAbQPb1w';

export function signDevelopmentEntitlement(
  claims: EntitlementClaims,
  privateKey: Uint8Array = DEVELOPMENT_PRIVATE_KEY,
): string {
  const signingInput = [{ alg: 'EdDSA' }, claims]
    .map((part) => base64urlnopad.encode(encodeJson(part)))
    .join('.');
  const signature = ed25519.sign(new TextEncoder().encode(signingInput), privateKey);
  return `${signingInput}.${base64urlnopad.encode(signature)}`;
}
