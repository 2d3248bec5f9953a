import { accountEndpoints } from './account';
import { alertEndpoints } from './alerts';
import { authEndpoints } from './auth';
import { billEndpoints } from './bills';
import type { EndpointTable } from './endpoint';
import { guidanceEndpoints } from './guidance';
import { homeEndpoints } from './home';
import { withdrawalEndpoints } from './withdrawals';

/** Carries the app's version, such as "1.1.0", on every employee request. */
export const APP_VERSION_HEADER = 'X-App-Version';

/** Every server process answers these, whichever API it serves. */
export const healthEndpoints = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Answers once the database does.',
    isPublic: true,
    status: 204,
  },
  getLiveness: {
    method: 'get',
    path: '/health/live',
    summary: 'Answers while the process runs, without using the database.',
    isPublic: true,
    status: 204,
  },
} as const satisfies EndpointTable;

export const employeeEndpoints = {
  ...healthEndpoints,
  ...authEndpoints,
  ...accountEndpoints,
  ...homeEndpoints,
  ...withdrawalEndpoints,
  ...billEndpoints,
  ...alertEndpoints,
  ...guidanceEndpoints,
} as const satisfies EndpointTable;

export type EmployeeEndpoints = typeof employeeEndpoints;
