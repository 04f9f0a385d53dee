import { useTranslation } from 'react-i18next';

import { useConfirm, useCopyText, useShareText } from '../../../components';
import { useTripRequestProblem } from '../../../components/remote';
import { canManageTrip } from '../../../domain/permissions';
import { useTripEntry } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { NotificationOffer } from '../../notifications';
import {
  useShareLink,
  useShareLinkCreation,
  useShareLinkRevocation,
  useTripStats,
} from '../hooks/queries';
import { ShareView } from './ShareScreen.view';

export function ShareScreen({ navigation, route }: RootScreenProps<'Share'>) {
  const { tripId } = route.params;
  const { t } = useTranslation('sharing');
  const shareText = useShareText();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const entry = useTripEntry(tripId);
  const link = useShareLink(tripId);
  const stats = useTripStats(tripId);
  const problem = useTripRequestProblem(tripId, link);
  const creation = useShareLinkCreation(tripId);
  const revocation = useShareLinkRevocation(tripId);

  async function revokeLink() {
    const isConfirmed = await confirm({
      title: t('revoke.title'),
      message: t('revoke.message'),
      confirmLabel: t('revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate();
    }
  }

  return (
    <ShareView
      trip={entry?.trip}
      url={link.data?.url}
      followerCount={stats.data?.followers.length}
      problem={problem}
      canManage={entry !== null && canManageTrip(entry.viewer)}
      isBusy={creation.isPending || revocation.isPending}
      notificationOffer={<NotificationOffer />}
      onCopy={copyText}
      onSend={(url, title) => shareText(t('message', { title, url }))}
      onOpenFollowers={() => navigation.navigate('Stats', { tripId })}
      onRevoke={revokeLink}
      onCreateLink={() => creation.mutate()}
      onRetry={() => link.refetch()}
      onBack={navigation.goBack}
    />
  );
}
