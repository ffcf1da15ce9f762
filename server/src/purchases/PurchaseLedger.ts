import type { FastifyBaseLogger } from 'fastify';
import { hash } from 'node:crypto';
import type { PurchaseProof, StoreName } from '../../../src/core/api/entitlementEndpoint';
import { DAY_MS } from '../../../src/core/time/durations';
import type { Database, PurchaseRow } from '../database/Database';
import { HttpError } from '../http/errors';
import type {
  PurchaseReference,
  PurchaseState,
  StoreNotification,
  StoreVerifiers,
} from '../stores/StoreVerifier';
import { getPurchaseStatus } from './getPurchaseStatus';

/** Notifications keep records current. This bounds how long a lost one goes unnoticed. */
const MAX_RECORD_AGE_MS = DAY_MS;

/** Records what the stores say of each purchase. Every operation can be repeated safely. */
export class PurchaseLedger {
  constructor(
    private readonly database: Database,
    private readonly verifiers: StoreVerifiers,
    private readonly logger: FastifyBaseLogger,
  ) {}

  /** Resolves to the purchase's recorded state, or to undefined when `proof` proves no purchase. */
  async verifyPurchase(store: StoreName, proof: PurchaseProof): Promise<PurchaseState | undefined> {
    const reference = await this.verifiers[store].identifyPurchase(proof).catch(throwStoreUnavailable);
    if (!reference) return undefined;

    const record = await this.findRecord(store, reference);
    if (record?.status === 'voided') return record;
    if (!record || getPurchaseStatus(record) !== 'active') return this.refreshPurchase(store, reference);

    const isRecent = Date.now() - record.checkedAt.getTime() < MAX_RECORD_AGE_MS;
    // On the App Store, a change of plan keeps the purchase id.
    if (isRecent && record.productId === proof.productId) return record;
    try {
      return await this.refreshPurchase(store, reference);
    } catch (error) {
      this.logger.warn({ err: error, store }, 'purchase refresh failed, using its record');
      return record;
    }
  }

  /** Resolves to whether the notification concerned a purchase that the store knows. */
  async applyNotification(store: StoreName, { reference, isVoided }: StoreNotification): Promise<boolean> {
    if (!reference) return false;
    const state = await this.refreshPurchase(store, reference);
    if (isVoided) await this.setRecordStatus(store, reference, 'voided');
    return state !== undefined;
  }

  /** Asks the store for the current state and records it. */
  private async refreshPurchase(
    store: StoreName,
    reference: PurchaseReference,
  ): Promise<PurchaseState | undefined> {
    const checkedAt = new Date();
    const state = await this.verifiers[store].fetchPurchaseState(reference).catch(throwStoreUnavailable);
    if (state)
      await this.saveRecord({ ...state, store, purchaseIdHash: hashReference(reference), checkedAt });
    else await this.setRecordStatus(store, reference, 'revoked');
    return state;
  }

  private findRecord(store: StoreName, reference: PurchaseReference): Promise<PurchaseRow | undefined> {
    return this.database
      .selectFrom('purchases')
      .selectAll()
      .where('store', '=', store)
      .where('purchaseIdHash', '=', hashReference(reference))
      .executeTakeFirst();
  }

  /** Of two concurrent checks, the one that started later wins. */
  private async saveRecord(record: PurchaseRow): Promise<void> {
    await this.database
      .insertInto('purchases')
      .values(record)
      .onConflict((conflict) =>
        conflict
          .columns(['store', 'purchaseIdHash'])
          .doUpdateSet(record)
          .where('purchases.checkedAt', '<=', record.checkedAt)
          .where('purchases.status', '!=', 'voided'),
      )
      .execute();
  }

  private async setRecordStatus(
    store: StoreName,
    reference: PurchaseReference,
    status: PurchaseState['status'],
  ): Promise<void> {
    await this.database
      .updateTable('purchases')
      .set({ status })
      .where('store', '=', store)
      .where('purchaseIdHash', '=', hashReference(reference))
      .execute();
  }
}

/** A Google purchase token is enough to restore its purchase, so only a hash is stored. */
function hashReference({ purchaseId, productKind, isSandbox }: PurchaseReference): string {
  return hash('sha256', `${isSandbox ? 'sandbox' : 'production'}:${productKind}:${purchaseId}`);
}

function throwStoreUnavailable(error: unknown): never {
  throw new HttpError(503, 'The store did not confirm the purchase state', { cause: error });
}
