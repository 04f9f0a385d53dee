import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Banner,
  Button,
  EmptyState,
  Header,
  Screen,
  SectionTitle,
} from '../../../components';
import type { OutboxEntry, RestoreReport } from '../../../sync';
import { spacing } from '../../../theme/tokens';
import { OutboxRow, type OutboxRowHandlers } from '../components/OutboxRow';
import { RestoreReportCard } from '../components/RestoreReportCard';
import { buildListItems } from '../listItems';
import { styles } from './OutboxScreen.styles';

interface OutboxViewProps extends OutboxRowHandlers {
  entries: OutboxEntry[];
  restoreReports: RestoreReport[];
  onRetryAll(): void;
  onDismissReport(report: RestoreReport): void;
  onSignIn(): void;
  onShowUpdateGuide(): void;
  onBack(): void;
}

export function OutboxView({
  entries,
  restoreReports,
  onRetryAll,
  onDismissReport,
  onSignIn,
  onShowUpdateGuide,
  onBack,
  ...rowHandlers
}: OutboxViewProps) {
  const { t } = useTranslation('outbox');
  const insets = useSafeAreaInsets();
  const items = useMemo(() => buildListItems(entries), [entries]);
  const statuses = new Set(entries.map(entry => entry.status));
  const failedCount = entries.filter(entry => entry.status === 'failed').length;

  if (entries.length === 0 && restoreReports.length === 0) {
    return (
      <Screen>
        <Header title={t('title')} onBack={onBack} />
        <EmptyState
          illustration="done"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('emptyAction'), onPress: onBack }}
        />
      </Screen>
    );
  }

  const notices = (
    [
      { status: 'signedOut', tone: 'warning', icon: LogIn, onPress: onSignIn },
      {
        status: 'serverOutdated',
        tone: 'warning',
        icon: TriangleAlert,
        onPress: onShowUpdateGuide,
      },
      { status: 'offline', icon: CloudOff },
    ] as const
  ).filter(notice => statuses.has(notice.status));

  const listHeader = (
    <>
      {notices.map(({ status, ...bannerProps }) => (
        <View key={status} style={styles.notice}>
          <Banner
            {...bannerProps}
            title={t(`notices.${status}.title`)}
            message={t(`notices.${status}.message`)}
          />
        </View>
      ))}
      {restoreReports.map(report => (
        <RestoreReportCard
          key={report.tripId}
          report={report}
          onDismiss={() => onDismissReport(report)}
        />
      ))}
    </>
  );

  return (
    <Screen>
      <Header
        title={t('title')}
        onBack={onBack}
        action={
          failedCount > 1 && (
            <Button
              label={t('retryAll')}
              variant="text"
              size="small"
              onPress={onRetryAll}
            />
          )
        }
      />
      <FlashList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        ListHeaderComponent={listHeader}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
        renderItem={({ item }) =>
          item.type === 'trip' ? (
            <View style={styles.tripTitle}>
              <SectionTitle title={item.title} />
            </View>
          ) : (
            <OutboxRow
              {...rowHandlers}
              entry={item.entry}
              isFirst={item.isFirst}
              isLast={item.isLast}
            />
          )
        }
      />
    </Screen>
  );
}
