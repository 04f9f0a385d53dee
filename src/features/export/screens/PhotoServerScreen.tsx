import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '../../../components';
import { useNetworkState } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { usePhotoServerConnection } from '../hooks/usePhotoServerConnection';
import { usePhotoServerForm } from '../hooks/usePhotoServerForm';
import { toFailure } from '../jobs/failures';
import { formatFailure } from '../labels';
import { PhotoServerView } from './PhotoServerScreen.view';

export function PhotoServerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoServer'>) {
  const { t } = useTranslation(['export', 'common']);
  const confirm = useConfirm();
  const { isConnected } = useNetworkState();
  const { connection, state } = usePhotoServerConnection();
  const savedConfig = 'config' in state ? state.config : null;
  const { isDirty, ...form } = usePhotoServerForm(connection, savedConfig);

  usePreventRemove(isDirty, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('settings.discardTitle'),
      message: t('settings.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  // A key without the optional permission keeps the screen open for its warning.
  const { connectionInfo } = form;
  const closesOnSave = route.params?.closesOnSave;
  useEffect(() => {
    if (closesOnSave && connectionInfo?.canUpdateAssets) {
      showToast(t('settings.connected', connectionInfo.version), 'success');
      navigation.goBack();
    }
  }, [closesOnSave, connectionInfo, navigation, t]);

  async function removeServer() {
    const isConfirmed = await confirm({
      title: t('settings.removeTitle'),
      message: t('settings.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await connection.removeConfig().then(
        () => showToast(t('settings.removed')),
        error => showToast(formatFailure(toFailure(error)), 'danger'),
      );
    }
  }

  return (
    <PhotoServerView
      {...form}
      status={state.status}
      isOffline={!isConnected}
      onReload={() => connection.loadConfig()}
      onRemove={removeServer}
      onBack={navigation.goBack}
    />
  );
}
