import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useExternalLink } from '../../../hooks/useExternalLink';
import { useSettings } from '../../../hooks/useSettings';
import { spacing } from '../../../theme';
import { Button, InlineError } from '../../ui';

/** For a card whose main action is to contact support. */
export function SupportButton() {
  const { t } = useTranslation('auth');
  const { supportUrl } = useSettings();
  const { openLink, hasFailed } = useExternalLink(supportUrl);

  return (
    <View style={styles.container}>
      <Button label={t('support.action')} onPress={openLink} />
      {hasFailed && (
        <InlineError message={t('support.failure', { supportUrl })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.xs },
});
