import type { AppInfo } from '../../core/api/appInfo';
import { supportEndpoint, type SupportForm, type SupportRequest } from '../../core/api/supportEndpoint';
import type { UuidGenerator } from '../../core/pack/uuid';
import type { Backend } from '../backend/Backend';
import { BackendError } from '../backend/BackendError';
import type { SupportClient, SupportResult } from './SupportClient';

interface BackendSupportClientOptions {
  readonly backend: Backend;
  readonly appInfo: AppInfo;
  readonly createUuid: UuidGenerator;
}

export class BackendSupportClient implements SupportClient {
  private lastRequest: SupportRequest | undefined;

  constructor(private readonly options: BackendSupportClientOptions) {}

  async sendMessage({ email, message }: SupportForm): Promise<SupportResult> {
    const { backend, appInfo, createUuid } = this.options;
    // A retry keeps its requestId, because the first attempt may have lost only its response.
    if (this.lastRequest?.email !== email || this.lastRequest.message !== message) {
      this.lastRequest = { requestId: createUuid(), email, message, ...appInfo };
    }
    try {
      const { referenceCode } = await backend.postJson(supportEndpoint, this.lastRequest);
      this.lastRequest = undefined;
      return { kind: 'sent', referenceCode };
    } catch (error) {
      if (!(error instanceof BackendError && error.isRetryable)) return { kind: 'refused' };
      return { kind: error.statusCode === 429 ? 'rateLimited' : 'offline' };
    }
  }
}
