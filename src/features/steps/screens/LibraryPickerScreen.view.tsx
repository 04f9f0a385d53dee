import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionSheet,
  Banner,
  Button,
  Chip,
  EmptyState,
  ErrorState,
  FontScaleLimit,
  Footer,
  Header,
  IconButton,
  PermissionState,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import type { PermissionStatus } from '../../../platform/device';
import { LibraryGrid, type LibraryGridProps } from '../components/LibraryGrid';
import { LimitedAccessBanner } from '../components/LimitedAccessBanner';
import { TileGridSkeleton } from '../components/TileGrid';
import type { LibraryPages } from '../hooks/useLibraryPages';
import { formatMediaCount } from '../mediaLabels';
import { styles } from './LibraryPickerScreen.styles';

export type LibraryFilter = 'allPhotos' | 'tripDates';

const FILTERS: LibraryFilter[] = ['allPhotos', 'tripDates'];

interface LibraryPickerViewProps extends Omit<LibraryGridProps, 'footer'> {
  isNewStep: boolean;
  permission: PermissionStatus | null;
  status: LibraryPages['status'];
  hasPageError: boolean;
  filter: LibraryFilter;
  isBusy: boolean;
  /** The number of days in the selection. */
  dayCount: number;
  isSplitOffered: boolean;
  onBack(): void;
  onChangeFilter(filter: LibraryFilter): void;
  onReload(): void;
  onRequestAccess(): void;
  onOpenSettings(): void;
  onExtendSelection(): void;
  onOpenSystemPicker(): void;
  onTextOnly(): void;
  onConfirm(): void;
  onChooseSplit(isSplit: boolean): void;
  onCloseSplit(): void;
}

function LibraryContent(props: LibraryPickerViewProps) {
  const { t } = useTranslation(['steps', 'common']);

  if (props.status === 'loading') {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width={140} />
        <TileGridSkeleton tileCount={9} />
      </SkeletonGroup>
    );
  }
  if (props.status === 'error') {
    return (
      <ErrorState message={t('picker.loadFailed')} onRetry={props.onReload} />
    );
  }
  if (props.rows.length === 0) {
    const isFiltered = props.filter === 'tripDates';
    const key = isFiltered ? 'picker.emptyTripDates' : 'picker.empty';
    const onPress = isFiltered
      ? () => props.onChangeFilter('allPhotos')
      : props.onOpenSystemPicker;
    return (
      <EmptyState
        illustration="photos"
        title={t(`${key}.title`)}
        message={t(`${key}.message`)}
        action={{ label: t(`${key}.action`), onPress }}
      />
    );
  }
  const pageError = (
    <View style={styles.banner}>
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t('picker.loadFailed')}
        action={{
          label: t('common:actions.retry'),
          onPress: props.onEndReached,
        }}
      />
    </View>
  );
  return (
    <LibraryGrid
      {...props}
      footer={props.hasPageError ? pageError : undefined}
    />
  );
}

function LibraryBrowser(props: LibraryPickerViewProps) {
  const { selection, dayCount } = props;
  const { t } = useTranslation('steps');
  const hasFooter =
    props.status === 'loading' ||
    (props.status === 'ready' && props.rows.length > 0) ||
    selection.length > 0 ||
    props.isBusy;

  return (
    <>
      <View style={styles.filters}>
        <View style={styles.chips}>
          <FontScaleLimit>
            {FILTERS.map(filter => (
              <Chip
                key={filter}
                label={t(`picker.${filter}`)}
                isSelected={filter === props.filter}
                onPress={() => props.onChangeFilter(filter)}
              />
            ))}
          </FontScaleLimit>
        </View>
        <IconButton
          icon={FolderOpen}
          accessibilityLabel={t('picker.systemPicker')}
          isDisabled={props.isBusy}
          onPress={props.onOpenSystemPicker}
        />
      </View>
      {props.permission === 'limited' && (
        <View style={styles.banner}>
          <LimitedAccessBanner onExtend={props.onExtendSelection} />
        </View>
      )}
      <View style={styles.body}>
        <LibraryContent {...props} />
      </View>
      {hasFooter && (
        <Footer>
          <Button
            label={
              selection.length > 0
                ? t('picker.add', { media: formatMediaCount(selection) })
                : t('picker.nothingSelected')
            }
            isDisabled={selection.length === 0}
            isBusy={props.isBusy}
            onPress={props.onConfirm}
          />
        </Footer>
      )}
      <ActionSheet
        isOpen={props.isSplitOffered}
        onClose={props.onCloseSplit}
        title={t('picker.split.title', { count: dayCount })}
        subtitle={t('picker.split.subtitle')}
        actions={[
          {
            label: t('picker.split.perDay', { count: dayCount }),
            icon: CalendarDays,
            onPress: () => props.onChooseSplit(true),
          },
          {
            label: t('picker.split.single'),
            icon: Images,
            onPress: () => props.onChooseSplit(false),
          },
        ]}
      />
    </>
  );
}

export function LibraryPickerView(props: LibraryPickerViewProps) {
  const { isNewStep, permission } = props;
  const { t } = useTranslation('steps');
  const isDenied = permission === 'blocked' || permission === 'requestable';

  return (
    <Screen background="card">
      <Header
        title={t(isNewStep ? 'picker.newTitle' : 'picker.addTitle')}
        backIcon="close"
        onBack={props.onBack}
        action={
          isNewStep && (
            <Button
              variant="text"
              size="small"
              label={t('picker.textOnly')}
              isDisabled={props.isBusy}
              onPress={props.onTextOnly}
            />
          )
        }
      />
      {isDenied ? (
        <PermissionState
          illustration="photos"
          title={t('picker.denied.title')}
          message={t('picker.denied.message')}
          status={permission}
          onRequest={props.onRequestAccess}
          onOpenSettings={props.onOpenSettings}
          secondaryAction={{
            label: t('picker.denied.action'),
            onPress: props.onOpenSystemPicker,
          }}
        />
      ) : (
        <LibraryBrowser {...props} />
      )}
    </Screen>
  );
}
