import type { EndpointTable } from '../api/endpoint';
import {
  decisionSchema,
  EMPLOYMENT_PATH,
  employmentParamsSchema,
} from './fields';

export const blockEndpoints = {
  blockEmployment: {
    method: 'put',
    path: `${EMPLOYMENT_PATH}/block`,
    summary:
      "End the employee's sessions, delete the password, and hold the employment until the block is lifted.",
    params: employmentParamsSchema,
    body: decisionSchema,
    status: 204,
  },
  unblockEmployment: {
    method: 'delete',
    path: `${EMPLOYMENT_PATH}/block`,
    summary:
      "Lift the block, if any, and reset the employee's count of wrong SMS codes.",
    params: employmentParamsSchema,
    status: 204,
  },
} as const satisfies EndpointTable;
