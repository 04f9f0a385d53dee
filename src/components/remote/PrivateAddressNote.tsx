import { useTranslation } from 'react-i18next';

import { isPrivateHost, parseHttpUrl } from '../../domain/urls';
import { colors } from '../../theme/tokens';
import { Text } from '../basics/Text';

/** Renders only when `url` cannot be opened from the internet. */
export function PrivateAddressNote({ url }: { url: string }) {
  const { t } = useTranslation();
  const host = parseHttpUrl(url)?.host;

  if (host === undefined || !isPrivateHost(host)) {
    return null;
  }
  return (
    <Text variant="caption" color={colors.textMuted} align="center">
      {t('privateAddress')}
    </Text>
  );
}
