export * from './appStores';
export { loadInstallationId } from './installation';
export { PersistedStore } from './PersistedStore';
export * from './records';
export * from './scopedKeys';
export { SerialQueue } from './SerialQueue';
