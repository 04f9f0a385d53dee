import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast, useConfirm } from '../../../components';
import { useCacheByteSize, useSettings, useSyncClient } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { OfflineCacheView } from './OfflineCacheScreen.view';

export function OfflineCacheScreen({
  navigation,
}: RootScreenProps<'OfflineCache'>) {
  const { t } = useTranslation('settings');
  const client = useSyncClient();
  const confirm = useConfirm();
  const byteSize = useCacheByteSize();
  const settings = useSettings();

  async function clearCache() {
    const isConfirmed = await confirm({
      title: t('cache.clearTitle'),
      message: t('cache.clearMessage'),
      confirmLabel: t('cache.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await client.media
        .clearCache()
        .then(() => showToast(t('cache.cleared'), 'success'), showErrorToast);
    }
  }

  return (
    <OfflineCacheView
      byteSize={byteSize}
      byteLimit={settings.cacheByteLimit}
      onLimitChange={cacheByteLimit =>
        client.settings.updateSettings({ cacheByteLimit }).catch(showErrorToast)
      }
      onClear={clearCache}
      onBack={navigation.goBack}
    />
  );
}
