import { z } from 'zod';
import type { EndpointTable } from './endpoint';

export const profileTypeSchema = z.enum([
  'saver',
  'balanced',
  'indebted',
  'unknown',
]);
export type ProfileType = z.infer<typeof profileTypeSchema>;

export const guidanceCardSchema = z.object({
  id: z.string(),
  title: z.string(),
  readingMinutes: z.int(),
});
export type GuidanceCardData = z.infer<typeof guidanceCardSchema>;

export const guidanceEndpoints = {} as const satisfies EndpointTable;
