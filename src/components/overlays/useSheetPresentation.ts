import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, type RefObject } from 'react';
import { BackHandler, Platform } from 'react-native';

interface SheetPresentation {
  ref: RefObject<BottomSheetModal | null>;
  onDismiss(): void;
}

/** Drives the imperative `BottomSheetModal` from `isOpen`. */
export function useSheetPresentation(
  isOpen: boolean,
  onClose: () => void,
): SheetPresentation {
  const ref = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented blocks its next presentation.
  const isPresented = useRef(false);
  // Undefined for a sheet that belongs to no screen.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (isOpen === isPresented.current) {
      return;
    }
    isPresented.current = isOpen;
    if (isOpen) {
      ref.current?.present();
    } else {
      ref.current?.dismiss();
    }
  }, [isOpen]);

  // A sheet is drawn above every screen, so it closes when its own is covered.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen, onClose]);

  function onDismiss() {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  return { ref, onDismiss };
}
