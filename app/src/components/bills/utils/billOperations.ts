import type { Bill, BillFields } from '@folego/core';
import { onlineManager } from '@tanstack/react-query';
import {
  hasErrorCode,
  isRefusal,
  type RequestError,
} from '../../../services/requestError';
import type { Session } from '../../../services/session/session';
import { removeCachedReminders, replaceCachedBill } from './billCache';
import {
  DRAFTS_QUERY_KEY,
  isPendingDraft,
  readDrafts,
  writeDrafts,
  type BillDraft,
} from './draftStorage';

/** Sends `draft`, or stores it if the server is unreachable. Rejects if the server refuses it. */
export async function saveBill(
  session: Session,
  draft: BillDraft
): Promise<void> {
  if (!onlineManager.isOnline()) return replaceDraft(session, draft.id, draft);
  try {
    await sendDraft(session, draft);
  } catch (error) {
    if (isRefusal(error)) throw error;
    await replaceDraft(session, draft.id, draft);
  }
}

/** Sends the pending drafts in order, and stops at the first that gets no answer. */
export async function syncDrafts(session: Session): Promise<void> {
  const drafts = await readDrafts(session.services.keyValueStore);
  for (const draft of drafts.filter(isPendingDraft)) {
    try {
      await sendDraft(session, draft);
    } catch (error) {
      if (!isRefusal(error)) return;
      const refusalCode = (error as RequestError).code;
      await replaceDraft(session, draft.id, { ...draft, refusalCode });
    }
  }
}

export function discardDraft(session: Session, id: string): Promise<void> {
  return replaceDraft(session, id, null);
}

export async function deleteBill(session: Session, id: string): Promise<void> {
  try {
    await session.api.callEndpoint('deleteBill', { params: { id } });
  } catch (error) {
    // An earlier attempt whose response was lost, or another device, has deleted it.
    if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
  }
  replaceCachedBill(session.queryClient, id, null);
  removeCachedReminders(session.queryClient, id);
  await discardDraft(session, id);
}

export async function markBillPaid(
  session: Session,
  id: string
): Promise<void> {
  await session.api.callEndpoint('markBillPaid', { params: { id }, body: {} });
  replaceCachedBill(session.queryClient, id, null);
  removeCachedReminders(session.queryClient, id);
}

async function sendDraft(session: Session, draft: BillDraft): Promise<void> {
  const bill = await upsertBill(session, draft);
  replaceCachedBill(session.queryClient, draft.id, bill);
  await discardDraft(session, draft.id);
}

async function upsertBill(
  { api }: Session,
  { id, isNew, fields }: BillDraft
): Promise<Bill> {
  if (isNew) {
    const bill = await api.callEndpoint('createBill', {
      body: { ...fields, id },
    });
    // After a lost response, the server can hold an earlier version of the draft.
    const names = Object.keys(fields) as (keyof BillFields)[];
    if (names.every((name) => bill[name] === fields[name])) return bill;
  }
  return api.callEndpoint('updateBill', { params: { id }, body: fields });
}

async function replaceDraft(
  { services, queryClient }: Session,
  id: string,
  draft: BillDraft | null
): Promise<void> {
  const storedDrafts = await readDrafts(services.keyValueStore);
  const drafts = storedDrafts.filter((storedDraft) => storedDraft.id !== id);
  if (draft) drafts.push(draft);
  await writeDrafts(services.keyValueStore, drafts);
  queryClient.setQueryData(DRAFTS_QUERY_KEY, drafts);
}
