export * from './accountHooks';
export * from './mediaHooks';
export * from './outboxHooks';
export { SyncProvider } from './SyncProvider';
export * from './tripHooks';
export { useSyncClient } from './useSyncClient';
