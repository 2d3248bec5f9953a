import { employeeEndpoints } from '@folego/core';
import type { ServerContext } from '../context';
import type { RouteRegistry } from '../http/routeRegistry';
import { refreshSession, revokeSession } from '../sessions/tokens';
import { setCredentials, signInWithPassword } from './passwords';
import { getClientNetwork } from './rateLimits';
import { sendSmsCode, signInWithSmsCode } from './smsSignIn';

export function registerAuthRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  routes.addPublicRoute(employeeEndpoints.requestSmsCode, ({ body, request }) =>
    sendSmsCode(context, body, getClientNetwork(request.ip))
  );

  routes.addPublicRoute(
    employeeEndpoints.verifySmsCode,
    ({ body: { code, ...identity } }) =>
      signInWithSmsCode(context, identity, code)
  );

  routes.addPublicRoute(
    employeeEndpoints.signInWithPassword,
    ({ body, request }) =>
      signInWithPassword(context, body, getClientNetwork(request.ip))
  );

  routes.addEmployeeRoute(
    employeeEndpoints.setCredentials,
    ({ session, body }) => setCredentials(context, session, body)
  );

  routes.addPublicRoute(employeeEndpoints.refreshTokens, ({ body }) =>
    refreshSession(context, body.refreshToken)
  );

  routes.addPublicRoute(employeeEndpoints.signOut, ({ body }) =>
    revokeSession(context.pool, body.refreshToken)
  );
}
