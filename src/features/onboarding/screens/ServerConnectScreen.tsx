import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '../../../components';
import { formatCode, parseServerUrl } from '../../../domain/links';
import { formatServerHost } from '../../../domain/serverHost';
import {
  useExpiredSession,
  useOutboxEntries,
  useSession,
  useSettings,
  useSyncClient,
} from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { describeConnectError } from '../errorMessages';
import { connectSchema, type ConnectValues } from '../formRules';
import { useServerCheck } from '../hooks/queries';
import {
  ServerConnectView,
  type ConnectMode,
} from './ServerConnectScreen.view';

function useConnectMode(): ConnectMode {
  const session = useSession();
  const expiredSession = useExpiredSession();
  const signedOutMode = expiredSession ? 'expired' : 'first';
  // Fixed at mount, so that the title stays while the screen leaves.
  const [mode] = useState<ConnectMode>(session ? 'invite' : signedOutMode);
  return mode;
}

export function ServerConnectScreen({
  navigation,
  route: { params },
}: RootScreenProps<'ServerConnect'>) {
  const { t } = useTranslation('onboarding');
  const client = useSyncClient();
  const confirm = useConfirm();
  const mode = useConnectMode();
  const { displayName } = useSettings();
  const session = useSession();
  const expiredSession = useExpiredSession();
  const currentSession = session ?? expiredSession;
  const currentUrl = currentSession?.serverUrl;
  const hasUnsentWork = useOutboxEntries().some(entry => entry.isAuthored);

  const form = useForm({
    resolver: zodResolver(connectSchema),
    defaultValues: { serverUrl: currentUrl ?? '', code: '', name: displayName },
  });
  const { clearErrors, getValues, reset, setError } = form;
  const [checkedUrl, setCheckedUrl] = useState(currentUrl ?? null);
  const serverCheck = useServerCheck(checkedUrl);

  useEffect(() => {
    if (params?.serverUrl) {
      const code = formatCode(params.code ?? '');
      reset({ ...getValues(), serverUrl: params.serverUrl, code });
      setCheckedUrl(params.serverUrl);
    }
  }, [params, getValues, reset]);

  useEffect(() => {
    if (serverCheck.error) {
      const { field, message } = describeConnectError(serverCheck.error);
      setError(field, { message });
    } else if (serverCheck.data?.isOutdated === false) {
      clearErrors('serverUrl');
    }
  }, [serverCheck.error, serverCheck.data, clearErrors, setError]);

  function checkServerUrl() {
    const result = parseServerUrl(getValues('serverUrl'));
    setCheckedUrl(result.ok ? result.value : null);
  }

  async function confirmServerChange(serverUrl: string): Promise<boolean> {
    if (currentUrl === undefined || currentUrl === serverUrl) {
      return true;
    }
    return confirm({
      title: t('connect.switchServer.title', {
        host: formatServerHost(serverUrl),
      }),
      message: t('connect.switchServer.message', {
        host: formatServerHost(currentUrl),
      }),
      confirmLabel: t('connect.switchServer.confirm'),
      isDestructive: true,
    });
  }

  function confirmServerMove(
    serverUrl: string,
    previousUrl: string,
  ): Promise<boolean> {
    return confirm({
      title: t('connect.serverMove.title'),
      message: t('connect.serverMove.message', {
        host: formatServerHost(serverUrl),
        previousHost: formatServerHost(previousUrl),
      }),
      confirmLabel: t('connect.serverMove.confirm'),
      isDestructive: true,
    });
  }

  async function connect({ serverUrl, code, name }: ConnectValues) {
    if (!(await confirmServerChange(serverUrl))) {
      return;
    }
    setCheckedUrl(serverUrl);
    try {
      const { userId } = await client.session.connect({
        serverUrl,
        code,
        name: name || undefined,
        confirmServerMove: previousUrl =>
          confirmServerMove(serverUrl, previousUrl),
      });
      if (currentSession && currentSession.userId !== userId && hasUnsentWork) {
        showToast(t('connect.otherUser', { name: currentSession.name }));
      }
    } catch (error) {
      const { field, message } = describeConnectError(error);
      setError(field, { message });
      return;
    }
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <ServerConnectView
      mode={mode}
      control={form.control}
      server={serverCheck.data}
      isCheckingServer={serverCheck.isFetching}
      isSubmitting={form.formState.isSubmitting}
      onServerUrlChange={() => {
        setCheckedUrl(null);
        clearErrors('serverUrl');
      }}
      onServerUrlBlur={checkServerUrl}
      onFocusField={form.setFocus}
      onSubmit={form.handleSubmit(connect)}
      onScan={() => navigation.navigate('QrScan')}
      onShowUpdateGuide={version =>
        navigation.navigate('UpdateServer', { version })
      }
      onBack={navigation.goBack}
    />
  );
}
