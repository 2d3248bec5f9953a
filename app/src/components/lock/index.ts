export { AppLockProvider } from './AppLockProvider';
