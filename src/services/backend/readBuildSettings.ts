import { z } from 'zod';

declare const process: { readonly env: Readonly<Record<string, string | undefined>> };

const webUrlSchema = z.url({ protocol: /^https?$/ });

const buildSettingsSchema = z.object({
  EXPO_PUBLIC_BACKEND_URL: webUrlSchema.transform((url) => url.replace(/\/$/, '')),
  EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY: z.base64url().length(43),
  EXPO_PUBLIC_TERMS_URL: webUrlSchema,
  EXPO_PUBLIC_PRIVACY_URL: webUrlSchema,
});

/** Throws an error that names each missing or invalid variable. */
export function readBuildSettings(): z.infer<typeof buildSettingsSchema> {
  // Expo inlines a variable only where the source spells out its full name.
  const result = buildSettingsSchema.safeParse({
    EXPO_PUBLIC_BACKEND_URL: process.env.EXPO_PUBLIC_BACKEND_URL,
    EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY: process.env.EXPO_PUBLIC_ENTITLEMENT_PUBLIC_KEY,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
  });
  if (!result.success)
    throw new Error(`Invalid build settings (see docs/releasing.md):\n${z.prettifyError(result.error)}`);
  return result.data;
}
