import { createTransport } from 'nodemailer';
import type { ServerContext } from '../ServerContext';

export const SUPPORT_QUEUE = 'support-mail';

/** Delays are seconds. They double up to an hour, and the attempts span the 30 days of retention. */
const RETRY_POLICY = { retryDelay: 1, retryBackoff: true, retryDelayMax: 3600, retryLimit: 30 * 24 };
const WORKER_OPTIONS = { pollingIntervalSeconds: 0.5 };

/** pg-boss keeps finished jobs for days, so a job holds no personal data. */
export interface SupportJob {
  readonly requestId: string;
}

export async function startSupportWorker(context: ServerContext): Promise<void> {
  const { jobQueue, logger } = context;

  /** pg-boss stores the thrown error in the job, and an SMTP reply can quote the user's address or text. */
  function failJob(error: unknown): never {
    logger.warn({ err: error }, 'support mail failed');
    throw new Error('Support mail delivery failed');
  }

  await jobQueue.createQueue(SUPPORT_QUEUE, RETRY_POLICY);
  await jobQueue.work<SupportJob>(SUPPORT_QUEUE, WORKER_OPTIONS, async (jobs) => {
    for (const job of jobs) await deliverSupportMail(context, job.data).catch(failJob);
  });
}

async function deliverSupportMail(
  { config, database }: ServerContext,
  { requestId }: SupportJob,
): Promise<void> {
  const request = await database
    .selectFrom('supportMessages')
    .innerJoin('supportRequests', 'id', 'requestId')
    .select(['referenceCode', 'email', 'message', 'platform', 'appVersion'])
    .where('requestId', '=', requestId)
    .executeTakeFirst();
  if (!request) return;

  // The user's text is only the plain-text body, and their validated address is only Reply-To.
  await createTransport(config.SMTP_URL).sendMail({
    from: config.SUPPORT_SENDER,
    to: config.SUPPORT_RECIPIENT,
    replyTo: { name: '', address: request.email },
    subject: `Support request ${request.referenceCode} (${request.platform} ${request.appVersion})`,
    text: request.message,
  });
  await database.deleteFrom('supportMessages').where('requestId', '=', requestId).execute();
}
