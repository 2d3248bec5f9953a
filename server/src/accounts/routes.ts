import {
  employeeEndpoints,
  type Account,
  type SecurityHold,
} from '@folego/core';
import type { ServerContext } from '../context';
import {
  listDestinations,
  maskDestination,
} from '../destinations/destinations';
import { ApiError } from '../errors/apiError';
import type { RouteRegistry } from '../http/routeRegistry';
import { selectSecurityHold } from '../sessions/securityHold';
import type { Session } from '../sessions/session';
import { deleteAccount } from './deletion';
import {
  enableCpfPixKey,
  selectAccount,
  updateNotificationSettings,
  type AccountRow,
} from './repository';

export function registerAccountRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  const { pool, clock } = context;

  routes.addEmployeeRoute(employeeEndpoints.getAccount, async ({ session }) => {
    const row = await selectAccount(pool, session);
    if (!row) throw new ApiError('UNAUTHENTICATED', 'The account was deleted');
    const securityHold = await selectSecurityHold(
      pool,
      session.accountId,
      clock.getTime()
    );
    return serializeAccount(row, session, securityHold);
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
    deleteAccount(context, session)
  );
}

function serializeAccount(
  { hasCpfPixKey, hasEverLinked, employment, ...fields }: AccountRow,
  session: Session,
  securityHold: SecurityHold | null
): Account {
  return {
    id: session.accountId,
    cpf: session.cpf,
    phone: session.phone,
    ...fields,
    hasLostEmployment: hasEverLinked && !employment,
    securityHold,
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
