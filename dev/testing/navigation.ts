import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/types';
import { runAndSettle } from './screenActions';

export function openRoute<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  return runAndSettle(() =>
    navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }),
  );
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export function getRouteName(): string | undefined {
  return getCurrentRoute()?.name;
}
