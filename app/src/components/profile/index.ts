export { AccountDeletionScreen } from './AccountDeletionScreen';
export { AccountPlaceholderScreen } from './AccountPlaceholderScreen';
export { CredentialsScreen } from './CredentialsScreen';
export { PrivacyScreen } from './PrivacyScreen';
export { ProfileScreen } from './ProfileScreen';
