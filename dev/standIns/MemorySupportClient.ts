import type { SupportForm } from '../../src/core/api/supportEndpoint';
import type { SupportClient, SupportResult } from '../../src/services/support/SupportClient';
import type { FakeNetwork } from './FakeNetwork';

/** Keeps support messages in memory and sends nothing. */
export class MemorySupportClient implements SupportClient {
  readonly messages: SupportForm[] = [];

  constructor(readonly network: FakeNetwork = { isOffline: false }) {}

  async sendMessage(form: SupportForm): Promise<SupportResult> {
    if (this.network.isOffline) return { kind: 'offline' };
    this.messages.push(form);
    return { kind: 'sent', referenceCode: `TEST-${String(this.messages.length).padStart(4, '0')}` };
  }
}
