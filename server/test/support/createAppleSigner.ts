import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

/** Signs payloads as the App Store does, under a new root. `validity` holds `notBefore` and `notAfter`. */
export async function createAppleSigner(validity = {}) {
  const authority = new BasicConstraintsExtension(true);
  const root = await createCertificate({ subject: 'CN=Root', extensions: [authority], ...validity });
  const intermediate = await createCertificate(
    {
      subject: 'CN=Intermediate',
      extensions: [authority, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
      ...validity,
    },
    root,
  );
  const leaf = await createCertificate(
    { subject: 'CN=Leaf', extensions: [new Extension(LEAF_OID, false, ASN1_NULL)], ...validity },
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: root.certificate.toString('pem'),
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}

async function createCertificate(fields, issuer) {
  const { privateKey, publicKey } = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    ...fields,
    issuer: issuer?.certificate.subject ?? fields.subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
  });
  return { certificate, privateKey };
}
