import { billFieldsSchema, uuidSchema } from '@folego/core';
import { z } from 'zod';
import type { KeyValueStore } from '../../../services/deviceServices';

const STORAGE_KEY = 'billDrafts';
export const DRAFTS_QUERY_KEY = ['billDrafts'];

const billDraftSchema = z.object({
  id: uuidSchema,
  /** False for an edit of a bill that the server has. */
  isNew: z.boolean(),
  fields: billFieldsSchema,
  /** A refused draft is not sent again until the employee saves it again. */
  refusalCode: z.string().nullable(),
});
export type BillDraft = z.infer<typeof billDraftSchema>;

export async function readDrafts(store: KeyValueStore): Promise<BillDraft[]> {
  const json = (await store.getItem(STORAGE_KEY)) ?? '[]';
  return z.array(billDraftSchema).safeParse(JSON.parse(json)).data ?? [];
}

export function writeDrafts(
  store: KeyValueStore,
  drafts: BillDraft[]
): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(drafts));
}

export function isPendingDraft(draft: BillDraft): boolean {
  return draft.refusalCode === null;
}
