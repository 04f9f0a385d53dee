import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Card,
  EmptyState,
  Header,
  ListSkeleton,
  Screen,
  ScreenScroll,
  SectionTitle,
  Text,
} from '../../../components';
import {
  CardRow,
  PersonRow,
  RequestBanner,
  RequestFallback,
  type Refresh,
  type RequestProblem,
} from '../../../components/remote';
import { formatCalendarDate, formatTimeAgo } from '../../../i18n/timeLabels';
import { colors, spacing } from '../../../theme/tokens';
import { StepViewsRow } from '../components/StepViewsRow';
import { TotalTiles, TotalTilesSkeleton } from '../components/TotalTiles';
import {
  buildListItems,
  TOP_STEP_COUNT,
  type Follower,
  type RankedStep,
  type StatsListItem,
} from '../listItems';
import { styles } from './StatsScreen.styles';

export interface StatsSummary {
  startDate: string;
  steps: RankedStep[];
  followers: Follower[];
  commentCount: number;
}

interface StatsViewProps extends Refresh {
  summary: StatsSummary | null;
  problem: RequestProblem | null;
  nowMs: number;
  onOpenStep(stepId: string): void;
  onShare(): void;
  /** Absent when the viewer may not remove followers. */
  onRemoveFollower?(follower: Follower): void;
  onBack(): void;
}

function StatsList(props: StatsViewProps & { summary: StatsSummary }) {
  const { t } = useTranslation('stats');
  const { bottom } = useSafeAreaInsets();
  const { summary, problem, nowMs, onRemoveFollower } = props;
  const { steps, followers } = summary;
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useMemo(
    () =>
      buildListItems(
        isExpanded ? steps : steps.slice(0, TOP_STEP_COUNT),
        followers,
      ),
    [followers, isExpanded, steps],
  );

  function renderItem({ item }: { item: StatsListItem }) {
    switch (item.type) {
      case 'stepsTitle':
        return (
          <View style={styles.sectionTitle}>
            <SectionTitle title={t('steps.title')} />
            {steps.length > TOP_STEP_COUNT && (
              <Button
                variant="text"
                size="small"
                label={
                  isExpanded
                    ? t('steps.showTop')
                    : t('steps.showAll', { count: steps.length })
                }
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
          </View>
        );
      case 'step':
        return (
          <CardRow isFirst={item.isFirst} isLast={item.isLast}>
            <StepViewsRow
              step={item.step}
              viewCount={item.viewCount}
              maxViewCount={steps[0]?.viewCount ?? 0}
              startDate={summary.startDate}
              onOpen={props.onOpenStep}
            />
          </CardRow>
        );
      case 'noSteps':
        return (
          <Card>
            <Text variant="secondary" color={colors.textMuted}>
              {t('steps.empty')}
            </Text>
          </Card>
        );
      case 'followersTitle':
        return (
          <View style={styles.sectionTitle}>
            <SectionTitle title={t('followers.title')} />
          </View>
        );
      case 'follower':
        return (
          <CardRow isFirst={item.isFirst} isLast={item.isLast}>
            <PersonRow
              name={item.follower.name}
              detail={t('followers.activity', {
                joined: formatCalendarDate(item.follower.joinedAt, nowMs),
                seen: formatTimeAgo(item.follower.lastSeenAt, nowMs),
              })}
              onOpenMenu={
                onRemoveFollower && (() => onRemoveFollower(item.follower))
              }
            />
          </CardRow>
        );
      case 'noFollowers':
        return (
          <Card isPadded={false}>
            <EmptyState
              isCompact
              illustration="people"
              title={t('followers.emptyTitle')}
              message={t('followers.emptyMessage')}
              action={{ label: t('followers.share'), onPress: props.onShare }}
            />
          </Card>
        );
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          {problem && (
            <RequestBanner
              problem={problem}
              offlineMessage={t('offlineWithStats')}
              onRetry={props.onRefresh}
            />
          )}
          <TotalTiles
            followers={followers.length}
            views={steps.reduce((total, step) => total + step.viewCount, 0)}
            comments={summary.commentCount}
          />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={props.isRefreshing}
      onRefresh={props.onRefresh}
      contentContainerStyle={[
        styles.list,
        { paddingBottom: bottom + spacing.lg },
      ]}
    />
  );
}

export function StatsView(props: StatsViewProps) {
  const { t } = useTranslation('stats');
  const { summary, problem } = props;

  return (
    <Screen>
      <Header title={t('title')} onBack={props.onBack} />
      {summary && <StatsList {...props} summary={summary} />}
      {!summary && problem && (
        <RequestFallback
          problem={problem}
          offlineMessage={t('offline')}
          onRetry={props.onRefresh}
        />
      )}
      {!summary && !problem && (
        <ScreenScroll>
          <TotalTilesSkeleton />
          <ListSkeleton rowCount={TOP_STEP_COUNT} />
          <ListSkeleton rowCount={3} />
        </ScreenScroll>
      )}
    </Screen>
  );
}
