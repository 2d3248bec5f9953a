import type { Bill, BillFields } from '@folego/core';
import { onlineManager, queryOptions } from '@tanstack/react-query';
import { isRefusal, type RequestError } from '../../../services/requestError';
import type { Session } from '../../../services/session/session';
import { cacheBillChange } from './billCache';
import { requestDeletion } from './billOperations';
import {
  loadDrafts,
  needsSmsCode,
  needsSync,
  updateDrafts,
  type BillDraft,
} from './draftStorage';

/** The sync is a query so that concurrent callers share one run. */
export function createSyncQuery(session: Session) {
  return queryOptions({
    queryKey: ['billDraftSync'],
    queryFn: () => sendDrafts(session),
    networkMode: 'always',
    retry: false,
  });
}

/** Resolves once the server has answered every draft, or a request gets no answer. */
export function syncDrafts(session: Session): Promise<void> {
  return session.queryClient.prefetchQuery(createSyncQuery(session));
}

async function sendDrafts(session: Session): Promise<null> {
  while (onlineManager.isOnline()) {
    const draft = (await loadDrafts(session)).find(needsSync);
    if (!draft) break;
    await sendDraft(session, draft);
  }
  return null;
}

async function sendDraft(session: Session, draft: BillDraft): Promise<void> {
  const sentDraft = { ...draft, mayHaveArrived: true };
  await replaceDraft(session, draft, sentDraft);
  try {
    await cacheBillChange(
      session.queryClient,
      draft.id,
      requestChange(session, draft)
    );
    await replaceDraft(session, sentDraft, null);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const refusalCode = (error as RequestError).code;
    await replaceDraft(
      session,
      sentDraft,
      getDraftToKeep({ ...draft, refusalCode })
    );
  }
}

/** A refused undo is dropped, unless the SMS step can complete it: it then becomes an edit. */
function getDraftToKeep(refusedDraft: BillDraft): BillDraft | null {
  if (!refusedDraft.isDiscarded) return refusedDraft;
  return needsSmsCode(refusedDraft)
    ? { ...refusedDraft, isDiscarded: false, mayHaveArrived: false }
    : null;
}

async function requestChange(
  { api }: Session,
  { id, isNew, fields, isDiscarded }: BillDraft
): Promise<Bill | null> {
  if (isNew && isDiscarded) return requestDeletion(api, id);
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

/** Does nothing if the employee has saved or discarded `expectedDraft` in the meantime. */
function replaceDraft(
  session: Session,
  expectedDraft: BillDraft,
  newDraft: BillDraft | null
): Promise<void> {
  return updateDrafts(session, (drafts) =>
    drafts.flatMap((draft) =>
      draft === expectedDraft ? (newDraft ?? []) : draft
    )
  );
}
