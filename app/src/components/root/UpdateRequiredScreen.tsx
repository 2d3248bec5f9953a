import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useExternalLink } from '../../hooks/useExternalLink';
import { useSettings } from '../../hooks/useSettings';
import { APP_VERSION } from '../../services/appVersion';
import { Logo, SupportLink } from '../auth';
import {
  Button,
  EmptyState,
  InlineError,
  Screen,
  useAnnouncement,
} from '../ui';

interface UpdateRequiredScreenProps {
  onRetry: () => void;
}

export function UpdateRequiredScreen({ onRetry }: UpdateRequiredScreenProps) {
  const { t } = useTranslation('ui');
  const { storeUrl } = useSettings();
  const { openLink, hasFailed } = useExternalLink(storeUrl);
  useAnnouncement(t('update.title'));

  return (
    <Screen
      variant="fullScreen"
      footer={
        <>
          {hasFailed && (
            <InlineError message={t('update.storeFailure')} centered />
          )}
          <Button label={t('update.openStore')} onPress={openLink} />
          <Button label={t('retry')} variant="secondary" onPress={onRetry} />
        </>
      }
    >
      <Logo />
      <EmptyState
        icon={Download}
        title={t('update.title')}
        message={t('update.message', { version: APP_VERSION })}
      />
      <SupportLink />
    </Screen>
  );
}
