// Each action changes payroll's books and reports the change through the provider routes.
import { getMonth, shiftMonth } from '@folego/core';
import { requireSuccess } from '../support/httpClient';

export async function recordSale(_simulation, event, employee) {
  const { amountCents, status, payrollDelayMonths } = event;
  const { period } = employee.ledger.getSource('commission');
  const payrollMonth = shiftMonth(period, payrollDelayMonths);
  employee.ledger.sales.push(
    await employee.reportCommission(amountCents, { status, payrollMonth })
  );
}

export async function reviseSale(
  { employer },
  { recencyIndex, status },
  { ledger }
) {
  const { period } = ledger.getSource('commission');
  const unpaidSales = ledger.sales.filter(
    (sale) => sale.payrollMonth >= period
  );
  const sale = unpaidSales.at(-1 - recencyIndex);
  if (sale)
    await requireSuccess(
      employer.putCommissions([Object.assign(sale, { status })])
    );
}

export function recordAbsence(simulation, { dayCount }, employee) {
  const { daysWorked, absences } = employee.ledger.getTimesheet();
  const absentDays = Math.min(dayCount, daysWorked);
  return updateTimesheet(simulation, employee, {
    daysWorked: daysWorked - absentDays,
    absences: absences + absentDays,
  });
}

export function payVale(simulation, { netPct }, employee) {
  const { netMonthlySalaryCents } = employee.ledger.contract;
  const prepaidCents = Math.floor((netMonthlySalaryCents * netPct) / 100);
  return updateTimesheet(simulation, employee, { prepaidCents });
}

/** Vacation pay is prepaid like a vale. Its 13th instalment is a run of its own. */
export const payVacation = payVale;

export function changeSalary(_simulation, { salary }, employee) {
  return updateContract(employee, salary);
}

export function changeAgreement(simulation, { agreement }) {
  Object.assign(simulation.agreement, agreement);
  return simulation.employer.updateAgreement(agreement);
}

export async function suspendEmployee(_simulation, _event, employee) {
  if (employee.ledger.contract.status === 'active')
    await updateContract(employee, { status: 'suspended' });
}

export async function reinstateEmployee(_simulation, _event, employee) {
  if (employee.ledger.contract.status === 'suspended')
    await updateContract(employee, { status: 'active' });
}

export function terminateEmployee(_simulation, _event, employee) {
  return updateContract(employee, { status: 'terminated' });
}

export async function replaceEmployee(
  simulation,
  { employeeIndex, salary },
  { ledger }
) {
  if (ledger.contract.status === 'terminated')
    await simulation.hireEmployee(employeeIndex, salary, simulation.today);
}

function updateContract(employee, changes) {
  Object.assign(employee.ledger.contract, changes);
  return employee.updateEmployment(changes);
}

function updateTimesheet({ today }, employee, changes) {
  const timesheet = Object.assign(employee.ledger.getTimesheet(), changes);
  return employee.reportWorkDays(
    getMonth(today),
    timesheet.daysWorked,
    timesheet
  );
}
