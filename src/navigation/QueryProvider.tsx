import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useNetworkState } from '../hooks';
import { useServices } from '../platform/ServicesContext';

/**
 * Requests run even without a connection and are not repeated, so that a screen
 * shows its offline or error state at once. Reconnecting refetches.
 */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }) {
  const { lifecycle } = useServices();
  const { isConnected } = useNetworkState();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => onlineManager.setOnline(isConnected), [isConnected]);
  useEffect(
    () =>
      lifecycle.subscribe(isForeground =>
        focusManager.setFocused(isForeground),
      ),
    [lifecycle],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
