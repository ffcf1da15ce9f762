import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLoader } from './app/AppLoader';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, type Services } from './services/Services';

export function App({ services }: { readonly services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppLoader>
            <RootNavigator />
          </AppLoader>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** Most queries read local files: they run offline, and a failure shows at once with its own retry button. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}
