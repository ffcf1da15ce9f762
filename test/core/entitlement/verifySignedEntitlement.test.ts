import {
  DEVELOPMENT_PUBLIC_KEY,
  signDevelopmentEntitlement,
} from '../../../dev/standIns/signDevelopmentEntitlement';
import { verifySignedEntitlement } from '../../../src/core/entitlement/verifySignedEntitlement';

const claims = { ownedIconPacks: ['space'] };
const signedEntitlement = signDevelopmentEntitlement(claims);
const [header, payload, signature] = signedEntitlement.split('.');

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

it('returns the claims that the key signed', () => {
  expect(verifySignedEntitlement(signedEntitlement, DEVELOPMENT_PUBLIC_KEY)).toEqual(claims);
});

it.each([
  ['an edited payload', `${header}.${encodeSegment({ ownedIconPacks: ['farm'] })}.${signature}`],
  ['a signature by another key', signDevelopmentEntitlement(claims, new Uint8Array(32).fill(9))],
  ['an unsigned token', `${encodeSegment({ alg: 'none' })}.${payload}.`],
  ['a truncated signature', signedEntitlement.slice(0, -4)],
  ['an extra segment', `${signedEntitlement}.${payload}`],
  ['a signed payload of another shape', signDevelopmentEntitlement({ pro: true })],
  ['text that is not base64url', '!.?.§'],
  ['an empty string', ''],
])('returns no claims for %s', (_description, token) => {
  expect(verifySignedEntitlement(token, DEVELOPMENT_PUBLIC_KEY)).toBeUndefined();
});
