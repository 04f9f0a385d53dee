import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text, useIsNarrow } from '../../../components';
import type { Day } from '../../../domain/days';
import { formatClockTime, formatDate } from '../../../domain/formats';
import type { Step } from '../../../domain/types';
import { formatDayLabel, joinLabels } from '../../../i18n/journalLabels';
import { colors, spacing } from '../../../theme/tokens';

const MAX_FONT_SCALE = 1.4;

interface StoryHeaderProps {
  day: Day;
  step: Step;
  progress: ReactNode;
  isMuted: boolean;
  onToggleSound?(): void;
  onOpenMenu?(): void;
  onClose(): void;
}

export function StoryHeader({
  day,
  step,
  progress,
  isMuted,
  onToggleSound,
  onOpenMenu,
  onClose,
}: StoryHeaderProps) {
  const { t } = useTranslation(['story', 'common']);
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();

  return (
    <View style={[styles.header, { top: insets.top + spacing.sm }]}>
      {progress}
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text
            weight="bold"
            color={colors.onDark}
            accessibilityRole="header"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatDayLabel(day)}
          </Text>
          <Text
            variant="caption"
            color={colors.onDark}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.date}
          >
            {joinLabels(
              formatDate(day.date, isNarrow ? 'shortWeekday' : 'longWeekday'),
              formatClockTime(step),
            )}
          </Text>
        </View>
        {onToggleSound && (
          <IconButton
            variant="onPhoto"
            icon={isMuted ? VolumeX : Volume2}
            accessibilityLabel={t(isMuted ? 'unmute' : 'mute')}
            onPress={onToggleSound}
          />
        )}
        {onOpenMenu && (
          <IconButton
            variant="onPhoto"
            icon={Ellipsis}
            accessibilityLabel={t('menu')}
            onPress={onOpenMenu}
          />
        )}
        <IconButton
          variant="onPhoto"
          icon={X}
          accessibilityLabel={t('common:actions.close')}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: 10,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  titles: { flex: 1, justifyContent: 'center', paddingLeft: spacing.xs },
  date: { fontSize: 13, lineHeight: 18 },
});
