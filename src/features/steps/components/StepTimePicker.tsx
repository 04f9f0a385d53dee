import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalTimeMs, MS_PER_MINUTE } from '../../../domain/days';
import { resolveManualTime } from '../../../domain/placement';
import type { Step, ZonedTime } from '../../../domain/types';
import { useServices } from '../../../platform/ServicesContext';

interface StepTimePickerProps {
  step: Step;
  onConfirm(time: ZonedTime): void;
  onCancel(): void;
}

/** The system picker works in the device's zone, so the step's wall clock is carried over. */
export function StepTimePicker(props: StepTimePickerProps) {
  const { step, onConfirm, onCancel } = props;
  const { t } = useTranslation('steps');
  const { DateTimePicker } = useServices();
  // An ISO date and time without an offset parses in the device's zone.
  const [deviceClock] = useState(
    () => new Date(new Date(getLocalTimeMs(step)).toISOString().slice(0, 16)),
  );

  function confirmClock(value: Date) {
    const clockMs = value.getTime() - value.getTimezoneOffset() * MS_PER_MINUTE;
    onConfirm(resolveManualTime(clockMs, step.position, step));
  }

  return (
    <DateTimePicker
      mode="datetime"
      title={t('editor.time')}
      value={deviceClock}
      onConfirm={confirmClock}
      onCancel={onCancel}
    />
  );
}
