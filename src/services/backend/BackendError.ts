const INVALID_REQUEST_STATUS_CODES: readonly unknown[] = [400, 413];

export class BackendError extends Error {
  override readonly name = 'BackendError';

  /** `statusCode` is undefined when no valid response arrived. */
  constructor(
    path: string,
    readonly statusCode: number | undefined,
    options?: ErrorOptions,
  ) {
    super(`POST ${path} failed with statusCode ${statusCode}`, options);
  }

  /** Whether the same request can succeed later. */
  get isRetryable(): boolean {
    return !INVALID_REQUEST_STATUS_CODES.includes(this.statusCode);
  }
}
