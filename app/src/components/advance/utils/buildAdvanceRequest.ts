import type { AdvanceRequest, Home } from '@folego/core';

export type AdvanceSelection = Pick<
  AdvanceRequest,
  'type' | 'amountCents' | 'destination'
>;

export function buildAdvanceRequest(
  home: Home,
  selection: AdvanceSelection
): AdvanceRequest {
  return {
    ...selection,
    employmentId: home.employment.id,
    expectedFeeCents: home.agreement.feePerAdvanceCents,
  };
}
