import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';

import { colors } from '../../theme/tokens';

const BACKGROUND_COLORS = {
  page: colors.page,
  card: colors.card,
  photo: colors.photoBackground,
};

interface ScreenProps {
  background?: keyof typeof BACKGROUND_COLORS;
  hasLightStatusBar?: boolean;
  children: ReactNode;
}

export function Screen({
  background = 'page',
  hasLightStatusBar = background === 'photo',
  children,
}: ScreenProps) {
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: BACKGROUND_COLORS[background] },
      ]}
    >
      <StatusBar
        barStyle={hasLightStatusBar ? 'light-content' : 'dark-content'}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
