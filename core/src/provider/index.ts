// A separate entry point keeps the provider's schemas out of the app's bundle.
import { batchEndpoints } from './batches';
import { blockEndpoints } from './blocks';
import { ledgerEndpoints } from './ledger';
import { payrollRunEndpoints } from './payrollRuns';
import { supportEndpoints } from './support';
import { providerWithdrawalEndpoints } from './withdrawals';

export * from './bankAccount';
export type * from './batches';
export * from './contacts';
export * from './employmentRow';
export { externalIdSchema, type Decision } from './fields';
export * from './ledger';
export type * from './payrollRuns';
export * from './pixKey';
export type * from './support';
export * from './withdrawals';

export const providerEndpoints = {
  ...batchEndpoints,
  ...blockEndpoints,
  ...payrollRunEndpoints,
  ...ledgerEndpoints,
  ...providerWithdrawalEndpoints,
  ...supportEndpoints,
};
