import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { getProfile, listDevices, revokeDevice } from '../../../api';
import { showErrorToast } from '../../../components';
import { requireApi } from '../../../components/remote';
import { useSession, useSessionApi } from '../../../hooks';

const queryKeys = {
  devices: (userId?: string) => ['devices', userId],
  profile: (userId?: string) => ['profile', userId],
};

/** Fetches whenever `isVisible` turns true, for a tab that stays mounted. */
export function useDevices(isVisible = true) {
  const api = useSessionApi();
  return useQuery({
    queryKey: queryKeys.devices(useSession()?.userId),
    queryFn: api ? () => listDevices(api) : skipToken,
    subscribed: isVisible,
  });
}

export function useProfile(isEnabled = true) {
  const api = useSessionApi();
  return useQuery({
    queryKey: queryKeys.profile(useSession()?.userId),
    queryFn: api ? () => getProfile(api) : skipToken,
    enabled: isEnabled,
  });
}

export function useDeviceRevocation() {
  const api = useSessionApi();
  const userId = useSession()?.userId;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (deviceId: string) => revokeDevice(requireApi(api), deviceId),
    onError: showErrorToast,
    // The profile changes when the recovery code came from that device.
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.devices(userId) }),
        queryClient.invalidateQueries({ queryKey: queryKeys.profile(userId) }),
      ]),
  });
}
