import { formatCpf, formatPhone, type Account } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ValueRow } from '../../ui';

interface PersonalDataCardProps {
  account: Account;
}

export function PersonalDataCard({ account }: PersonalDataCardProps) {
  const { t } = useTranslation(['profile', 'auth']);
  const { cpf, phone, employment } = account;
  return (
    <Card title={employment?.employeeName ?? t('personal.title')}>
      <ValueRow label={t('auth:fields.cpf')} value={formatCpf(cpf)} />
      <ValueRow label={t('auth:fields.phone')} value={formatPhone(phone)} />
      {employment && <AppText variant="detail">{t('personal.hint')}</AppText>}
    </Card>
  );
}
