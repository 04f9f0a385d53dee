import { useTranslation } from 'react-i18next';

import { showErrorToast, useConfirm } from '../../../components';
import { useSyncClient } from '../../../hooks';
import type { TripListEntry } from '../../../sync';

/** Asks first; `onConfirm` runs before the trip leaves the cache. */
export function useForgetTrip(onConfirm?: () => void) {
  const { t } = useTranslation('trips');
  const client = useSyncClient();
  const confirm = useConfirm();

  return async ({ trip, isEnded }: Pick<TripListEntry, 'trip' | 'isEnded'>) => {
    const isConfirmed = await confirm({
      title: t('forget.title', { title: trip.title }),
      message: t(isEnded ? 'forget.endedMessage' : 'forget.message'),
      confirmLabel: t('menu.forget'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirm?.();
      await client.following.forgetTrip(trip.id).catch(showErrorToast);
    }
  };
}
