import { useMutation } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useState } from 'react';

import { showErrorToast } from '../../../components';
import { requireApi } from '../../../components/remote';
import { useSession, useSessionApi } from '../../../hooks';

/** Requests a code and opens its sheet. The code is held in memory only. */
export function useCodeSheet<Reply extends object, Input = void>(
  requestCode: (api: AxiosInstance, input: Input) => Promise<Reply>,
  onClosed: () => unknown,
) {
  const api = useSessionApi();
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  // Outlives the mutation's data, so that the sheet stays open during a renewal.
  const [reply, setReply] = useState<Reply>();
  const { variables, isPending, mutate } = useMutation({
    mutationFn: (input: Input) => requestCode(requireApi(api), input),
    onSuccess: data => {
      setReply(data);
      setIsOpen(true);
    },
    onError: showErrorToast,
    gcTime: 0,
  });

  function onClose() {
    setIsOpen(false);
    onClosed();
  }

  return {
    createCode: mutate,
    isPending,
    input: variables,
    sheetProps:
      reply && session
        ? {
            ...reply,
            serverUrl: session.serverUrl,
            isOpen,
            isRenewing: isPending,
            onRenew: () => mutate(variables as Input),
            onClose,
          }
        : null,
  };
}
