import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad } from '@scure/base';
import { entitlementClaimsSchema, type EntitlementClaims } from './entitlementClaims';

/**
 * Returns the claims of a compact JWS, or undefined unless the Ed25519 key `publicKey` (base64url) signed it.
 * The header never selects the algorithm. The first call is slow on a phone: make it after the first render.
 */
export function verifySignedEntitlement(
  signedEntitlement: string,
  publicKey: string,
): EntitlementClaims | undefined {
  const [header, payload, signature, ...extraSegments] = signedEntitlement.split('.');
  if (!header || !payload || !signature || extraSegments.length > 0) return undefined;
  try {
    const signingInput = new TextEncoder().encode(`${header}.${payload}`);
    if (
      !ed25519.verify(base64urlnopad.decode(signature), signingInput, base64urlnopad.decode(publicKey), {
        zip215: false,
      })
    ) {
      return undefined;
    }
    return entitlementClaimsSchema.parse(
      JSON.parse(new TextDecoder().decode(base64urlnopad.decode(payload))),
    );
  } catch {
    return undefined;
  }
}
