import { toApiError } from '../../../api';
import { useNetworkState, useServerInfo } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { useServerStatus } from '../hooks/queries';
import { ServerStatusView } from './ServerStatusScreen.view';

export function ServerStatusScreen({
  navigation,
}: RootScreenProps<'ServerStatus'>) {
  const server = useServerInfo();
  const status = useServerStatus();
  const { isConnected } = useNetworkState();

  return (
    <ServerStatusView
      server={server}
      status={status.data}
      isLoading={status.isLoading}
      isOffline={!isConnected}
      errorCode={status.error ? toApiError(status.error).code : null}
      onRetry={() => status.refetch()}
      onShowUpdateGuide={version =>
        navigation.navigate('UpdateServer', { version })
      }
      onBack={navigation.goBack}
    />
  );
}
