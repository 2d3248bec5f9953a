import type { AdvanceRequest, Home } from '@folego/core';
import { AUTHORIZATION_VERSION } from '../../withdrawal';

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
    expectedDestination: home.destinations.find(
      ({ kind }) => kind === selection.destination
    ),
    authorizationVersion: AUTHORIZATION_VERSION,
  };
}
