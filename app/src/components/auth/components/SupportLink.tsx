import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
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
    <View style={styles.container}>
      <TextLink label={t('support.action')} centered onPress={openSupport} />
      {hasFailed && (
        <InlineError message={t('support.failure', { supportUrl })} centered />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 'auto' },
});
