import { employeeEndpoints } from '@folego/core';
import type { ServerContext } from '../context';
import { ApiError } from '../errors/apiError';
import type { RouteRegistry } from '../http/routeRegistry';
import { findWithdrawal } from '../withdrawals/service';
import { markBillPaid, markBillUnpaid } from './markPaid';
import { payBill } from './payBill';
import { createBill, editBill, listBills, removeBill } from './service';

export function registerBillRoutes(
  routes: RouteRegistry,
  context: ServerContext
): void {
  const { pool } = context;

  routes.addEmployeeRoute(employeeEndpoints.getBills, ({ session }) =>
    listBills(context, session)
  );
  routes.addEmployeeRoute(
    employeeEndpoints.createBill,
    ({ session, body: { id, ...fields } }) =>
      createBill(context, session, id, fields)
  );
  routes.addEmployeeRoute(
    employeeEndpoints.updateBill,
    ({ session, params, body }) => editBill(context, session, params.id, body)
  );
  routes.addEmployeeRoute(employeeEndpoints.deleteBill, ({ session, params }) =>
    removeBill(context, session, params.id)
  );
  routes.addEmployeeRoute(
    employeeEndpoints.markBillPaid,
    ({ session, params, body }) =>
      markBillPaid(context, session, params.id, body?.boletoLine ?? null)
  );
  routes.addEmployeeRoute(
    employeeEndpoints.markBillUnpaid,
    ({ session, params }) => markBillUnpaid(pool, session, params.id)
  );
  routes.addEmployeeRoute(
    employeeEndpoints.payBill,
    ({ session, params, body, idempotencyKey, receivedAtMs }) =>
      payBill(
        context,
        session,
        { idempotencyKey, receivedAtMs },
        { ...body, billId: params.id }
      )
  );

  routes.addEmployeeRoute(
    employeeEndpoints.getBillPayment,
    async ({ session, params }) => {
      const withdrawal = await findWithdrawal(
        pool,
        session,
        params.id,
        context.clock.getTime()
      );
      if (withdrawal?.type === 'billPayment') return withdrawal;
      throw new ApiError(
        'NOT_FOUND',
        `The account has no bill payment ${params.id}`
      );
    }
  );
}
