import Check from 'lucide-react-native/icons/check';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ListRow, PickerField, Sheet } from '../../../components';
import { getDeviceDate } from '../../../domain/days';
import type { Trip } from '../../../domain/types';
import { formatTripDates } from '../../../i18n/journalLabels';
import { colors } from '../../../theme/tokens';

interface TripChooserProps {
  trips: Trip[];
  tripId: string;
  onChangeTrip(tripId: string): void;
}

export function TripChooser({ trips, tripId, onChangeTrip }: TripChooserProps) {
  const { t } = useTranslation('steps');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={t('editor.trip')}
        value={trips.find(({ id }) => id === tripId)?.title ?? null}
        icon={Route}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('editor.chooseTrip')}
      >
        {trips.map(trip => (
          <ListRow
            key={trip.id}
            title={trip.title}
            subtitle={formatTripDates(trip, getDeviceDate())}
            isStrong={trip.id === tripId}
            hasChevron={false}
            trailing={
              trip.id === tripId && <Check size={20} color={colors.primary} />
            }
            onPress={() => {
              setIsOpen(false);
              if (trip.id !== tripId) {
                onChangeTrip(trip.id);
              }
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
