import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../../platform/ServicesContext';
import { getExporter } from '../Exporter';
import type {
  ConnectionState,
  PhotoServerConnection,
} from '../photoServer/PhotoServerConnection';

export function usePhotoServerConnection(): {
  connection: PhotoServerConnection;
  state: ConnectionState;
} {
  const { connection } = getExporter(useServices());

  useEffect(() => {
    void connection.loadConfig();
  }, [connection]);

  return { connection, state: useStore(connection.store) };
}

/** The last known state, for a settings row. It never contacts the server. */
export function usePhotoServerStatusLabel(): string | undefined {
  const { t } = useTranslation('export');
  const { status } = usePhotoServerConnection().state;

  return status === 'loading'
    ? undefined
    : t(`photoServer.rowStatus.${status}`);
}
