import { z } from 'zod';
import { certificateListSchema, createPrivateKeySchema } from './pemSchemas';

/** No variable names a store's address or an App Store environment, so none can bypass verification. */
export const storeConfigSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.string().regex(/^\d+$/).transform(Number),
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: createPrivateKeySchema('ec'),
  APPLE_ROOT_CERTIFICATES: certificateListSchema,
  // App Review and TestFlight buy in the sandbox, against the production backend.
  APPLE_ACCEPT_SANDBOX: z.stringbool().default(true),
  GOOGLE_PACKAGE_NAME: z.string(),
  GOOGLE_CLIENT_EMAIL: z.email(),
  GOOGLE_PRIVATE_KEY: createPrivateKeySchema('rsa'),
  GOOGLE_PUSH_AUDIENCE: z.string(),
  GOOGLE_PUSH_EMAIL: z.email(),
});

export type StoreConfig = z.infer<typeof storeConfigSchema>;
