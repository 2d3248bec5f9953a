export { AlertSync } from './AlertSync';
export { NotificationPermissionBanner } from './components/NotificationPermissionBanner';
