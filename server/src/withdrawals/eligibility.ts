import {
  checkEligibility,
  getBillCutoffDate,
  getCutoffDate,
  getMinimumAdvance,
  isAwaitingFirstInstalment,
  MAX_REPORT_AGE_DAYS,
  type EligibilityRequest,
  type EmploymentSummary,
  type RefusalCode,
} from '@folego/core';
import { ApiError } from '../errors/apiError';

export function assertEligible(
  summary: EmploymentSummary,
  request: EligibilityRequest
): void {
  const refusalCode = checkEligibility(summary, request);
  if (!refusalCode) return;

  const { agreement, employment } = summary;
  const messages: Record<RefusalCode, string> = {
    EMPLOYMENT_NOT_LINKED: `employmentId ${request.employmentId} is not the linked employment`,
    BENEFIT_DISABLED: `The agreement does not enable type ${request.type}`,
    BENEFITS_PAUSED: `The employment is ${employment.status}`,
    SECURITY_HOLD: 'The employment is on a security hold',
    PAYROLL_CUTOFF: describeCutoff(summary, request),
    PAYROLL_DATA_STALE: `The employer has sent no batch for over ${MAX_REPORT_AGE_DAYS} days`,
    PAYROLL_DATA_INVALID:
      "The employment's pay is implausible and must be corrected",
    LIMIT_REACHED: `monthlyAdvanceLimit ${agreement.monthlyAdvanceLimit} is reached`,
    AMOUNT_TOO_LOW: `amountCents ${request.amountCents} is below the minimum of ${getMinimumAdvance(summary)}`,
    INSUFFICIENT_BALANCE: `amountCents ${request.amountCents} exceeds the available balance`,
    PERSONAL_LIMIT_REACHED: `amountCents ${request.amountCents} exceeds what is left of monthlyLimitCents ${summary.personalLimit.monthlyLimitCents}`,
    DESTINATION_MISSING: 'destination is not registered',
    DESTINATION_CHANGED:
      'expectedDestination differs from the registered destination',
    FEE_CHANGED: `expectedFeeCents differs from the current fee of ${agreement.feePerAdvanceCents}`,
  };
  const details = refusalCode === 'SECURITY_HOLD' ? summary.securityHold! : {};
  throw new ApiError(refusalCode, messages[refusalCode], details);
}

function describeCutoff(
  summary: EmploymentSummary,
  { type }: EligibilityRequest
): string {
  if (type === 'billPayment')
    return `Bill payments are blocked from ${getBillCutoffDate(summary)} until payroll closes`;
  if (type === 'thirteenth' && isAwaitingFirstInstalment(summary))
    return '13th advances are blocked from 1 December until a thirteenthFirst run covers the employment';
  return `Advances are blocked from ${getCutoffDate(summary)}, or from the opening of a run, until payroll closes`;
}
