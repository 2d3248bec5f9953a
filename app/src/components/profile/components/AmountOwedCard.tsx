import type { Account } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../../navigation/routes';
import { AppText, Card, MoneyRow, TextLink } from '../../ui';

interface AmountOwedCardProps {
  account: Account;
}

/** Renders nothing if the account is known to owe nothing and has no request in progress. */
export function AmountOwedCard({ account }: AmountOwedCardProps) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation<AppNavigation>();
  const { outstandingCents, processingCents } = account;
  if (outstandingCents === 0 && processingCents === 0) {
    return (
      account.hasLostEmployment && (
        <Card title={t('deletion.owedTitle')}>
          <AppText variant="detail">{t('deletion.unknownAmount')}</AppText>
        </Card>
      )
    );
  }

  return (
    <Card title={t('deletion.owedTitle')}>
      {outstandingCents > 0 && (
        <MoneyRow label={t('deletion.outstanding')} cents={outstandingCents} />
      )}
      {processingCents > 0 && (
        <MoneyRow label={t('deletion.processing')} cents={processingCents} />
      )}
      <AppText variant="detail">{t('deletion.owedMessage')}</AppText>
      {processingCents > 0 && (
        <AppText variant="detail">{t('deletion.processingMessage')}</AppText>
      )}
      {account.employment && (
        <TextLink
          label={t('deletion.showDates')}
          compact
          onPress={() => navigation.popTo('MainTabs', { screen: 'Activity' })}
        />
      )}
    </Card>
  );
}
