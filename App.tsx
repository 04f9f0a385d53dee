import { useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen, MediaUriContext, SplashScreen } from './src/components';
import { startSystemNotifications } from './src/features/notifications';
import { SyncProvider, useMediaUri } from './src/hooks';
import { AppNavigation } from './src/navigation/AppNavigation';
import { QueryProvider } from './src/navigation/QueryProvider';
import type { Services } from './src/platform/services';
import { ServicesContext } from './src/platform/ServicesContext';

function renderCrashScreen({ resetErrorBoundary }: FallbackProps) {
  return <CrashScreen onRestart={resetErrorBoundary} />;
}

export function App({ services }: { services: Services }) {
  useEffect(() => startSystemNotifications(services), [services]);

  return (
    <SafeAreaProvider>
      <ServicesContext value={services}>
        {/* The outer boundary catches a failure to read storage. */}
        <ErrorBoundary fallbackRender={renderCrashScreen}>
          <SyncProvider fallback={<SplashScreen />}>
            <QueryProvider>
              <MediaUriContext value={useMediaUri}>
                {/* The inner one catches screens, so uploads keep running. */}
                <ErrorBoundary fallbackRender={renderCrashScreen}>
                  <AppNavigation />
                </ErrorBoundary>
              </MediaUriContext>
            </QueryProvider>
          </SyncProvider>
        </ErrorBoundary>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
