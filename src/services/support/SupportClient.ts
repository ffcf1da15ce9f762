import type { SupportForm } from '../../core/api/supportEndpoint';

export interface SupportClient {
  /** Never rejects. Sending the same form again after a failure delivers it once. */
  sendMessage(form: SupportForm): Promise<SupportResult>;
}

export type SupportResult =
  | { readonly kind: 'sent'; readonly referenceCode: string }
  | { readonly kind: 'offline' }
  | { readonly kind: 'rateLimited' }
  | { readonly kind: 'refused' };
