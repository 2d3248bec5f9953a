import { z } from 'zod';
import { timestampSchema } from './fields';

export const securityHoldSchema = z.object({
  holdUntil: timestampSchema
    .nullable()
    .describe('Null while the provider blocks the employment'),
});
export type SecurityHold = z.infer<typeof securityHoldSchema>;

/** Returns the hold on the employment at `now`, or null if it has none. */
export function getSecurityHold(
  { blockedAt, holdUntil }: { blockedAt: Date | null; holdUntil: Date | null },
  now: Date
): SecurityHold | null {
  if (blockedAt) return { holdUntil: null };
  return holdUntil && holdUntil > now
    ? { holdUntil: holdUntil.toISOString() }
    : null;
}
