import LinkIcon from 'lucide-react-native/icons/link';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  Header,
  ListRow,
  ListSection,
  Screen,
  ScreenScroll,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import {
  RequestBanner,
  RequestFallback,
  type RequestProblem,
} from '../../../components/remote';
import type { Trip } from '../../../domain/types';
import { colors, radii } from '../../../theme/tokens';
import { LinkDetails } from '../components/LinkDetails';
import { TRIP_COVER_HEIGHT, TripCover } from '../components/TripCover';
import { styles } from './ShareScreen.styles';

interface ShareViewProps {
  trip?: Trip;
  /** Undefined until it has loaded, and null while the link is revoked. */
  url?: string | null;
  followerCount?: number;
  problem: RequestProblem | null;
  canManage: boolean;
  isBusy: boolean;
  notificationOffer?: ReactNode;
  onCopy(url: string): void;
  onSend(url: string, tripTitle: string): void;
  onOpenFollowers(): void;
  onRevoke(): void;
  onCreateLink(): void;
  onRetry(): void;
  onBack(): void;
}

function ShareSkeleton() {
  return (
    <SkeletonGroup style={styles.content}>
      <Card isPadded={false}>
        <Skeleton height={TRIP_COVER_HEIGHT} radius={0} />
        <View style={styles.skeletonDetails}>
          <Skeleton width={196} height={196} />
          <Skeleton width="80%" />
          <Skeleton width="100%" height={52} radius={radii.control} />
        </View>
      </Card>
      <Skeleton height={52} radius={radii.control} />
    </SkeletonGroup>
  );
}

function ActiveLink(props: ShareViewProps & { trip: Trip; url: string }) {
  const { t } = useTranslation('sharing');
  const { url, isBusy } = props;

  return (
    <>
      <Card isPadded={false}>
        <TripCover trip={props.trip} />
        <LinkDetails url={url} onCopy={props.onCopy} />
      </Card>
      <Button
        icon={Share}
        label={t('send')}
        onPress={() => props.onSend(url, props.trip.title)}
      />
      <ListSection>
        <ListRow
          icon={Users}
          title={t('followers')}
          value={props.followerCount?.toLocaleString()}
          onPress={props.onOpenFollowers}
        />
        {props.canManage && props.problem !== 'offline' && (
          <ListRow
            isDestructive
            icon={Link2Off}
            title={t('revoke.action')}
            trailing={isBusy && <ActivityIndicator color={colors.textMuted} />}
            onPress={isBusy ? undefined : props.onRevoke}
          />
        )}
      </ListSection>
      {props.notificationOffer}
    </>
  );
}

function RevokedLink(props: ShareViewProps & { trip: Trip }) {
  const { t } = useTranslation('sharing');

  return (
    <>
      <Card isPadded={false}>
        <TripCover trip={props.trip} />
        <EmptyState
          isCompact
          illustration="link"
          title={t('revoked.title')}
          message={t(
            props.canManage
              ? 'revoked.ownerMessage'
              : 'revoked.coauthorMessage',
          )}
        />
      </Card>
      {props.canManage && (
        <Button
          icon={LinkIcon}
          label={t('revoked.create')}
          isBusy={props.isBusy}
          isDisabled={props.problem === 'offline'}
          onPress={props.onCreateLink}
        />
      )}
    </>
  );
}

export function ShareView(props: ShareViewProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const { trip, url, problem, onRetry } = props;

  function renderContent() {
    if (!trip || url === undefined) {
      return problem ? (
        <RequestFallback
          problem={problem}
          offlineMessage={t('offline')}
          onRetry={onRetry}
        />
      ) : (
        <ScreenScroll>
          <ShareSkeleton />
        </ScreenScroll>
      );
    }
    return (
      <ScreenScroll contentStyle={styles.content}>
        {problem && (
          <RequestBanner
            problem={problem}
            offlineMessage={t(
              url ? 'offlineWithLink' : 'common:offline.message',
            )}
            onRetry={onRetry}
          />
        )}
        {url ? (
          <ActiveLink {...props} trip={trip} url={url} />
        ) : (
          <RevokedLink {...props} trip={trip} />
        )}
      </ScreenScroll>
    );
  }

  return (
    <Screen>
      <Header title={t('title')} onBack={props.onBack} />
      {renderContent()}
    </Screen>
  );
}
