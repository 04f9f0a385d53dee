export { v4 as createId } from 'uuid';

export type { RestoreReport, ServerInfo, Session, Settings } from '../store';
export type { Account as TripAccess } from './accounts/Accounts';
export { getAlbumDirectory, getAlbumPath, getAlbumStem } from './media/paths';
export { createServerPushChannel } from './notifications/serverPushChannel';
export { getSyncClient, type SyncClient } from './SyncClient';
export type * from './types';
