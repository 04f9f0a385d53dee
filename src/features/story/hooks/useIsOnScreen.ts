import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../../platform/ServicesContext';

/** True while the app is in the foreground and no other screen covers this one. */
export function useIsOnScreen(): boolean {
  const { lifecycle } = useServices();
  const isForeground = useSyncExternalStore(
    useCallback(listener => lifecycle.subscribe(listener), [lifecycle]),
    () => lifecycle.isForeground(),
  );
  return useIsFocused() && isForeground;
}
