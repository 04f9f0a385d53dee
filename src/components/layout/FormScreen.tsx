import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';
import { Screen } from './Screen';
import { ScreenScroll } from './ScreenScroll';

interface FormScreenProps extends Omit<HeaderProps, 'action'> {
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  headerAction,
  footer,
  children,
  ...headerProps
}: FormScreenProps) {
  const insets = useSafeAreaInsets();
  // The keyboard covers the home indicator, so that inset is not needed above it.
  const keyboardOffset = Math.min(0, spacing.md - insets.bottom);

  return (
    <Screen background="card">
      {/* An edge-to-edge Android window does not resize, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={styles.container}
      >
        <Header {...headerProps} action={headerAction} />
        <ScreenScroll hasBottomInset={!footer}>{children}</ScreenScroll>
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
