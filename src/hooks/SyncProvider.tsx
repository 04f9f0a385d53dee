import { useEffect, useState, type ReactNode } from 'react';

import { useSyncClient } from './useSyncClient';

interface SyncProviderProps {
  fallback?: ReactNode;
  children: ReactNode;
}

type LoadState =
  { status: 'loading' | 'loaded' } | { status: 'failed'; error: unknown };

/** Runs the sync client while mounted. A storage error reaches the error boundary. */
export function SyncProvider({
  fallback = null,
  children,
}: SyncProviderProps): ReactNode {
  const client = useSyncClient();
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    client.start().then(
      () => setState({ status: 'loaded' }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => client.stop();
  }, [client]);

  if (state.status === 'failed') {
    throw state.error;
  }
  return state.status === 'loaded' ? children : fallback;
}
