import { StyleSheet, View } from 'react-native';

import { Screen } from '../layout/Screen';
import { Logo } from '../media/Logo';

/** Continues the native launch screen while stored data is read. */
export function SplashScreen() {
  return (
    <Screen background="card">
      <View style={styles.center}>
        <Logo size={96} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
