import { z } from 'zod';
import { appInfoSchema } from './appInfo';
import type { Endpoint } from './Endpoint';

export const MAX_BATCH_EVENT_COUNT = 100;
export const MAX_STACK_FRAME_COUNT = 12;
const MAX_TIMESTAMP = Date.UTC(9999, 0);

/** A constant from the app's source. The pattern admits no sentence, file name or path. */
export const identifierSchema = z.string().regex(/^[\w-]{1,64}$/);
const stackFrameSchema = z
  .string()
  .regex(/^\d{1,10}:\d{1,10}$/)
  .describe('Line and column in the bundle.');

export const usageEventSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('project_created') }),
  z.object({ name: z.literal('export_succeeded') }),
  z.object({ name: z.literal('export_failed'), reason: identifierSchema }),
  z.object({ name: z.literal('lab_step_checked'), labId: identifierSchema, passed: z.boolean() }),
  z.object({ name: z.literal('builder_run'), kind: z.enum(['house', 'chest', 'demolition', 'image']) }),
  z.object({ name: z.literal('paywall_shown') }),
  z.object({
    name: z.literal('error_captured'),
    source: z.enum(['render', 'uncaught', 'handled']),
    errorName: identifierSchema,
    stackFrames: z.array(stackFrameSchema).max(MAX_STACK_FRAME_COUNT),
  }),
]);

export const recordedEventSchema = z.object({
  id: z.uuid().describe('The server stores each id once, so a batch can be sent again.'),
  occurredAt: z
    .int()
    .min(0)
    .max(MAX_TIMESTAMP)
    .describe('Milliseconds since the Unix epoch, by the device clock.'),
  event: usageEventSchema,
});

export const eventsEndpoint = {
  path: '/v1/events',
  body: appInfoSchema.extend({
    deviceId: z.uuid().describe('Random, and never sent with a purchase or a support request.'),
    events: z.array(recordedEventSchema).min(1).max(MAX_BATCH_EVENT_COUNT),
  }),
  response: z.object({ storedCount: z.int().describe('Excludes events that were already stored.') }),
} satisfies Endpoint;

export type UsageEvent = z.infer<typeof usageEventSchema>;
export type ErrorEvent = Extract<UsageEvent, { name: 'error_captured' }>;
export type RecordedEvent = z.infer<typeof recordedEventSchema>;
export type EventBatch = z.infer<typeof eventsEndpoint.body>;
