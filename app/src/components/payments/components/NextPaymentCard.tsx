import type { Home } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AppNavigation } from '../../../navigation/routes';
import { capitalizeText, CardAmount, usePayrollTexts } from '../../balance';
import { AppText, Card, SplitRow, TextLink } from '../../ui';
import { useUpcomingPayments } from '../hooks/useUpcomingPayments';

interface NextPaymentCardProps {
  home: Home;
}

export function NextPaymentCard({ home }: NextPaymentCardProps) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation<AppNavigation>();
  const { formatDueDate } = usePayrollTexts(home);
  const { nextPayment } = useUpcomingPayments(home);
  if (!nextPayment) return null;

  const caption = t(
    nextPayment.kind === 'monthly' ? 'next.paycheck' : 'next.instalment',
    { dueDate: formatDueDate(nextPayment) }
  );
  return (
    <Card
      title={t('next.title')}
      action={
        <TextLink
          label={t('next.showAll')}
          onPress={() => navigation.navigate('UpcomingPayments')}
          compact
        />
      }
    >
      <SplitRow>
        <AppText variant="detail" style={styles.caption}>
          {capitalizeText(caption)}
        </AppText>
        <CardAmount cents={nextPayment.estimatedCents} />
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1, flexBasis: '40%' },
});
