import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  IconButton,
  LargeTitle,
  Screen,
} from '../../../components';
import { TripBanner } from '../components/TripBanner';
import { TripList, type TripListProps } from '../components/TripList';
import type { TripNotice } from '../tripNotice';

interface FollowingViewProps extends TripListProps {
  notice: TripNotice | null;
  onOpenLink(): void;
}

export function FollowingView({
  notice,
  onOpenLink,
  ...listProps
}: FollowingViewProps) {
  const { t } = useTranslation(['trips', 'common']);

  return (
    <Screen>
      <LargeTitle
        title={t('common:tabs.Following')}
        action={
          <IconButton
            variant="primary"
            icon={Plus}
            accessibilityLabel={t('list.followTrip')}
            onPress={onOpenLink}
          />
        }
      />
      {listProps.entries.length > 0 ? (
        <TripList
          {...listProps}
          header={notice && <TripBanner notice={notice} />}
        />
      ) : (
        <EmptyState
          illustration="link"
          title={t('list.followingEmpty.title')}
          message={t('list.followingEmpty.message')}
          action={{ label: t('list.openLink'), onPress: onOpenLink }}
        />
      )}
    </Screen>
  );
}
