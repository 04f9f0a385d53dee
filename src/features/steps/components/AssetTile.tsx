import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Badge, SelectionMark, Touchable } from '../../../components';
import { formatClockTime, formatStepDate } from '../../../domain/formats';
import { getAssetTime } from '../../../domain/libraryAssets';
import type { LibraryAsset } from '../../../platform/files';
import { getAssetName } from '../mediaLabels';
import { DurationBadge } from './DurationBadge';
import { tileStyles } from './tile.styles';

interface AssetTileProps {
  asset: LibraryAsset;
  isSelected: boolean;
  /** The one-based position in an ordered selection. */
  order?: number;
  isAdded?: boolean;
  onToggle(asset: LibraryAsset): void;
}

export const AssetTile = memo(function AssetTileContent({
  asset,
  isSelected,
  order,
  isAdded = false,
  onToggle,
}: AssetTileProps) {
  const { t } = useTranslation('steps');
  const time = getAssetTime(asset);
  const label = t('picker.asset', {
    name: getAssetName(asset),
    date: formatStepDate(time),
    time: formatClockTime(time),
  });

  return (
    <Touchable
      feedback="scale"
      accessibilityRole="checkbox"
      accessibilityLabel={isAdded ? t('picker.addedAsset', { label }) : label}
      aria-checked={isSelected}
      onPress={() => onToggle(asset)}
      style={tileStyles.tile}
    >
      {/* The key keeps a recycled cell from showing its previous picture. */}
      <Image
        key={asset.id}
        accessibilityIgnoresInvertColors
        source={{ uri: asset.thumbnailUri }}
        // Android would otherwise decode the original at full resolution.
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
      <View style={tileStyles.topCorner}>
        <SelectionMark isSelected={isSelected} order={order} />
      </View>
      <View style={tileStyles.badges}>
        {isAdded && <Badge surface="onPhoto" label={t('picker.added')} />}
        {asset.kind === 'video' && (
          <DurationBadge durationSec={asset.durationSec} />
        )}
      </View>
    </Touchable>
  );
});
