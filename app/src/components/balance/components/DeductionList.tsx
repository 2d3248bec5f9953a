import {
  mergeDeductions,
  type Home,
  type ItemizedDeduction,
} from '@folego/core';
import { AppText } from '../../ui';
import { usePayrollTexts } from '../hooks/usePayrollTexts';

interface DeductionListProps {
  home: Home;
  deductions: ItemizedDeduction[];
}

/** One sentence for each payroll in `deductions`, with its total and its date. */
export function DeductionList({ home, deductions }: DeductionListProps) {
  const { describeDeduction } = usePayrollTexts(home);
  const totals = mergeDeductions(
    deductions.map(({ source, ...deduction }) => deduction)
  );

  return totals.map((deduction) => (
    <AppText
      key={deduction.kind + deduction.month}
      variant="detail"
      color="text"
    >
      {describeDeduction(deduction)}
    </AppText>
  ));
}
