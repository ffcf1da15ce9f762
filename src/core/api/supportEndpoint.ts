import { z } from 'zod';
import { appInfoSchema } from './appInfo';
import type { Endpoint } from './Endpoint';

export const MAX_SUPPORT_MESSAGE_LENGTH = 4000;
const MAX_EMAIL_LENGTH = 254;

/** The rules of the support form, which the server applies too. */
export const supportFormSchema = z.object({
  email: z.string().trim().max(MAX_EMAIL_LENGTH, { abort: true }).regex(z.regexes.email),
  message: z
    .string()
    // PostgreSQL text cannot hold U+0000.
    .overwrite((text) => text.replaceAll('\0', ''))
    .trim()
    .min(1)
    .max(MAX_SUPPORT_MESSAGE_LENGTH),
});

export const supportEndpoint = {
  path: '/v1/support-requests',
  body: z.object({
    requestId: z.uuid().describe('A repeated id returns the first reference code and sends no second mail.'),
    ...supportFormSchema.shape,
    ...appInfoSchema.shape,
  }),
  response: z.object({ referenceCode: z.string() }),
} satisfies Endpoint;

export type SupportForm = z.infer<typeof supportFormSchema>;
export type SupportRequest = z.infer<typeof supportEndpoint.body>;
