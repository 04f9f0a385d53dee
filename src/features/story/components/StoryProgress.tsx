import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../../../theme/tokens';

/** More segments than this would be dots, so they merge into one bar. */
const MAX_SEGMENT_COUNT = 20;

interface StoryProgressProps {
  pageCount: number;
  pageIndex: number;
  /** Null for a page without a video, whose segment is full. */
  playedFraction: SharedValue<number> | null;
}

interface SegmentProps extends StoryProgressProps {
  firstPageIndex: number;
}

function Segment(props: SegmentProps) {
  const { firstPageIndex, pageCount, pageIndex, playedFraction } = props;
  const fillStyle = useAnimatedStyle(() => {
    const position = pageIndex + (playedFraction ? playedFraction.value : 1);
    const fraction = clamp((position - firstPageIndex) / pageCount, 0, 1);
    return { transform: [{ scaleX: fraction }] };
  });
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

export function StoryProgress(props: StoryProgressProps) {
  const { pageCount, pageIndex } = props;
  const { t } = useTranslation('story');
  const segmentCount = pageCount > MAX_SEGMENT_COUNT ? 1 : pageCount;

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('position', {
        current: pageIndex + 1,
        total: pageCount,
      })}
      style={styles.row}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <Segment
          {...props}
          key={index}
          firstPageIndex={index}
          pageCount={pageCount / segmentCount}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  track: {
    flex: 1,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkTrack,
    overflow: 'hidden',
  },
  fill: { flex: 1, backgroundColor: colors.onDark, transformOrigin: 'left' },
});
