export * from './accounts';
export { createApi, formatAuthorization, type Credential } from './client';
export * from './errors';
export * from './followers';
export * from './media';
export * from './notifications';
export * from './steps';
export * from './trips';
export type * from './types';
