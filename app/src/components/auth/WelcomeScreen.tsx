import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AuthScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { AppText, Banner, Button, Card, Screen } from '../ui';
import { IconListItem } from './components/IconListItem';
import { Logo } from './components/Logo';
import { SupportLink } from './components/SupportLink';
import { useSignIn } from './hooks/useSignIn';

const FEATURES = [
  { name: 'advance', icon: Wallet },
  { name: 'bills', icon: ReceiptText },
  { name: 'guidance', icon: Lightbulb },
] as const;

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'errors']);
  const { signOutReason } = useSignIn();

  return (
    <Screen
      variant="fullScreen"
      footer={
        <>
          <Button
            label={t('welcome.signInWithSms')}
            onPress={() => navigation.navigate('SmsSignIn')}
          />
          <Button
            label={t('welcome.signInWithPassword')}
            variant="secondary"
            onPress={() => navigation.navigate('PasswordSignIn')}
          />
        </>
      }
    >
      {signOutReason && signOutReason !== 'requested' && (
        <Banner
          tone={signOutReason === 'accountDeleted' ? 'success' : 'warning'}
          message={t(
            signOutReason === 'expired'
              ? 'errors:UNAUTHENTICATED'
              : `welcome.signOutReasons.${signOutReason}`
          )}
        />
      )}
      <View style={styles.introduction}>
        <Logo large />
        <AppText variant="subtitle" role="heading" centered>
          {t('welcome.headline')}
        </AppText>
        <AppText color="secondaryText" centered>
          {t('welcome.summary')}
        </AppText>
      </View>
      <Card>
        {FEATURES.map(({ name, icon }) => (
          <IconListItem
            key={name}
            icon={icon}
            label={t(`welcome.features.${name}.label`)}
            description={t(`welcome.features.${name}.description`)}
          />
        ))}
      </Card>
      <SupportLink />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
