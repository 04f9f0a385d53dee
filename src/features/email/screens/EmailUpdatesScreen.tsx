import { useTripApi, useTripEntry } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { useEmailSubscription } from '../hooks/useEmailSubscription';
import { EmailUpdatesView } from './EmailUpdatesScreen.view';

export function EmailUpdatesScreen({
  navigation,
  route,
}: RootScreenProps<'EmailUpdates'>) {
  const { tripId } = route.params;
  const entry = useTripEntry(tripId);
  const { state, error, isBusy, subscribe, unsubscribe, reload } =
    useEmailSubscription(useTripApi(tripId), entry?.viewer.id ?? null);

  return (
    <EmailUpdatesView
      trip={entry?.trip ?? null}
      state={state}
      error={error}
      isBusy={isBusy}
      onSubscribe={subscribe}
      onUnsubscribe={unsubscribe}
      onRetry={reload}
      onBack={navigation.goBack}
    />
  );
}
