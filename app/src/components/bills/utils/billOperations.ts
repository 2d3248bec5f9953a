import type { Bill } from '@folego/core';
import type { ApiClient } from '../../../services/apiClient';
import { hasErrorCode } from '../../../services/requestError';
import type { Session } from '../../../services/session/session';
import { cacheBillChange } from './billCache';
import { omitDraft, updateDrafts } from './draftStorage';

export async function requestDeletion(
  api: ApiClient,
  id: string
): Promise<null> {
  try {
    await api.callEndpoint('deleteBill', { params: { id } });
  } catch (error) {
    // An earlier attempt whose response was lost, or another device, has deleted it.
    if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
  }
  return null;
}

export async function deleteBill(session: Session, id: string): Promise<void> {
  await cacheBillChange(
    session.queryClient,
    id,
    requestDeletion(session.api, id)
  );
  await updateDrafts(session, (drafts) => omitDraft(drafts, id));
}

/** `bill.boletoLine` is the line on screen, which the server may not have yet. */
export function markBillPaid(
  { api, queryClient }: Session,
  bill: Bill
): Promise<void> {
  const { id, boletoLine } = bill;
  const request = api
    .callEndpoint('markBillPaid', { params: { id }, body: { boletoLine } })
    .then(() => ({ ...bill, status: 'paid' as const, isMarkedPaid: true }));
  return cacheBillChange(queryClient, id, request);
}

export function markBillUnpaid(
  { api, queryClient }: Session,
  id: string
): Promise<void> {
  const request = api.callEndpoint('markBillUnpaid', { params: { id } });
  return cacheBillChange(queryClient, id, request);
}
