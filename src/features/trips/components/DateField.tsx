import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PickerField } from '../../../components';
import { getDeviceDate, parseDeviceDate } from '../../../domain/days';
import { formatDate } from '../../../domain/formats';
import { useServices } from '../../../platform/ServicesContext';
import type { TripFormValues } from '../hooks/useTripForm';

interface DateFieldProps {
  control: Control<TripFormValues>;
  name: 'startDate' | 'endDate';
}

export function DateField({ control, name }: DateFieldProps) {
  const { t } = useTranslation('trips');
  const { DateTimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: ['endDate'] },
  });
  const startDate = useWatch({ control, name: 'startDate' });
  const isEndDate = name === 'endDate';
  const label = t(`editor.${name}`);

  return (
    <>
      <PickerField
        label={label}
        icon={Calendar}
        value={field.value && formatDate(field.value, 'dayMonthYear')}
        placeholder={t('editor.noEndDate')}
        error={fieldState.error?.message}
        hint={isEndDate ? undefined : t('editor.datesHint')}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(true);
        }}
        onClear={isEndDate ? () => field.onChange(null) : undefined}
      />
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={label}
          value={parseDeviceDate(field.value ?? startDate)}
          minimumDate={isEndDate ? parseDeviceDate(startDate) : undefined}
          onConfirm={date => {
            setIsPicking(false);
            field.onChange(getDeviceDate(date));
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
