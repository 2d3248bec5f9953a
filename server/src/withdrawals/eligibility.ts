import {
  checkEligibility,
  getCutoffDate,
  getMinimumAdvance,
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
    PAYROLL_CUTOFF: `Advances are blocked from ${getCutoffDate(summary)}, or from the opening of a run, until payroll closes`,
    LIMIT_REACHED: `monthlyAdvanceLimit ${agreement.monthlyAdvanceLimit} is reached`,
    AMOUNT_TOO_LOW: `amountCents ${request.amountCents} is below the minimum of ${getMinimumAdvance(summary)}`,
    INSUFFICIENT_BALANCE: `amountCents ${request.amountCents} exceeds the available balance`,
    DESTINATION_MISSING: 'destination is not registered',
    FEE_CHANGED: `expectedFeeCents differs from the current fee of ${agreement.feePerAdvanceCents}`,
  };
  throw new ApiError(refusalCode, messages[refusalCode]);
}
