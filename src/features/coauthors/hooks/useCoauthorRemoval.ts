import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { removeAuthor } from '../../../api';
import { showErrorToast, showToast, useConfirm } from '../../../components';
import { requireApi } from '../../../components/remote';
import type { TripAuthor } from '../../../domain/types';
import { useSyncClient, useTripApi } from '../../../hooks';

export function useCoauthorRemoval(tripId: string) {
  const { t } = useTranslation(['coauthors', 'common']);
  const client = useSyncClient();
  const api = useTripApi(tripId);
  const confirm = useConfirm();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ id }: TripAuthor) =>
      removeAuthor(requireApi(api), tripId, id),
    onSuccess: (_reply, { name }) => showToast(t('removal.done', { name })),
    onError: showErrorToast,
    onSettled: () => client.trips.refreshTrip(tripId),
  });

  async function removeCoauthor(author: TripAuthor) {
    const isConfirmed = await confirm({
      title: t('removal.title', { name: author.name }),
      message: t('removal.message', { name: author.name }),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(author);
    }
  }

  return { removeCoauthor, pendingAuthor: isPending ? variables : undefined };
}
