// A separate entry point keeps the provider's schemas out of the app's bundle.
import { batchEndpoints } from './batches';
import { blockEndpoints } from './blocks';
import { payrollRunEndpoints } from './payrollRuns';

export type * from './batches';
export type { Decision } from './fields';
export type * from './payrollRuns';
export type { PixKey } from './pixKey';

export const providerEndpoints = {
  ...batchEndpoints,
  ...blockEndpoints,
  ...payrollRunEndpoints,
};
