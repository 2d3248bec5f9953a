import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSettings } from '../../../hooks/useSettings';
import { InlineError, TextLink } from '../../ui';

export function SupportLink() {
  const { t } = useTranslation('auth');
  const { supportUrl } = useSettings();
  const [hasFailed, setHasFailed] = useState(false);

  async function openSupport() {
    try {
      await Linking.openURL(supportUrl);
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <>
      <TextLink label={t('support.action')} centered onPress={openSupport} />
      {hasFailed && (
        <InlineError message={t('support.failure', { supportUrl })} centered />
      )}
    </>
  );
}
