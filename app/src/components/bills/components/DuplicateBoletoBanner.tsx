import { isReusableBoleto, type Boleto } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';
import { useBillDrafts } from '../hooks/useBillDrafts';
import { useBills } from '../hooks/useBills';

interface DuplicateBoletoBannerProps {
  billId: string;
  boleto: Boleto;
}

/** Names another bill or draft that has the same line. */
export function DuplicateBoletoBanner({
  billId,
  boleto,
}: DuplicateBoletoBannerProps) {
  const { t } = useTranslation('bills');
  const { bills = [], recentlyPaidBills = [] } = useBills().data ?? {};
  const drafts = useBillDrafts().map(({ id, fields }) => ({
    ...fields,
    id,
    status: 'open',
  }));
  const paidBills = isReusableBoleto(boleto) ? [] : recentlyPaidBills;
  const duplicate = [...paidBills, ...bills, ...drafts].find(
    ({ id, boletoLine }) => id !== billId && boletoLine === boleto.line
  );
  if (!duplicate) return null;

  const { status, payee } = duplicate;
  return (
    <Banner
      tone="warning"
      message={t(
        status === 'paid' ? 'boleto.alreadyPaid' : 'boleto.alreadySaved',
        { payee }
      )}
      announced
    />
  );
}
