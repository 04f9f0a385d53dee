import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FontScaleLimit,
  Landscape,
  MediaImage,
  Touchable,
} from '../../../components';
import type { StoryPage } from '../../../domain/storyPages';
import { colors, illustrationColors, spacing } from '../../../theme/tokens';
import { BlurredBackdrop } from './BlurredBackdrop';
import { ExcerptText } from './ExcerptText';

const TEXT_PAGE_LENGTH = 215;

interface StoryPageContentProps {
  page: StoryPage;
  title: string;
  resizeMode: 'cover' | 'contain';
  /** The player; only the page on screen has one. */
  video: ReactNode;
  onPrevious?(): void;
  onNext?(): void;
  onToggleSound(): void;
  onReadMore(): void;
}

export function StoryPageContent({
  page: { step, media },
  title,
  resizeMode,
  video,
  onPrevious,
  onNext,
  onToggleSound,
  onReadMore,
}: StoryPageContentProps) {
  const { t } = useTranslation('story');

  return (
    <FontScaleLimit>
      <View style={styles.page}>
        {media ? (
          <>
            <BlurredBackdrop tripId={step.tripId} media={media} />
            <MediaImage
              tripId={step.tripId}
              mediaId={media.id}
              variant="preview"
              resizeMode={resizeMode}
              hasPlaceholderLabel
              accessibilityLabel={t(media.kind, { title })}
              style={styles.picture}
            />
          </>
        ) : (
          <Landscape isNight />
        )}
        <View style={styles.tapZones}>
          <Touchable
            accessibilityLabel={t('previous')}
            disabled={!onPrevious}
            onPress={onPrevious}
            style={styles.edgeZone}
          />
          {/* The header's sound button does the same for screen readers. */}
          <Touchable
            testID="story-center"
            accessible={false}
            accessibilityRole="none"
            disabled={!video}
            onPress={onToggleSound}
            style={styles.centerZone}
          />
          <Touchable
            accessibilityLabel={t('next')}
            disabled={!onNext}
            onPress={onNext}
            style={styles.edgeZone}
          />
        </View>
        {video}
        {!media && step.text !== '' && (
          <View style={styles.note}>
            <Quote
              size={28}
              color={illustrationColors.sunStrong}
              fill={illustrationColors.sunStrong}
            />
            <ExcerptText
              text={step.text}
              referenceLength={TEXT_PAGE_LENGTH}
              variant="heading"
              weight="medium"
              style={styles.noteText}
              onReadMore={onReadMore}
            />
          </View>
        )}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  picture: { ...StyleSheet.absoluteFill, backgroundColor: colors.transparent },
  tapZones: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  edgeZone: { flex: 3 },
  centerZone: { flex: 4 },
  note: {
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingBottom: '22%',
    pointerEvents: 'box-none',
  },
  noteText: { lineHeight: 32 },
});
