import { randomInt } from 'node:crypto';
import { fromKysely } from 'pg-boss';
import { supportEndpoint, type SupportRequest } from '../../../src/core/api/supportEndpoint';
import type { App } from '../http/createApp';
import { createRouteSchema } from '../http/createRouteSchema';
import type { ServerContext } from '../ServerContext';
import { SUPPORT_QUEUE, type SupportJob } from './startSupportWorker';

/** Without look-alike characters, and without vowels so that a code spells no word. */
const CODE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';
const CODE_GROUP_LENGTH = 4;

export function registerSupportRoutes(app: App, context: ServerContext): void {
  const schema = createRouteSchema(supportEndpoint, 'Queue a mail to the support mailbox');
  app.post(supportEndpoint.path, { schema, onRequest: context.rateLimitHooks.support }, ({ body }) =>
    enqueueSupportRequest(context, body),
  );
}

/** The request, its message and its job are committed together. */
function enqueueSupportRequest(
  { database, jobQueue }: ServerContext,
  request: SupportRequest,
): Promise<{ referenceCode: string }> {
  const { requestId } = request;
  return database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('supportRequests')
      .values({ id: requestId, referenceCode: `${createCodeGroup()}-${createCodeGroup()}` })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('referenceCode')
      .executeTakeFirst();
    if (!insertedRow) {
      return transaction
        .selectFrom('supportRequests')
        .select('referenceCode')
        .where('id', '=', requestId)
        .executeTakeFirstOrThrow();
    }
    await transaction.insertInto('supportMessages').values(request).execute();
    await jobQueue.send(SUPPORT_QUEUE, { requestId } satisfies SupportJob, { db: fromKysely(transaction) });
    return insertedRow;
  });
}

function createCodeGroup(): string {
  return Array.from({ length: CODE_GROUP_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );
}
