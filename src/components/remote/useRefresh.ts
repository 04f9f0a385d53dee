import { useState } from 'react';

export interface Refresh {
  isRefreshing: boolean;
  onRefresh(): void;
}

/** Tracks a refresh that the user asked for. `refresh` must not reject. */
export function useRefresh(refresh: () => Promise<unknown>): Refresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh: async () => {
      setIsRefreshing(true);
      await refresh();
      setIsRefreshing(false);
    },
  };
}
