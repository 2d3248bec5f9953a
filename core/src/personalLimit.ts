import { z } from 'zod';
import { centsSchema, timestampSchema } from './fields';

export const LIMIT_INCREASE_DELAY_HOURS = 48;

export const monthlyLimitSchema = centsSchema
  .nullable()
  .describe(
    "The cap on a calendar month's advances: null for none, 0 to pause"
  );

export const personalLimitSchema = z.object({
  monthlyLimitCents: monthlyLimitSchema,
  pendingIncrease: z
    .object({
      monthlyLimitCents: monthlyLimitSchema,
      effectiveAt: timestampSchema,
    })
    .nullable(),
});
export type PersonalLimit = z.infer<typeof personalLimitSchema>;

/** Returns `limit` as it stands at `now`, with an increase applied once it is due. */
export function resolvePersonalLimit(
  limit: PersonalLimit,
  now: Date
): PersonalLimit {
  const { pendingIncrease } = limit;
  return pendingIncrease && new Date(pendingIncrease.effectiveAt) <= now
    ? {
        monthlyLimitCents: pendingIncrease.monthlyLimitCents,
        pendingIncrease: null,
      }
    : limit;
}

export function isLimitIncrease(
  limit: PersonalLimit,
  monthlyLimitCents: number | null
): boolean {
  return (
    (monthlyLimitCents ?? Infinity) > (limit.monthlyLimitCents ?? Infinity)
  );
}

/** Requesting the current limit withdraws a pending increase. Repeating an increase keeps its time. */
export function changePersonalLimit(
  limit: PersonalLimit,
  monthlyLimitCents: number | null,
  now: Date
): PersonalLimit {
  if (!isLimitIncrease(limit, monthlyLimitCents))
    return { monthlyLimitCents, pendingIncrease: null };
  if (limit.pendingIncrease?.monthlyLimitCents === monthlyLimitCents)
    return limit;

  const effectiveAt = new Date(
    now.getTime() + LIMIT_INCREASE_DELAY_HOURS * 60 * 60 * 1000
  ).toISOString();
  return { ...limit, pendingIncrease: { monthlyLimitCents, effectiveAt } };
}
