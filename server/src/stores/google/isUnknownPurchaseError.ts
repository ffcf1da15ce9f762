/** Google's answers for a token that is invalid, is another app's, or ended long ago. */
const UNKNOWN_PURCHASE_STATUS_CODES: readonly unknown[] = [400, 404, 410];

interface GoogleApiError {
  readonly status?: number;
  readonly config?: { readonly url?: URL };
  readonly response?: { readonly data?: { readonly error?: { readonly errors?: { reason?: string }[] } } };
}

/** Wrong credentials and a wrong GOOGLE_PACKAGE_NAME get the same status codes, and must revoke nothing. */
export function isUnknownPurchaseError(error: unknown): boolean {
  const { status, config, response } = error as GoogleApiError;
  const isFromPublisherApi = String(config?.url).includes('/androidpublisher/');
  const isUnknownApp = response?.data?.error?.errors?.some(({ reason }) => reason === 'applicationNotFound');
  return UNKNOWN_PURCHASE_STATUS_CODES.includes(status) && isFromPublisherApi && !isUnknownApp;
}
