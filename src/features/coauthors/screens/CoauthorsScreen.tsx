import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { createInvite, createSignInCode } from '../../../api';
import { useRefresh } from '../../../components/remote';
import type { TripAuthor } from '../../../domain/types';
import { useNetworkState, useSyncClient, useTripEntry } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { SignInCodeSheet, useCodeSheet } from '../../devices';
import { useCoauthorRemoval } from '../hooks/useCoauthorRemoval';
import { CoauthorsView } from './CoauthorsScreen.view';

export function CoauthorsScreen({
  navigation,
  route,
}: RootScreenProps<'Coauthors'>) {
  const { tripId } = route.params;
  const { t } = useTranslation('coauthors');
  const { trips } = useSyncClient();
  const entry = useTripEntry(tripId);
  const { isConnected } = useNetworkState();
  const refreshTrip = () => trips.refreshTrip(tripId);
  const refresh = useRefresh(refreshTrip);
  const invite = useCodeSheet(api => createInvite(api, tripId), refreshTrip);
  const signIn = useCodeSheet(
    (api, author: TripAuthor) => createSignInCode(api, author.id),
    refreshTrip,
  );
  const { removeCoauthor, pendingAuthor } = useCoauthorRemoval(tripId);

  useEffect(() => {
    void trips.refreshTrip(tripId);
  }, [trips, tripId]);

  return (
    <>
      <CoauthorsView
        {...refresh}
        entry={entry}
        isOffline={!isConnected}
        isInviting={invite.isPending}
        busyAuthorId={signIn.isPending ? signIn.input?.id : pendingAuthor?.id}
        onInvite={() => invite.createCode()}
        onCreateSignInCode={signIn.createCode}
        onRemove={removeCoauthor}
        onBack={navigation.goBack}
      />
      {invite.sheetProps && entry && (
        <SignInCodeSheet
          {...invite.sheetProps}
          title={t('invite.action')}
          instructions={t('invite.instructions')}
          messageIntro={t('invite.intro', { title: entry.trip.title })}
        />
      )}
      {signIn.sheetProps && signIn.input && (
        <SignInCodeSheet
          {...signIn.sheetProps}
          title={t('signIn.title', { name: signIn.input.name })}
          instructions={t('signIn.instructions', { name: signIn.input.name })}
          messageIntro={t('signIn.intro')}
        />
      )}
    </>
  );
}
