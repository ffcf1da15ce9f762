import { sql, type Expression } from 'kysely';
import type { ServerContext } from '../ServerContext';

export const RETENTION_QUEUE = 'retention';
const HOURLY_SCHEDULE = '0 * * * *';
const SUPPORT_RETENTION_DAYS = 30;

/** Every hour, one instance deletes the rows that have passed their retention period. */
export async function startRetentionWorker({
  config,
  database,
  jobQueue,
  logger,
}: ServerContext): Promise<void> {
  async function deleteExpiredRows(
    table: 'events' | 'supportRequests',
    retentionDays: number,
  ): Promise<void> {
    const result = await database
      .deleteFrom(table)
      .where('receivedAt', '<', subtractDaysFromNow(retentionDays))
      .executeTakeFirstOrThrow();
    logger.info({ table, rowCount: Number(result.numDeletedRows) }, 'expired rows deleted');
  }

  await jobQueue.createQueue(RETENTION_QUEUE);
  await jobQueue.schedule(RETENTION_QUEUE, HOURLY_SCHEDULE);
  await jobQueue.work(RETENTION_QUEUE, async () => {
    await deleteExpiredRows('events', config.EVENT_RETENTION_DAYS);
    await deleteExpiredRows('supportRequests', SUPPORT_RETENTION_DAYS);
  });
}

function subtractDaysFromNow(dayCount: number): Expression<Date> {
  return sql`now() - make_interval(days => ${dayCount})`;
}
