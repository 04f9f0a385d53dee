import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigates from outside a screen. It is ready wherever `RootEffects` runs. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
