import type { z } from 'zod';
import { createFieldError } from '../errors/fieldErrors';

export const LIST_PAGE_SIZE = 100;

/** `rows` must be selected with a limit of `pageSize + 1`. The cursor holds `getPosition` of the last item. */
export function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getPosition: (lastRow: Row) => unknown
) {
  const items = rows.slice(0, pageSize);
  const nextCursor =
    rows.length > pageSize
      ? Buffer.from(JSON.stringify(getPosition(items.at(-1)!))).toString(
          'base64url'
        )
      : null;
  return { items, nextCursor };
}

/** Returns the position in a cursor from `buildPage`, or null for the first page. */
export function parseCursor<Position>(
  cursor: string | undefined,
  positionSchema: z.ZodType<Position>
): Position | null {
  if (cursor === undefined) return null;
  try {
    return positionSchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString())
    );
  } catch {
    throw createFieldError([
      { field: 'cursor', reason: 'is not a nextCursor of this list' },
    ]);
  }
}
