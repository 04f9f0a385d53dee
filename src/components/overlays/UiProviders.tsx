import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { i18n } from '../../i18n';
import { ConfirmProvider } from './ConfirmProvider';
import { ToastHost } from './toast';

/** Sheet content renders here, so it sees only the contexts above this one. */
export function UiProviders({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <ConfirmProvider>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </ConfirmProvider>
        <ToastHost />
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}
