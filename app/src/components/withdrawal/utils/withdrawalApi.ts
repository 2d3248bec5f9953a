import type { Withdrawal } from '@folego/core';
import type { ApiClient } from '../../../services/apiClient';
import type { TrackedRequest, WithdrawalReference } from './trackedRequest';

export function postRequest(
  api: ApiClient,
  { id, request }: TrackedRequest
): Promise<Withdrawal> {
  return request.kind === 'advance'
    ? api.callEndpoint('createAdvance', {
        body: request.body,
        idempotencyKey: id,
      })
    : api.callEndpoint('payBill', {
        params: { id: request.billId },
        body: request.body,
        idempotencyKey: id,
      });
}

export function getWithdrawal(
  api: ApiClient,
  { kind, id }: WithdrawalReference
): Promise<Withdrawal> {
  const endpointName = kind === 'advance' ? 'getAdvance' : 'getBillPayment';
  return api.callEndpoint(endpointName, { params: { id } });
}
