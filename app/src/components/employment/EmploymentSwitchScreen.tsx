import { useTranslation } from 'react-i18next';
import { AppText, QueryPlaceholder, Screen } from '../ui';
import { EmploymentList } from './components/EmploymentList';
import { LinkEmploymentButton } from './components/LinkEmploymentButton';
import { PayrollIdentityCard } from './components/PayrollIdentityCard';
import { useEmploymentSelection } from './hooks/useEmploymentSelection';

export function EmploymentSwitchScreen() {
  const { t } = useTranslation('employment');
  const selection = useEmploymentSelection();

  if (!selection.matchQuery.data) {
    return (
      <Screen>
        <QueryPlaceholder query={selection.matchQuery} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <LinkEmploymentButton
          label={t('switch.submit')}
          selection={selection}
        />
      }
    >
      <AppText color="secondaryText">{t('switch.message')}</AppText>
      <EmploymentList selection={selection} />
      <PayrollIdentityCard
        title={t('switch.identityTitle')}
        selection={selection}
      />
    </Screen>
  );
}
