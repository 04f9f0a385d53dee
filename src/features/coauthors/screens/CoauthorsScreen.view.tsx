import KeyRound from 'lucide-react-native/icons/key-round';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import {
  ActionSheet,
  Button,
  EmptyState,
  Footer,
  Header,
  ListSection,
  Screen,
  ScreenScroll,
  TripMissingState,
} from '../../../components';
import {
  PersonRow,
  RequestBanner,
  type Refresh,
} from '../../../components/remote';
import { canManageTrip, type Viewer } from '../../../domain/permissions';
import { listActiveAuthors } from '../../../domain/tripSummary';
import type { Trip, TripAuthor } from '../../../domain/types';
import { joinLabels } from '../../../i18n/journalLabels';

interface CoauthorsViewProps extends Refresh {
  /** Null once the trip was deleted or the viewer was removed. */
  entry: { trip: Trip; viewer: Viewer } | null;
  isOffline: boolean;
  isInviting: boolean;
  busyAuthorId?: string;
  onInvite(): void;
  onCreateSignInCode(author: TripAuthor): void;
  onRemove(author: TripAuthor): void;
  onBack(): void;
}

function AuthorList(
  props: CoauthorsViewProps & { trip: Trip; viewer: Viewer },
) {
  const { t } = useTranslation('coauthors');
  const { trip, viewer, isOffline, onRefresh } = props;
  // The author outlasts `isMenuOpen`, so that the title stays while the menu closes.
  const [menuAuthor, setMenuAuthor] = useState<TripAuthor | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const authors = listActiveAuthors(trip);
  const canManage = canManageTrip(viewer);

  function renderAuthor(author: TripAuthor) {
    const isOwner = author.id === trip.ownerId;
    const openMenu = () => {
      setMenuAuthor(author);
      setIsMenuOpen(true);
    };
    return (
      <PersonRow
        key={author.id}
        name={author.name}
        detail={joinLabels(
          t(isOwner ? 'list.owner' : 'list.coauthor'),
          author.id === viewer.id && t('list.you'),
        )}
        isBusy={author.id === props.busyAuthorId}
        onOpenMenu={canManage && !isOwner && !isOffline ? openMenu : undefined}
      />
    );
  }

  return (
    <>
      <ScreenScroll
        hasBottomInset={!canManage}
        refreshControl={
          <RefreshControl
            refreshing={props.isRefreshing}
            onRefresh={onRefresh}
          />
        }
      >
        {isOffline && canManage && (
          <RequestBanner
            problem="offline"
            offlineMessage={t('offline')}
            onRetry={onRefresh}
          />
        )}
        <ListSection
          title={t('list.title')}
          footer={authors.length > 1 ? t('list.footer') : undefined}
        >
          {authors.map(renderAuthor)}
        </ListSection>
        {authors.length <= 1 && (
          <EmptyState
            illustration="people"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
      </ScreenScroll>
      {canManage && (
        <Footer>
          <Button
            icon={UserPlus}
            label={t('invite.action')}
            isBusy={props.isInviting}
            isDisabled={isOffline}
            onPress={props.onInvite}
          />
        </Footer>
      )}
      {menuAuthor && (
        <ActionSheet
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          title={menuAuthor.name}
          actions={[
            {
              icon: KeyRound,
              label: t('signIn.action'),
              onPress: () => props.onCreateSignInCode(menuAuthor),
            },
            {
              icon: UserMinus,
              label: t('removal.action'),
              isDestructive: true,
              onPress: () => props.onRemove(menuAuthor),
            },
          ]}
        />
      )}
    </>
  );
}

export function CoauthorsView(props: CoauthorsViewProps) {
  const { t } = useTranslation(['coauthors', 'trips', 'common']);
  const { entry, onBack } = props;

  return (
    <Screen>
      <Header title={t('title')} onBack={onBack} />
      {entry ? (
        <AuthorList {...props} trip={entry.trip} viewer={entry.viewer} />
      ) : (
        <TripMissingState onBack={onBack} />
      )}
    </Screen>
  );
}
