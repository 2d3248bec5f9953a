// A production process reads the system clock, so its tests need a balance on any real date.
import { getMonth, shiftMonth } from '@folego/core';
import { createEmployee, createEmployer } from '../support/factories';

/** Closing this month's run moves the cutoff to next month. */
export async function createEmployerWithoutCutoff(server) {
  const month = getMonth(new Date().toISOString());
  const employer = await createEmployer(server, {
    timeZone: 'UTC',
    firstPayrollMonth: month,
    monthlyAdvanceLimit: 100,
  });
  await employer.completeRun({ kind: 'monthly', month });
  return Object.assign(employer, { payrollMonth: shiftMonth(month, 1) });
}

/** Creates an employee whose commission balance is `balanceCents`. */
export async function createSalesperson(
  server,
  { employer, balanceCents = 100000 } = {}
) {
  const employee = await createEmployee(server, {
    employer: employer ?? (await createEmployerWithoutCutoff(server)),
    hasWorkDays: false,
  });
  await employee.reportCommission(2 * balanceCents, {
    payrollMonth: employee.employer.payrollMonth,
  });
  return employee;
}
