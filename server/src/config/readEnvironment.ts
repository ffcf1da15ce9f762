import { z } from 'zod';

/** Throws an error that names every missing or invalid variable, and none of their values. */
export function readEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: Readonly<Record<string, string | undefined>>,
): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success)
    throw new Error(`Invalid environment variables (see docs/server.md):\n${z.prettifyError(result.error)}`);
  return result.data;
}
