import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { colors } from '../../../theme/tokens';
import { useExcerpt } from '../hooks/useExcerpt';

interface ExcerptTextProps extends Pick<
  ComponentProps<typeof Text>,
  'variant' | 'weight' | 'align' | 'style'
> {
  text: string;
  referenceLength: number;
  onReadMore(): void;
}

/** White text that ends in a "more" link when it is too long for the screen. */
export function ExcerptText({
  text,
  referenceLength,
  onReadMore,
  ...textProps
}: ExcerptTextProps) {
  const { t } = useTranslation('story');
  const excerpt = useExcerpt(text, referenceLength);

  if (!excerpt.isTruncated) {
    return (
      <View style={styles.transparentToTouch}>
        <Text {...textProps} color={colors.onDark}>
          {excerpt.text}
        </Text>
      </View>
    );
  }
  return (
    <Touchable accessibilityHint={t('readMore')} onPress={onReadMore}>
      <Text {...textProps} color={colors.onDark}>
        {t('excerpt', { text: excerpt.text })}
        <Text {...textProps} weight="bold" color={colors.onDark}>
          {t('more')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  transparentToTouch: { pointerEvents: 'none' },
});
