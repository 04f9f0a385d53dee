export { NotificationOffer } from './components/NotificationOffer';
export { useNotificationPresses } from './hooks/useNotificationPresses';
export { usePermissionPromptOnJoin } from './hooks/usePermissionPromptOnJoin';
export { NotificationsScreen } from './screens/NotificationsScreen';
export { startSystemNotifications } from './systemNotifications';
