import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { formatCode } from '../../../domain/links';
import { formatServerHost } from '../../../domain/serverHost';
import { colors, radii, spacing } from '../../../theme/tokens';

/** A longer code would wrap on a small phone. */
const MAX_HEADING_LENGTH = 12;

interface CodeBlockProps {
  code: string;
  serverUrl: string;
}

/** The two values that the connect form asks for. */
export function CodeBlock({ code, serverUrl }: CodeBlockProps) {
  const { t } = useTranslation('devices');

  return (
    <View style={styles.block}>
      <Text
        selectable
        variant={code.length > MAX_HEADING_LENGTH ? 'headline' : 'heading'}
        align="center"
        style={styles.code}
      >
        {formatCode(code)}
      </Text>
      <Text variant="secondary" color={colors.textSecondary} align="center">
        {t('code.server', { host: formatServerHost(serverUrl) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  code: { fontVariant: ['tabular-nums'] },
});
