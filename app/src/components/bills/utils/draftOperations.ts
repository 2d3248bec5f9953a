import type { Session } from '../../../services/session/session';
import { findCachedBill } from './billCache';
import {
  isEditOfDeletedBill,
  loadDrafts,
  needsSmsCode,
  omitDraft,
  updateDrafts,
  type BillDraft,
} from './draftStorage';
import { syncDrafts } from './draftSync';

/** Stores a draft and sends it. Resolves with the draft, or with undefined once the server has it. */
export async function saveBill(
  session: Session,
  { id, fields }: Pick<BillDraft, 'id' | 'fields'>
): Promise<BillDraft | undefined> {
  await updateDrafts(session, (drafts) => {
    const earlierDraft = drafts.find((draft) => draft.id === id);
    const origin = getDraftOrigin(
      earlierDraft,
      findCachedBill(session.queryClient, id)
    );
    return [
      ...omitDraft(drafts, id),
      { ...origin, id, fields, refusalCode: null, isDiscarded: false },
    ];
  });
  await syncDrafts(session);
  const unsavedDraft = (await loadDrafts(session)).find(
    (draft) => draft.id === id
  );
  // On a weak signal, a second attempt often succeeds.
  if (unsavedDraft) void syncDrafts(session);
  return unsavedDraft;
}

function getDraftOrigin(
  earlierDraft: BillDraft | undefined,
  originalFields: BillDraft['originalFields']
): Pick<BillDraft, 'isNew' | 'originalFields' | 'mayHaveArrived'> {
  if (!earlierDraft)
    return { isNew: !originalFields, originalFields, mayHaveArrived: false };
  if (isEditOfDeletedBill(earlierDraft))
    return { isNew: true, mayHaveArrived: false };
  return earlierDraft;
}

/** If `draft` may have arrived, the sync then deletes the new bill or restores the edited one. */
export async function discardDraft(
  session: Session,
  draft: BillDraft
): Promise<void> {
  const { id, isNew } = draft;
  const fields = isNew ? draft.fields : draft.originalFields;
  await updateDrafts(session, (drafts) => {
    // A draft that is no longer stored arrived while the confirmation was open.
    const mayHaveArrived =
      drafts.find((storedDraft) => storedDraft.id === id)?.mayHaveArrived ??
      true;
    if (!mayHaveArrived || !fields) return omitDraft(drafts, id);
    return [
      ...omitDraft(drafts, id),
      {
        ...draft,
        fields,
        refusalCode: null,
        mayHaveArrived,
        isDiscarded: true,
      },
    ];
  });
  void syncDrafts(session);
}

/** Call after the SMS step. */
export async function resendDraftsNeedingSms(session: Session): Promise<void> {
  await updateDrafts(session, (drafts) =>
    drafts.map((draft) =>
      needsSmsCode(draft) ? { ...draft, refusalCode: null } : draft
    )
  );
  await syncDrafts(session);
}
