import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useState } from 'react';

import { UiProviders } from '../components';
import { colors } from '../theme/tokens';
import { navigationRef } from './navigationRef';
import { RootEffects } from './RootEffects';
import { RootNavigator } from './RootNavigator';

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
  },
};

export function AppNavigation() {
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      onReady={() => setIsReady(true)}
    >
      <UiProviders>
        <RootNavigator />
        {isReady && <RootEffects />}
      </UiProviders>
    </NavigationContainer>
  );
}
