import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow, Sheet, Text } from '../../../components';
import type { Trip } from '../../../domain/types';
import { colors, spacing } from '../../../theme/tokens';
import type { TripMenuItem } from '../tripMenuItems';

const ICONS = {
  Suggestions: Sparkles,
  Stats: ChartColumn,
  Coauthors: Users,
  Export: Download,
  EmailUpdates: Mail,
  TripEditor: Pencil,
  refresh: RefreshCw,
  forget: Trash,
};

interface TripMenuProps {
  trip: Trip;
  subtitle: string;
  items: TripMenuItem[];
  isOpen: boolean;
  onSelect(item: TripMenuItem): void;
  onClose(): void;
}

/** The trip's actions, then its description. */
export function TripMenu({
  trip,
  items,
  onSelect,
  ...sheetProps
}: TripMenuProps) {
  const { t } = useTranslation('trips');

  return (
    <Sheet {...sheetProps} title={trip.title}>
      {items.map(item => (
        <ListRow
          key={item}
          title={t(`menu.${item}`)}
          icon={ICONS[item]}
          isDestructive={item === 'forget'}
          hasChevron={false}
          onPress={() => {
            sheetProps.onClose();
            onSelect(item);
          }}
        />
      ))}
      {trip.description ? (
        <Text color={colors.textSecondary} style={styles.description}>
          {trip.description}
        </Text>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  description: {
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
