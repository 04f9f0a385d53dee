import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text, Touchable, useIsNarrow } from '../../../components';
import type { Day } from '../../../domain/days';
import type { StoryPage } from '../../../domain/storyPages';
import { formatDayLabel } from '../../../i18n/journalLabels';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/tokens';
import { ExcerptText } from './ExcerptText';

const CAPTION_LENGTH = 125;
const MAX_FONT_SCALE = 1.4;
const DAY_LINK_ICONS = { previousDay: ChevronDown, nextDay: ChevronUp };

interface DayLinkProps {
  direction: keyof typeof DAY_LINK_ICONS;
  day?: Day;
  onSelect(day: Day): void;
}

/** The chevron points the way of the swipe that reaches `day`. */
function DayLink({ direction, day, onSelect }: DayLinkProps) {
  const { t } = useTranslation('story');
  if (!day) {
    return null;
  }
  const Icon = DAY_LINK_ICONS[direction];
  const label = formatDayLabel(day);
  return (
    <Touchable
      accessibilityLabel={t(direction, { day: label })}
      onPress={() => onSelect(day)}
      style={styles.dayLink}
    >
      <Icon size={14} color={colors.onDarkSecondary} />
      <Text
        variant="caption"
        color={colors.onDarkSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface StoryFooterProps {
  page: StoryPage;
  authorName: string | null;
  /** Null on a neighbouring day, whose count is not loaded. */
  commentCount: number | null;
  previousDay?: Day;
  nextDay?: Day;
  onSelectDay(day: Day): void;
  onReadMore(): void;
  onOpenComments(): void;
  onShowOnMap(): void;
}

export function StoryFooter(props: StoryFooterProps) {
  const { page, authorName, commentCount, onSelectDay } = props;
  const { step, media } = page;
  const { t } = useTranslation(['story', 'comments']);
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  // A text page on a small screen needs the second line for its text.
  const titleLineCount = isNarrow && !media ? 1 : 2;

  return (
    <View
      style={[
        styles.footer,
        { bottom: Math.max(0, insets.bottom - spacing.lg) },
      ]}
    >
      <View style={styles.caption}>
        <View style={styles.titles}>
          {authorName !== null && (
            <Text
              variant="caption"
              weight="medium"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              color={colors.onDarkSecondary}
            >
              {t('byAuthor', { name: authorName })}
            </Text>
          )}
          {step.placeName ? (
            <Text
              variant="title"
              color={colors.onDark}
              numberOfLines={titleLineCount}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {step.placeName}
            </Text>
          ) : null}
        </View>
        {media && step.text !== '' && (
          <ExcerptText
            text={step.text}
            referenceLength={CAPTION_LENGTH}
            onReadMore={props.onReadMore}
          />
        )}
      </View>
      <View style={styles.actions}>
        <Touchable onPress={props.onOpenComments} style={styles.comments}>
          <MessageCircle size={20} color={colors.onDark} />
          <Text
            variant="secondary"
            weight="semiBold"
            color={colors.onDark}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {commentCount === null
              ? t('comments:title')
              : t('commentCount', { count: commentCount })}
          </Text>
        </Touchable>
        {step.position && (
          <IconButton
            variant="onPhoto"
            icon={MapPin}
            accessibilityLabel={t('showOnMap')}
            onPress={props.onShowOnMap}
            style={styles.mapButton}
          />
        )}
      </View>
      <View style={styles.dayLinks}>
        <DayLink
          direction="previousDay"
          day={props.previousDay}
          onSelect={onSelectDay}
        />
        <DayLink
          direction="nextDay"
          day={props.nextDay}
          onSelect={onSelectDay}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  caption: { gap: 6, paddingBottom: spacing.lg, pointerEvents: 'box-none' },
  titles: { pointerEvents: 'none' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  comments: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkControl,
  },
  mapButton: { backgroundColor: colors.onDarkControl },
  dayLinks: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  dayLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
