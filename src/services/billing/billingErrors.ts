import type { ErrorCode } from 'expo-iap';
import { BackendError } from '../backend/BackendError';
import type { BillingFailure } from './Billing';

const CONNECTION_ERROR_CODES: readonly `${ErrorCode}`[] = [
  'network-error',
  'remote-error',
  'service-error',
  'service-timeout',
  'service-disconnected',
  'connection-closed',
  'init-connection',
  'not-prepared',
  'query-product',
];

export function classifyBillingError(error: unknown): BillingFailure {
  if (error instanceof BackendError) return { kind: error.isRetryable ? 'offline' : 'refused' };
  if (hasErrorCode(error, ['user-cancelled'])) return { kind: 'cancelled' };
  return { kind: hasErrorCode(error, CONNECTION_ERROR_CODES) ? 'offline' : 'refused' };
}

export function hasErrorCode(error: unknown, codes: readonly `${ErrorCode}`[]): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    codes.some((code) => code === error.code)
  );
}
