export { AlertSync } from './AlertSync';
export { NotificationPermissionBanner } from './components/NotificationPermissionBanner';
export { useNotificationPermission } from '../../hooks/useNotificationPermission';
