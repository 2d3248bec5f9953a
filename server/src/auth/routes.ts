import { employeeEndpoints } from '@folego/core';
import type { ServerContext } from '../context';
import type { RouteRegistry } from '../http/routeRegistry';
import { revokeSession } from '../sessions/revocation';
import { refreshSession } from '../sessions/tokens';
import { runInHashingQueue } from './passwordHashing';
import { setCredentials, signInWithPassword } from './passwords';
import { getClientNetwork } from './rateLimits';
import { requestSmsCode } from './smsCodes';
import { signInWithSmsCode, stepUpSession } from './smsSignIn';

export function registerAuthRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addPublicRoute(employeeEndpoints.requestSmsCode, ({ body, request }) =>
    requestSmsCode(context, body, getClientNetwork(request.ip))
  );

  routes.addPublicRoute(
    employeeEndpoints.verifySmsCode,
    ({ body: { code, ...identity } }) =>
      signInWithSmsCode(context, identity, code)
  );

  routes.addEmployeeRoute(
    employeeEndpoints.stepUpSession,
    ({ session, body }) => stepUpSession(context, session, body.code)
  );

  routes.addPublicRoute(
    employeeEndpoints.signInWithPassword,
    ({ body, request }) => {
      // Read before waiting: a closed socket has no address.
      const clientNetwork = getClientNetwork(request.ip);
      return runInHashingQueue(() =>
        signInWithPassword(context, body, clientNetwork)
      );
    }
  );

  routes.addEmployeeRoute(
    employeeEndpoints.setCredentials,
    ({ session, body }) =>
      runInHashingQueue(() => setCredentials(context, session, body))
  );

  routes.addPublicRoute(employeeEndpoints.refreshTokens, ({ body }) =>
    refreshSession(context, body.refreshToken)
  );

  routes.addPublicRoute(employeeEndpoints.signOut, ({ body }) =>
    revokeSession(context.pool, body.refreshToken)
  );
}
