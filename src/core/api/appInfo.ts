import { z } from 'zod';

export const appInfoSchema = z.object({
  platform: z.enum(['ios', 'android']),
  appVersion: z.string().regex(/^[\w.+-]{1,32}$/),
});

export type AppInfo = z.infer<typeof appInfoSchema>;
