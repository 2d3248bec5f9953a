import { formatMoney, type Agreement, type Deduction } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui';
import { useWithdrawalTexts } from '../hooks/useWithdrawalTexts';

/** Identifies the notice's wording. A screen that shows the notice sends this with its request. */
export const AUTHORIZATION_VERSION = '1';

interface AuthorizationNoticeProps {
  /** The result of `planDeductions`. */
  deductions: Deduction[];
  agreement: Agreement;
}

export function AuthorizationNotice({
  deductions,
  agreement,
}: AuthorizationNoticeProps) {
  const { t } = useTranslation('withdrawal');
  const { formatDatedPayrollPhrase } = useWithdrawalTexts();
  if (deductions.length === 0) return null;

  const phrases = deductions.map(
    (deduction) =>
      `${formatMoney(deduction.amountCents)} ${formatDatedPayrollPhrase(deduction, agreement)}`
  );
  const leadingPhrases = phrases.slice(0, -1).join(', ');
  return (
    <AppText variant="detail">
      {t('authorization.text', {
        employer: agreement.employerName,
        deductions: [leadingPhrases, phrases.at(-1)]
          .filter(Boolean)
          .join(t('authorization.lastSeparator')),
      })}
    </AppText>
  );
}
