import { employeeEndpoints, type Account } from '@folego/core';
import type { ServerContext } from '../context';
import { runInTransaction } from '../database/pool';
import {
  listDestinations,
  maskDestination,
} from '../destinations/destinations';
import { ApiError } from '../errors/apiError';
import type { RouteRegistry } from '../http/routeRegistry';
import type { Session } from '../sessions/session';
import {
  deleteAccount,
  enableCpfPixKey,
  selectAccount,
  updateNotificationSettings,
  type AccountRow,
} from './repository';

export function registerAccountRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  const { pool } = context;

  routes.addEmployeeRoute(employeeEndpoints.getAccount, async ({ session }) => {
    const row = await selectAccount(pool, session);
    if (!row) throw new ApiError('UNAUTHENTICATED', 'The account was deleted');
    return serializeAccount(row, session);
  });

  routes.addEmployeeRoute(employeeEndpoints.registerCpfPixKey, ({ session }) =>
    enableCpfPixKey(pool, session.accountId)
  );

  routes.addEmployeeRoute(
    employeeEndpoints.setNotificationSettings,
    ({ session, body }) =>
      updateNotificationSettings(pool, session.accountId, body)
  );

  routes.addEmployeeRoute(employeeEndpoints.deleteAccount, ({ session }) =>
    runInTransaction(pool, (client) => deleteAccount(client, session.accountId))
  );
}

function serializeAccount(
  { email, profileType, hasCpfPixKey, notifications, employment }: AccountRow,
  session: Session
): Account {
  return {
    id: session.accountId,
    cpf: session.cpf,
    phone: session.phone,
    email,
    profileType,
    notifications,
    currency: 'BRL',
    employment: employment && {
      id: employment.id,
      employeeName: employment.employeeName,
      status: employment.status,
      agreement: employment.agreement,
      destinations: listDestinations(employment, {
        cpf: session.cpf,
        hasCpfPixKey,
      }).map(maskDestination),
    },
  };
}
