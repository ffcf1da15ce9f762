import { useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { createErrorEvent } from '../core/api/createErrorEvent';
import { EntitlementProvider, ProjectLockListener } from '../features/purchases';
import { openStorage, StorageProvider, type AppStorage } from '../features/storage';
import { TelemetryListener } from '../features/telemetry';
import { useServices, type Services } from '../services/Services';
import { createAppStore, StoreProvider } from '../store';
import { loadFonts } from '../ui';
import { FailureBoundary } from './FailureBoundary';
import { FailureScreen } from './FailureScreen';
import { InterfaceProviders } from './InterfaceProviders';

void preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored data are ready, then provides them. */
export function AppLoader({ children }: { readonly children: ReactNode }): ReactNode {
  const services = useServices();
  const {
    data: storage,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['launch'],
    queryFn: () => loadApp(services),
    staleTime: Infinity,
    structuralSharing: false,
  });

  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  if (isPending) return null;
  if (!storage) {
    return (
      <StoreProvider store={createAppStore()}>
        <InterfaceProviders>
          <FailureScreen onRetry={refetch} />
        </InterfaceProviders>
      </StoreProvider>
    );
  }
  return (
    <StorageProvider storage={storage}>
      <TelemetryListener />
      <InterfaceProviders>
        <EntitlementProvider>
          <ProjectLockListener />
          <FailureBoundary>{children}</FailureBoundary>
        </EntitlementProvider>
      </InterfaceProviders>
    </StorageProvider>
  );
}

async function loadApp(services: Services): Promise<AppStorage> {
  const onError = (error: unknown): void =>
    void services.recorder.recordEvent(createErrorEvent(error, 'handled'));
  const [storage] = await Promise.all([openStorage({ ...services, onError }), loadFonts()]);
  return storage;
}
