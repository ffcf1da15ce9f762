import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLoader } from './app/AppLoader';
import { createQueryClient } from './app/createQueryClient';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, type Services } from './services/Services';

export function App({ services }: { readonly services: Services }): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.recorder));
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
