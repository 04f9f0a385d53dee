import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  Footer,
  Header,
  PermissionState,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../../components';
import type { PermissionStatus } from '../../../platform/device';
import type { LibraryAsset } from '../../../platform/files';
import { colors } from '../../../theme/tokens';
import {
  formatMediaCount,
  LimitedAccessBanner,
  TileGridSkeleton,
} from '../../steps';
import {
  SuggestionCard,
  type SuggestionCardProps,
} from '../components/SuggestionCard';
import type { Suggestions } from '../hooks/useSuggestions';
import { styles } from './SuggestionsScreen.styles';

interface SuggestionsViewProps extends Omit<SuggestionCardProps, 'group'> {
  suggestions: Suggestions;
  permission: PermissionStatus | null;
  isBusy: boolean;
  onBack(): void;
  onReload(): void;
  onRequestAccess(): void;
  onOpenSettings(): void;
  onExtendSelection(): void;
  onRestoreDismissed(): void;
  /** Receives the selected assets of each group that has any. */
  onAdd(groups: LibraryAsset[][]): void;
}

function SuggestionsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="80%" />
      {[3, 2, 3].map((tileCount, index) => (
        <Card key={index} style={styles.skeletonCard}>
          <Skeleton width="45%" />
          <TileGridSkeleton tileCount={tileCount} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

function SuggestionList(props: SuggestionsViewProps) {
  const { suggestions, selectedIds } = props;
  const { t } = useTranslation('suggestions');

  if (suggestions.status === 'loading') {
    return <SuggestionsSkeleton />;
  }
  if (suggestions.status === 'error') {
    const message = t(`loadFailed.${suggestions.cause}`);
    return <ErrorState message={message} onRetry={props.onReload} />;
  }

  const { groups, dismissedCount } = suggestions;
  const restoreAction =
    dismissedCount > 0
      ? {
          label: t('restore', { count: dismissedCount }),
          onPress: props.onRestoreDismissed,
        }
      : undefined;
  if (groups.length === 0) {
    return (
      <EmptyState
        illustration="done"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: props.onBack }}
        secondaryAction={restoreAction}
      />
    );
  }

  const assets = groups.flatMap(group => group.assets);
  const selectedGroups = groups
    .map(group => group.assets.filter(({ id }) => selectedIds.has(id)))
    .filter(selected => selected.length > 0);
  const addLabel = t('add', {
    count: selectedGroups.length,
    media: formatMediaCount(selectedGroups.flat()),
  });

  return (
    <>
      <View style={styles.body}>
        <FlashList
          data={groups}
          keyExtractor={group => group.id}
          renderItem={({ item }) => <SuggestionCard {...props} group={item} />}
          ListHeaderComponent={
            <Text
              variant="secondary"
              color={colors.textSecondary}
              style={styles.summary}
            >
              {t('summary', {
                count: assets.length,
                media: formatMediaCount(assets),
              })}
            </Text>
          }
          ListFooterComponent={
            restoreAction && (
              <Button {...restoreAction} variant="text" size="small" />
            )
          }
          contentContainerStyle={styles.list}
        />
      </View>
      <Footer>
        <Button
          label={selectedGroups.length > 0 ? addLabel : t('nothingSelected')}
          isDisabled={selectedGroups.length === 0}
          isBusy={props.isBusy}
          onPress={() => props.onAdd(selectedGroups)}
        />
      </Footer>
    </>
  );
}

export function SuggestionsView(props: SuggestionsViewProps) {
  const { permission } = props;
  const { t } = useTranslation('suggestions');

  return (
    <Screen>
      <Header title={t('title')} onBack={props.onBack} />
      {permission === 'limited' && (
        <View style={styles.banner}>
          <LimitedAccessBanner onExtend={props.onExtendSelection} />
        </View>
      )}
      {permission === 'blocked' || permission === 'requestable' ? (
        <PermissionState
          illustration="photos"
          title={t('denied.title')}
          message={t(`denied.${permission}`)}
          status={permission}
          onRequest={props.onRequestAccess}
          onOpenSettings={props.onOpenSettings}
        />
      ) : (
        <SuggestionList {...props} />
      )}
    </Screen>
  );
}
