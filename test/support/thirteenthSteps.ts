import { createEmployee } from './factories';

export const FIRST = { kind: 'thirteenthFirst', month: '2027-11' };
export const FINAL = { kind: 'thirteenthFinal', month: '2027-12' };

export function createEmployeeOn(server, date, options) {
  server.clock.setTime(`${date}T12:00:00Z`);
  return createEmployee(server, options);
}

export function drawThirteenth(employee, amountCents) {
  return employee.drawAdvance({ type: 'thirteenth', amountCents });
}

export function payInstalment(employee, run, result) {
  return employee.employer.completeRun(run, [
    {
      employmentId: employee.externalId,
      deductedCents: 0,
      thirteenthPaidCents: 180000,
      ...result,
    },
  ]);
}

export async function getAvailableCents(employee, type = 'thirteenth') {
  return (await employee.getBalance(type)).availableCents;
}
