import Building2 from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useRefetchOnScreenFocus } from '../../hooks/useRefetchOnScreenFocus';
import type { TabScreenProps } from '../../navigation/routes';
import { CpfPixKeyOffer } from '../advance';
import { NotificationPermissionBanner } from '../alerts';
import { SupportLink } from '../auth';
import {
  Card,
  NavigationRow,
  OfflineBanner,
  RefreshFailedBanner,
  Screen,
  ScreenTitle,
} from '../ui';
import { AccountActionsCard } from './components/AccountActionsCard';
import { DestinationsCard } from './components/DestinationsCard';
import { EmployerCard } from './components/EmployerCard';
import { NotificationsCard } from './components/NotificationsCard';
import { PersonalDataCard } from './components/PersonalDataCard';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation(['profile', 'common']);
  const query = useAccount();
  const { data: account, refetch } = query;
  useRefetchOnScreenFocus(refetch);

  if (!account) return null;
  const { employment } = account;

  return (
    <Screen variant="tab" onRefresh={refetch}>
      <ScreenTitle title={t('common:routes.Profile')} />
      <OfflineBanner message={t('offline')} />
      <RefreshFailedBanner query={query} />
      <PersonalDataCard account={account} />
      {employment ? (
        <>
          <EmployerCard
            employment={employment}
            onOpenLimit={() => navigation.navigate('PersonalLimit')}
            onSwitch={() => navigation.navigate('EmploymentSwitch')}
          />
          <DestinationsCard destinations={employment.destinations} />
          {employment.destinations.every(({ kind }) => kind !== 'pix') && (
            <CpfPixKeyOffer />
          )}
          <NotificationsCard settings={account.notifications} />
          <NotificationPermissionBanner />
        </>
      ) : (
        <Card>
          <NavigationRow
            icon={Building2}
            label={t('employer.unlinked')}
            description={t('employer.unlinkedDescription')}
            onPress={() => navigation.popTo('EmployerLink')}
          />
        </Card>
      )}
      <AccountActionsCard email={account.email} />
      <SupportLink />
    </Screen>
  );
}
