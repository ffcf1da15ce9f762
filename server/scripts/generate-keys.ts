// Prints new secrets for the server, and the matching public key for the app's build.
import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { exportPrivateKey } from '../src/config/pemSchemas';

const { privateKey, publicKey } = generateKeyPairSync('ed25519');

console.log(`# Server
ENTITLEMENT_PRIVATE_KEY=${JSON.stringify(exportPrivateKey(privateKey))}
RATE_LIMIT_SECRET=${randomBytes(32).toString('base64url')}

# App
EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY=${publicKey.export({ format: 'jwk' }).x}`);
