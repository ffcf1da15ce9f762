import { createPrivateKey, X509Certificate, type KeyObject } from 'node:crypto';
import { z } from 'zod';

const CERTIFICATE_PATTERN = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

/** Yields each certificate in DER encoding. */
export const certificateListSchema = createPemSchema('one or more X.509 certificates', (pem) =>
  (pem.match(CERTIFICATE_PATTERN) ?? [pem]).map((certificate) => new X509Certificate(certificate).raw),
);

export function createPrivateKeySchema(keyType: 'ed25519' | 'ec' | 'rsa'): z.ZodType<KeyObject> {
  return createPemSchema('a private key', createPrivateKey).refine(
    (key) => key.asymmetricKeyType === keyType,
    `Expected a key of type ${keyType}`,
  );
}

export function exportPrivateKey(key: KeyObject): string {
  return key.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Line breaks may be written as `\n`, as they are in a Google service account file. */
function createPemSchema<Value>(description: string, parsePem: (pem: string) => Value): z.ZodType<Value> {
  return z.string().transform((text, context) => {
    try {
      return parsePem(text.replaceAll('\\n', '\n'));
    } catch {
      context.issues.push({ code: 'custom', input: text, message: `Expected ${description} in PEM format` });
      return z.NEVER;
    }
  });
}
