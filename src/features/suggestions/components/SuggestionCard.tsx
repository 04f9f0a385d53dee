import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Text,
  Touchable,
  WrappingRow,
} from '../../../components';
import { formatDate } from '../../../domain/formats';
import type { SuggestionGroup } from '../../../domain/suggestions';
import type { LibraryAsset } from '../../../platform/files';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { AssetTile, formatMediaCount, TileGrid } from '../../steps';

export interface SuggestionCardProps {
  group: SuggestionGroup;
  selectedIds: ReadonlySet<string>;
  onToggleAsset(asset: LibraryAsset): void;
  onSelectGroup(group: SuggestionGroup, isSelected: boolean): void;
  onDismissGroup(group: SuggestionGroup): void;
}

export function SuggestionCard(props: SuggestionCardProps) {
  const { group, selectedIds } = props;
  const { t } = useTranslation('suggestions');
  const isSelected = group.assets.every(({ id }) => selectedIds.has(id));
  const selectLabel = t(isSelected ? 'deselect' : 'selectAll');
  const title = t('groupTitle', {
    dayNumber: group.dayNumber,
    period: t(`period.${group.period}`),
  });

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <WrappingRow
          trailing={
            <Button
              variant="text"
              size="small"
              label={selectLabel}
              accessibilityLabel={t('groupAction', {
                action: selectLabel,
                title,
              })}
              onPress={() => props.onSelectGroup(group, !isSelected)}
            />
          }
        >
          <Text weight="semiBold" accessibilityRole="header">
            {title}
          </Text>
          <Text variant="caption" color={colors.textMuted}>
            {t('groupSubtitle', {
              date: formatDate(group.date, 'shortWeekday'),
              media: formatMediaCount(group.assets),
            })}
          </Text>
        </WrappingRow>
        <Touchable
          style={styles.dismiss}
          accessibilityLabel={t('groupAction', { action: t('dismiss'), title })}
          onPress={() => props.onDismissGroup(group)}
        >
          <EyeOff size={18} color={colors.textMuted} />
        </Touchable>
      </View>
      <View style={styles.assets}>
        <TileGrid>
          {group.assets.map((asset, index) => (
            <AssetTile
              key={index}
              asset={asset}
              isSelected={selectedIds.has(asset.id)}
              onToggle={props.onToggleAsset}
            />
          ))}
        </TileGrid>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  dismiss: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  assets: { paddingHorizontal: 14, paddingBottom: 14 },
});
