import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { getDeviceDate } from '../../../domain/days';
import { formatDate } from '../../../domain/formats';
import type { LibraryAsset } from '../../../platform/files';
import { spacing } from '../../../theme/tokens';
import type { LibraryRow } from '../libraryRows';
import { TILE_GAP } from '../tileLayout';
import { AssetTile } from './AssetTile';
import { TileGrid } from './TileGrid';

export interface LibraryGridProps {
  rows: LibraryRow[];
  selection: LibraryAsset[];
  footer?: ReactElement;
  isAssetAdded(asset: LibraryAsset): boolean;
  onToggleAsset(asset: LibraryAsset): void;
  onEndReached(): void;
}

function DateRow({ date }: { date: string }) {
  const isCurrentYear = date.startsWith(getDeviceDate().slice(0, 4));

  return (
    <Text weight="semiBold" accessibilityRole="header" style={styles.date}>
      {formatDate(date, isCurrentYear ? 'longWeekday' : 'dayMonthYear')}
    </Text>
  );
}

export function LibraryGrid(props: LibraryGridProps) {
  const { rows, selection, isAssetAdded, onToggleAsset } = props;

  function renderRow({ item: row }: { item: LibraryRow }) {
    if (row.type === 'date') {
      return <DateRow date={row.date} />;
    }
    // Tiles are keyed by column, so that a recycled row reuses them.
    return (
      <View style={styles.assets}>
        <TileGrid>
          {row.assets.map((asset, column) => {
            const order = selection.findIndex(({ id }) => id === asset.id) + 1;
            return (
              <AssetTile
                key={column}
                asset={asset}
                isSelected={order > 0}
                order={order}
                isAdded={isAssetAdded(asset)}
                onToggle={onToggleAsset}
              />
            );
          })}
        </TileGrid>
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={4}
      ListFooterComponent={props.footer}
      contentContainerStyle={styles.content}
    />
  );
}

const getRowKey = (row: LibraryRow): string => row.key;
const getRowType = (row: LibraryRow): string => row.type;

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  date: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  assets: { paddingHorizontal: spacing.lg, paddingBottom: TILE_GAP },
});
