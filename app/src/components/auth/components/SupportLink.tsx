import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useExternalLink } from '../../../hooks/useExternalLink';
import { useSettings } from '../../../hooks/useSettings';
import { InlineError, TextLink } from '../../ui';

export function SupportLink() {
  const { t } = useTranslation('auth');
  const { supportUrl } = useSettings();
  const { openLink, hasFailed } = useExternalLink(supportUrl);

  return (
    <View style={styles.container}>
      <TextLink label={t('support.action')} centered onPress={openLink} />
      {hasFailed && (
        <InlineError message={t('support.failure', { supportUrl })} centered />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 'auto' },
});
