export * from './clients';
export * from './createFakeServices';
export { FakePushChannel } from './notifications';
