import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../../components';

type DialogMode = 'date' | 'time';

/** Android has no combined picker, so `datetime` opens two dialogs in turn. */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const confirmValue = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);
  const getInitialProps = useEffectEvent(() => ({ mode, value, minimumDate }));

  useEffect(() => {
    const initialProps = getInitialProps();
    let openMode: DialogMode | null = null;

    function openDialog(dialogMode: DialogMode, dialogValue: Date) {
      openMode = dialogMode;
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value: dialogValue,
        minimumDate: initialProps.minimumDate,
        onValueChange(_event, date) {
          openMode = null;
          if (dialogMode === 'date' && initialProps.mode === 'datetime') {
            openDialog('time', date);
          } else {
            confirmValue(date);
          }
        },
        onDismiss: handleDismiss,
        onError: handleDismiss,
      });
    }

    function handleDismiss() {
      openMode = null;
      cancelSelection();
    }

    openDialog('date', initialProps.value);
    return () => {
      if (openMode) {
        DateTimePickerAndroid.dismiss(openMode);
      }
    };
  }, []);

  return null;
}
