import LogIn from 'lucide-react-native/icons/log-in';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  EmptyState,
  ErrorState,
  IconButton,
  LargeTitle,
  Screen,
} from '../../../components';
import type { AuthorRole } from '../../../domain/types';
import { getErrorMessage } from '../../../i18n';
import type { OutboxEntry } from '../../../sync';
import { OrphanedWorkBanner } from '../components/OrphanedWorkBanner';
import { TripBanner } from '../components/TripBanner';
import {
  TripList,
  type TripListProps,
  TripListSkeleton,
} from '../components/TripList';
import type { TripNotice } from '../tripNotice';
import { styles } from './TripsScreen.styles';

const SIGNED_OUT_STATE = {
  illustration: 'server',
  text: 'signedOutEmpty',
  action: 'connect',
} as const;

const EMPTY_STATES = {
  owner: { illustration: 'route', text: 'ownerEmpty', action: 'create' },
  coauthor: {
    illustration: 'people',
    text: 'coauthorEmpty',
    action: 'enterInvite',
  },
  expired: SIGNED_OUT_STATE,
  none: SIGNED_OUT_STATE,
} as const;

interface TripsViewProps extends TripListProps {
  account: AuthorRole | 'expired' | 'none';
  isLoading: boolean;
  notice: TripNotice | null;
  /** A failed write to a trip that is not in `entries`. */
  orphanedWork?: Pick<OutboxEntry, 'tripId' | 'tripTitle'>;
  /** A one-time offer, shown under the title. */
  offer?: ReactNode;
  onCreate(): void;
  onConnect(): void;
  onOpenUpdateGuide(): void;
}

export function TripsView({
  account,
  isLoading,
  notice,
  orphanedWork,
  offer,
  onCreate,
  onConnect,
  onOpenUpdateGuide,
  ...listProps
}: TripsViewProps) {
  const { t } = useTranslation(['trips', 'common']);
  const isOwner = account === 'owner';
  const emptyState = EMPTY_STATES[account];
  const onAdd = isOwner ? onCreate : onConnect;

  function renderBanner() {
    if (account === 'expired') {
      return (
        <Banner
          icon={LogIn}
          tone="warning"
          title={t('banner.signedOut.title')}
          message={t('banner.signedOut.message')}
          onPress={onConnect}
        />
      );
    }
    if (notice) {
      return (
        <TripBanner
          notice={notice}
          onRetry={listProps.onRefresh}
          onOpenUpdateGuide={onOpenUpdateGuide}
        />
      );
    }
    return orphanedWork ? (
      <OrphanedWorkBanner
        tripTitle={orphanedWork.tripTitle}
        onPress={() => listProps.onOpenOutbox(orphanedWork.tripId)}
      />
    ) : null;
  }

  function renderContent() {
    if (listProps.entries.length > 0) {
      return <TripList {...listProps} header={renderBanner()} />;
    }
    if (notice?.type === 'refreshFailed') {
      return (
        <ErrorState
          title={t('list.loadFailed')}
          message={getErrorMessage(notice.errorCode)}
          onRetry={listProps.onRefresh}
        />
      );
    }
    if (isLoading && !notice) {
      return <TripListSkeleton />;
    }
    return (
      <>
        <View style={styles.banner}>{renderBanner()}</View>
        <EmptyState
          illustration={emptyState.illustration}
          title={t(`list.${emptyState.text}.title`)}
          message={t(`list.${emptyState.text}.message`)}
          action={{ label: t(`list.${emptyState.action}`), onPress: onAdd }}
        />
      </>
    );
  }

  return (
    <Screen>
      <LargeTitle
        title={t('common:tabs.Trips')}
        action={
          (isOwner ||
            (account === 'coauthor' && listProps.entries.length > 0)) && (
            <IconButton
              variant="primary"
              icon={isOwner ? Plus : Ticket}
              accessibilityLabel={t(
                isOwner ? 'list.newTrip' : 'list.enterInvite',
              )}
              onPress={onAdd}
            />
          )
        }
      />
      {offer}
      {renderContent()}
    </Screen>
  );
}
