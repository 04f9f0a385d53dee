import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type RefObject } from 'react';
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
