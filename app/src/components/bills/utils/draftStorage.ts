import { billFieldsSchema, uuidSchema, type UpcomingBill } from '@folego/core';
import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import type { KeyValueStore } from '../../../services/deviceServices';
import type { Session } from '../../../services/session/session';

const STORAGE_KEY = 'billDrafts';

// The defaults apply to drafts stored by app version 1.0.
const billDraftSchema = z.object({
  id: uuidSchema,
  /** False for an edit of a bill that the server has. */
  isNew: z.boolean(),
  fields: billFieldsSchema,
  /** For an edit, the bill as it was before. */
  originalFields: billFieldsSchema.optional(),
  /** A refused draft is not sent again until the employee saves it again. */
  refusalCode: z.string().nullable(),
  /** A request got no answer, so the server may have applied it. */
  mayHaveArrived: z.boolean().default(true),
  /** A discarded draft that may have arrived stays stored until the server has undone it. */
  isDiscarded: z.boolean().default(false),
});
export type BillDraft = z.infer<typeof billDraftSchema>;

/** Omits each draft that fails its schema. */
async function readDrafts(store: KeyValueStore): Promise<BillDraft[]> {
  const values: unknown[] = JSON.parse(
    (await store.getItem(STORAGE_KEY)) ?? '[]'
  );
  return values.flatMap((value) => billDraftSchema.safeParse(value).data ?? []);
}

export function createDraftsQuery(store: KeyValueStore) {
  return queryOptions({
    queryKey: ['billDrafts'],
    queryFn: () => readDrafts(store),
    networkMode: 'always',
    // Every write also updates this query.
    staleTime: Infinity,
    // The sync compares drafts by identity.
    structuralSharing: false,
  });
}

export function loadDrafts({
  services,
  queryClient,
}: Session): Promise<BillDraft[]> {
  return queryClient.ensureQueryData(createDraftsQuery(services.keyValueStore));
}

/** Applies `update` synchronously to the cached drafts, so concurrent calls lose no change. */
export async function updateDrafts(
  session: Session,
  update: (drafts: BillDraft[]) => BillDraft[]
): Promise<void> {
  const { keyValueStore } = session.services;
  const loadedDrafts = await loadDrafts(session);
  const drafts = session.queryClient.setQueryData(
    createDraftsQuery(keyValueStore).queryKey,
    (cachedDrafts) => update(cachedDrafts ?? loadedDrafts)
  );
  await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(drafts));
}

export function omitDraft(drafts: BillDraft[], id: string): BillDraft[] {
  return drafts.filter((draft) => draft.id !== id);
}

export function needsSync(draft: BillDraft): boolean {
  return draft.refusalCode === null;
}

/** Returns `bills` as they will be once the server has undone the discarded `drafts`. */
export function undoDiscardedDrafts<Item extends UpcomingBill>(
  bills: Item[],
  drafts: BillDraft[]
): Item[] {
  return bills.flatMap((bill) => {
    const draft = drafts.find(({ id }) => id === bill.id);
    if (!draft?.isDiscarded) return bill;
    return draft.isNew ? [] : { ...bill, ...draft.fields, status: bill.status };
  });
}

export function needsSmsCode(draft: BillDraft): boolean {
  return draft.refusalCode === 'SMS_VERIFICATION_REQUIRED';
}

/** Returns true for an edit of a bill that another device deleted. Saving it creates the bill. */
export function isEditOfDeletedBill(draft: BillDraft): boolean {
  return draft.refusalCode === 'NOT_FOUND';
}
