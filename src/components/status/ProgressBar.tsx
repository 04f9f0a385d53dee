import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type Tone } from '../../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  tone?: Tone;
  accessibilityLabel: string;
}

export function ProgressBar({
  fraction,
  tone = 'primary',
  accessibilityLabel,
}: ProgressBarProps) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: tones[tone].text },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTrack,
  },
  fill: { height: 6, borderRadius: radii.pill },
});
