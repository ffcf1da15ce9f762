import { z } from 'zod';
import { createPrivateKeySchema } from './pemSchemas';

const positiveIntegerSchema = z.coerce.number().int().positive();

export const serverConfigSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SUPPORT_SENDER: z.email(),
  SUPPORT_RECIPIENT: z.email(),
  ENTITLEMENT_PRIVATE_KEY: createPrivateKeySchema('ed25519'),
  RATE_LIMIT_SECRET: z.string().min(32),
  // One address can be a whole school, so each default admits several classes acting at once.
  EVENT_BATCHES_PER_MINUTE: positiveIntegerSchema.default(1200),
  PURCHASE_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(300),
  SUPPORT_REQUESTS_PER_HOUR: positiveIntegerSchema.default(100),
  EVENT_RETENTION_DAYS: positiveIntegerSchema.default(90),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;
