import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, useConfirm } from '../../../components';
import { useOutboxEntries, useSyncClient } from '../../../hooks';
import { summarizeUnsentWork } from '../../outbox';

/** Returns a function that names any unsent work, asks, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const client = useSyncClient();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const unsentEntries = useOutboxEntries().filter(entry => entry.isAuthored);

  return async () => {
    const hasUnsentWork = unsentEntries.length > 0;
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: hasUnsentWork
        ? t('signOut.unsentMessage', {
            summary: summarizeUnsentWork(unsentEntries),
          })
        : t('signOut.message'),
      confirmLabel: t(
        hasUnsentWork ? 'signOut.confirmUnsent' : 'signOut.action',
      ),
      isDestructive: true,
    });
    if (isConfirmed) {
      await client.session.signOut().catch(showErrorToast);
      queryClient.clear();
    }
  };
}
