import { z } from 'zod';
import { createTextSchema } from '../fields';

export const EMPLOYER_PATH = '/provider/employers/:employerId';

export const externalIdSchema = createTextSchema(100).describe(
  "The provider's own id"
);
export const employerParamsSchema = z.object({ employerId: externalIdSchema });

/** A mistake in the first row is usually in all of them, and describing 100,000 takes seconds. */
const MAX_ROWS_CHECKED_AFTER_FAILURE = 10_000;

/** The length is checked first, so an oversized array is refused without validating its rows. */
export function createRowsSchema<Row extends z.ZodType>(
  rowSchema: Row,
  maxRowCount: number
) {
  return z.preprocess((rows, context) => {
    if (!Array.isArray(rows)) return rows;
    if (rows.length > maxRowCount) {
      context.addIssue(`has ${rows.length} rows; the limit is ${maxRowCount}`);
    }
    const isFirstRowValid = rowSchema.safeParse(rows[0]).success;
    return isFirstRowValid
      ? rows
      : rows.slice(0, MAX_ROWS_CHECKED_AFTER_FAILURE);
  }, z.array(rowSchema).max(maxRowCount));
}

export const EMPLOYMENT_PATH = `${EMPLOYER_PATH}/employments/:id`;
export const employmentParamsSchema = employerParamsSchema.extend({
  id: externalIdSchema,
});

/** The audit fields of every write that a person decides. */
export const decisionSchema = z.object({
  reason: createTextSchema(1000),
  operator: createTextSchema(200).describe('Who decided'),
});
export type Decision = z.infer<typeof decisionSchema>;

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .max(1000)
    .optional()
    .describe('nextCursor of the previous page'),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
