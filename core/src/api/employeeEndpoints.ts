import { accountEndpoints } from './account';
import { alertEndpoints } from './alerts';
import { authEndpoints } from './auth';
import { billEndpoints } from './bills';
import type { EndpointTable } from './endpoint';
import { guidanceEndpoints } from './guidance';
import { homeEndpoints } from './home';
import { withdrawalEndpoints } from './withdrawals';

export const employeeEndpoints = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Answers once the database does.',
    isPublic: true,
    status: 204,
  },
  ...authEndpoints,
  ...accountEndpoints,
  ...homeEndpoints,
  ...withdrawalEndpoints,
  ...billEndpoints,
  ...alertEndpoints,
  ...guidanceEndpoints,
} as const satisfies EndpointTable;

export type EmployeeEndpoints = typeof employeeEndpoints;
