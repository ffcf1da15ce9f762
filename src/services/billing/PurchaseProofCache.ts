import { entitlementEndpoint, type PurchaseProof } from '../../core/api/entitlementEndpoint';
import type { FileStorage } from '../files/FileStorage';
import { decodeJson, encodeJson } from '../files/jsonFiles';

const PROOFS_PATH = 'billing/proofs.json';

/** The purchases that were verified last, for when the store refuses to list them. */
export class PurchaseProofCache {
  constructor(private readonly fileStorage: FileStorage) {}

  async readProofs(): Promise<PurchaseProof[]> {
    const bytes = await this.fileStorage.readFile(PROOFS_PATH);
    return decodeJson(bytes, entitlementEndpoint.body.shape.purchases) ?? [];
  }

  /** Never rejects: a full disk must not fail a purchase, and the next refresh writes again. */
  async writeProofs(proofs: readonly PurchaseProof[]): Promise<void> {
    await this.fileStorage.writeFile(PROOFS_PATH, encodeJson(proofs)).catch(() => undefined);
  }
}
