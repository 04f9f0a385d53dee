import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import {
  ApiError,
  deleteEmailSubscription,
  type EmailSubscription,
  getEmailSubscription,
  saveEmailSubscription,
  toApiError,
} from '../../../api';

const NO_SUBSCRIPTION: EmailSubscription = { email: null, isConfirmed: false };
// The link may be opened on another device, which sends no event to this one.
const CONFIRMATION_POLL_INTERVAL_MS = 5_000;

export type EmailState =
  | { status: 'loading' }
  | { status: 'error'; error: ApiError }
  | { status: 'off' }
  | { status: 'pending'; email: string; wasResent: boolean }
  | { status: 'confirmed'; email: string };

export interface EmailSubscriptionControls {
  state: EmailState;
  /** The failure of the last `subscribe` or `unsubscribe`. */
  error: ApiError | null;
  isBusy: boolean;
  subscribe(email: string): void;
  unsubscribe(): void;
  reload(): void;
}

function requireApi(api: AxiosInstance | null): AxiosInstance {
  if (!api) {
    throw new ApiError('link_revoked', 'The trip has no follower credential');
  }
  return api;
}

/** The browser reader uses this hook too, so it imports nothing from React Native. */
export function useEmailSubscription(
  api: AxiosInstance | null,
  followerId: string | null,
): EmailSubscriptionControls {
  const queryClient = useQueryClient();
  const queryKey = ['emailSubscription', followerId];
  const query = useQuery({
    queryKey,
    queryFn: () => getEmailSubscription(requireApi(api)),
    refetchInterval: ({ state: { data } }) =>
      data?.email && !data.isConfirmed ? CONFIRMATION_POLL_INTERVAL_MS : false,
  });
  const mutation = useMutation({
    async mutationFn({ email }: { email: string | null; isRepeat?: boolean }) {
      if (email !== null) {
        return saveEmailSubscription(requireApi(api), email);
      }
      await deleteEmailSubscription(requireApi(api));
      return NO_SUBSCRIPTION;
    },
    async onSuccess(subscription) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, subscription);
    },
  });

  function getState(): EmailState {
    if (!query.data) {
      return query.error
        ? { status: 'error', error: toApiError(query.error) }
        : { status: 'loading' };
    }
    const { email, isConfirmed } = query.data;
    if (email === null) {
      return { status: 'off' };
    }
    const wasResent = Boolean(mutation.data && mutation.variables?.isRepeat);
    return isConfirmed
      ? { status: 'confirmed', email }
      : { status: 'pending', email, wasResent };
  }

  return {
    state: getState(),
    error: mutation.error && toApiError(mutation.error),
    isBusy: mutation.isPending,
    subscribe: email =>
      mutation.mutate({ email, isRepeat: email === query.data?.email }),
    unsubscribe: () => mutation.mutate({ email: null }),
    reload: () => query.refetch(),
  };
}
