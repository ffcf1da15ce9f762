import { MutationCache, QueryClient } from '@tanstack/react-query';
import { createErrorEvent } from '../core/api/createErrorEvent';
import type { Recorder } from '../services/recorder/Recorder';

/** Most queries read local files: they run offline, and a failure shows at once with its own retry button. */
export function createQueryClient(recorder: Recorder): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
    mutationCache: new MutationCache({
      onError: (error) => void recorder.recordEvent(createErrorEvent(error, 'handled')),
    }),
  });
}
