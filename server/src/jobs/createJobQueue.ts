import type { FastifyBaseLogger } from 'fastify';
import { PgBoss } from 'pg-boss';

const MAX_CONNECTION_COUNT = 3;

export function createJobQueue(connectionString: string, logger: FastifyBaseLogger): PgBoss {
  const jobQueue = new PgBoss({ connectionString, max: MAX_CONNECTION_COUNT });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'job queue failed'));
  return jobQueue;
}
