export * from './appStores';
export { loadInstallationId } from './installation';
export { PersistedStore } from './PersistedStore';
export * from './records';
export { SerialQueue } from './SerialQueue';
