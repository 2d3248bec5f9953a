import { formatCpf, formatPhone } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { AppText, Card, InlineError, TextLink, ValueRow } from '../../ui';
import type { EmploymentSelection } from '../hooks/useEmploymentSelection';

interface PayrollIdentityCardProps {
  title: string;
  selection: EmploymentSelection;
}

/** Shows the CPF and phone that payroll must hold for an employment to match. */
export function PayrollIdentityCard({
  title,
  selection,
}: PayrollIdentityCardProps) {
  const { t } = useTranslation(['employment', 'auth']);
  const translateError = useErrorTranslator();
  const { formatDateTime } = useDateFormatter();
  const isOnline = useIsOnline();
  const { account, matchQuery } = selection;
  if (!account) return null;

  const error = isOnline ? matchQuery.error : 'NETWORK_ERROR';
  return (
    <Card title={title}>
      <AppText variant="detail">{t('identity.message')}</AppText>
      <ValueRow label={t('auth:fields.cpf')} value={formatCpf(account.cpf)} />
      <ValueRow
        label={t('auth:fields.phone')}
        value={formatPhone(account.phone)}
      />
      <ValueRow
        label={t('identity.lastCheck')}
        value={formatDateTime(new Date(matchQuery.dataUpdatedAt).toISOString())}
      />
      {error && <InlineError message={translateError(error)} />}
      <TextLink
        label={t(
          matchQuery.isFetching ? 'identity.checking' : 'identity.checkAgain'
        )}
        compact
        disabled={!isOnline || matchQuery.isFetching}
        onPress={matchQuery.refetch}
      />
    </Card>
  );
}
