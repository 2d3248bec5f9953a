import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import type { AppScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { Logo, SignOutLink, SupportLink } from '../auth';
import {
  AppText,
  Banner,
  Button,
  QueryPlaceholder,
  Screen,
  ScreenTitle,
  TextLink,
} from '../ui';
import { EmploymentList } from './components/EmploymentList';
import { LinkEmploymentButton } from './components/LinkEmploymentButton';
import { NewPhoneCard } from './components/NewPhoneCard';
import { PayrollIdentityCard } from './components/PayrollIdentityCard';
import { useEmploymentSelection } from './hooks/useEmploymentSelection';

export function EmployerLinkScreen({
  navigation,
}: AppScreenProps<'EmployerLink'>) {
  const { t } = useTranslation(['employment', 'profile']);
  const { signOut } = useSession();
  const selection = useEmploymentSelection();
  const { account, matchQuery, employments } = selection;
  const hasMatch = employments.length > 0;
  const hasLostEmployment = account?.hasLostEmployment;
  const noMatchReason = hasLostEmployment ? 'lost' : 'notPartner';

  return (
    <Screen
      variant="fullScreen"
      onRefresh={matchQuery.refetch}
      footer={
        hasMatch ? (
          <LinkEmploymentButton
            label={t('link.submit')}
            selection={selection}
          />
        ) : (
          !matchQuery.isLoading && (
            <Button
              label={t('notPartner.openGuidance')}
              icon={Lightbulb}
              variant={hasLostEmployment ? 'secondary' : 'primary'}
              onPress={() => navigation.navigate('MainTabs')}
            />
          )
        )
      }
    >
      <View style={styles.header}>
        <Logo />
        <SignOutLink onConfirm={() => signOut('requested')} />
      </View>
      {!matchQuery.data && <QueryPlaceholder query={matchQuery} />}
      {hasMatch && (
        <>
          <ScreenTitle title={t('link.title')} />
          {hasLostEmployment && (
            <Banner tone="warning" message={t('lost.otherEmployer')} />
          )}
          <AppText color="secondaryText">
            {t(
              employments.length === 1 ? 'link.oneMatch' : 'link.severalMatches'
            )}
          </AppText>
          <EmploymentList selection={selection} />
        </>
      )}
      {matchQuery.data && !hasMatch && (
        <>
          <ScreenTitle title={t(`${noMatchReason}.title`)} />
          <AppText color="secondaryText">
            {t(`${noMatchReason}.message`)}
          </AppText>
          {hasLostEmployment && <NewPhoneCard />}
          <PayrollIdentityCard
            title={t(`${noMatchReason}.identityTitle`)}
            selection={selection}
          />
        </>
      )}
      <View style={styles.links}>
        <SupportLink />
        <TextLink
          label={t('profile:deletion.action')}
          color="secondaryText"
          centered
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  links: { marginTop: 'auto' },
});
