import { useTranslation } from 'react-i18next';

import {
  createDeviceCode,
  createRecoveryCode,
  type Device,
} from '../../../api';
import { showToast, useConfirm } from '../../../components';
import {
  useCurrentTimeMs,
  useRefresh,
  useRequestProblem,
} from '../../../components/remote';
import type { RootScreenProps } from '../../../navigation/types';
import { RecoveryCodeSheet } from '../components/RecoveryCodeSheet';
import { SignInCodeSheet } from '../components/SignInCodeSheet';
import { useDeviceRevocation, useDevices, useProfile } from '../hooks/queries';
import { useCodeSheet } from '../hooks/useCodeSheet';
import { DevicesView } from './DevicesScreen.view';

export function DevicesScreen({ navigation }: RootScreenProps<'Devices'>) {
  const { t } = useTranslation('devices');
  const confirm = useConfirm();
  const nowMs = useCurrentTimeMs();
  const devices = useDevices();
  const profile = useProfile();
  const devicesProblem = useRequestProblem(devices);
  const profileProblem = useRequestProblem(profile);
  const revocation = useDeviceRevocation();
  const deviceCode = useCodeSheet(createDeviceCode, devices.refetch);
  const recovery = useCodeSheet(createRecoveryCode, profile.refetch);
  const refresh = useRefresh(() =>
    Promise.all([devices.refetch(), profile.refetch()]),
  );
  const hasRecoveryCode = profile.data?.hasRecoveryCode;

  async function revokeDevice({ id, name }: Device) {
    const isConfirmed = await confirm({
      title: t('revoke.title', { name }),
      message: t('revoke.message'),
      confirmLabel: t('list.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate(id, {
        onSuccess: () => showToast(t('revoke.done', { name })),
      });
    }
  }

  async function requestRecoveryCode() {
    const isConfirmed =
      !hasRecoveryCode ||
      (await confirm({
        title: t('recovery.replaceTitle'),
        message: t('recovery.replaceMessage'),
        confirmLabel: t('recovery.replaceConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      recovery.createCode();
    }
  }

  return (
    <>
      <DevicesView
        {...refresh}
        devices={devices.data}
        hasRecoveryCode={hasRecoveryCode}
        problem={devicesProblem ?? profileProblem}
        nowMs={nowMs}
        revokingDeviceId={
          revocation.isPending ? revocation.variables : undefined
        }
        isAddingDevice={deviceCode.isPending}
        isCreatingRecoveryCode={recovery.isPending}
        onRevoke={revokeDevice}
        onAddDevice={() => deviceCode.createCode()}
        onCreateRecoveryCode={requestRecoveryCode}
        onBack={navigation.goBack}
      />
      {deviceCode.sheetProps && (
        <SignInCodeSheet
          {...deviceCode.sheetProps}
          title={t('add.action')}
          instructions={t('add.instructions')}
        />
      )}
      {recovery.sheetProps && <RecoveryCodeSheet {...recovery.sheetProps} />}
    </>
  );
}
