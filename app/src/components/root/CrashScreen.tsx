import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { QUERY_CACHE_KEY } from '../../services/queryPersistence';
import { clearStoredSession } from '../../services/session/sessionStorage';
import { SignOutLink, SupportLink } from '../auth';
import { Button, EmptyState, Screen } from '../ui';

interface CrashScreenProps {
  onRestart: () => void;
}

export function CrashScreen({ onRestart }: CrashScreenProps) {
  const { t } = useTranslation('common');
  const services = useServices();

  // Cached data that caused the crash would cause it again.
  const handleRestart = () =>
    services.keyValueStore
      .removeItem(QUERY_CACHE_KEY)
      .then(onRestart, onRestart);
  // A token store entry that cannot be decrypted fails every restart until it is cleared.
  const handleSignOut = () => clearStoredSession(services).then(onRestart);

  return (
    <Screen
      variant="fullScreen"
      footer={
        <>
          <Button label={t('crash.restart')} onPress={handleRestart} />
          <SupportLink />
          <SignOutLink onConfirm={handleSignOut} />
        </>
      }
    >
      <EmptyState
        icon={CircleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Screen>
  );
}
