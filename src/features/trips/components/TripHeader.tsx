import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, Touchable } from '../../../components';
import {
  colors,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
} from '../../../theme/tokens';

/** Two lines must fit beside the 44 pt buttons. */
const MAX_FONT_SCALE = 1.2;

interface TripHeaderProps {
  title: string;
  subtitle: string;
  onBack(): void;
  onShowRoute(): void;
  onShare?(): void;
  onOpenMenu(): void;
}

export function TripHeader(props: TripHeaderProps) {
  const { t } = useTranslation(['trips', 'common']);

  return (
    <View style={styles.row}>
      <IconButton
        variant="floating"
        icon={ChevronLeft}
        accessibilityLabel={t('common:actions.back')}
        onPress={props.onBack}
      />
      <Touchable
        feedback="scale"
        accessibilityHint={t('view.showRoute')}
        onPress={props.onShowRoute}
        style={styles.titles}
      >
        <Text
          variant="secondary"
          weight="bold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {props.title}
        </Text>
        <Text
          variant="caption"
          color={colors.textMuted}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {props.subtitle}
        </Text>
      </Touchable>
      {props.onShare && (
        <IconButton
          variant="floating"
          icon={Share}
          accessibilityLabel={t('view.share')}
          onPress={props.onShare}
        />
      )}
      <IconButton
        variant="floating"
        icon={Ellipsis}
        accessibilityLabel={t('view.menu')}
        onPress={props.onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  titles: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  title: { fontSize: 15, lineHeight: 19 },
});
