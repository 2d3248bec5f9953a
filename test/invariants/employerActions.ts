// Each action changes the employment's model and reports the change through the provider routes.
import { getLater, getMonth, shiftMonth } from '@folego/core';
import { requireSuccess } from '../support/httpClient';
import { getOldestUnopenedMonth } from './employmentModel';

export async function recordSale(simulation, event, employee) {
  const { amountCents, status, payrollDelayMonths } = event;
  const payrollMonth = getSalePayrollMonth(simulation, payrollDelayMonths);
  employee.model.sales.push(
    await employee.reportCommission(amountCents, { status, payrollMonth })
  );
}

export function changeSaleStatus(
  simulation,
  { recencyIndex, status },
  employee
) {
  return updateSale(simulation, employee, recencyIndex, { status });
}

export function moveSale(
  simulation,
  { recencyIndex, payrollDelayMonths },
  employee
) {
  const payrollMonth = getSalePayrollMonth(simulation, payrollDelayMonths);
  return updateSale(simulation, employee, recencyIndex, { payrollMonth });
}

export function recordAbsence(simulation, { dayCount }, employee) {
  const { daysWorked, absences } = employee.model.getTimesheet();
  const absentDays = Math.min(dayCount, daysWorked);
  return updateTimesheet(simulation, employee, {
    daysWorked: daysWorked - absentDays,
    absences: absences + absentDays,
  });
}

export function payVale(simulation, { netPct }, employee) {
  const { netMonthlySalaryCents } = employee.model.contract;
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
  if (employee.model.contract.status === 'active')
    await updateContract(employee, { status: 'suspended' });
}

export async function reinstateEmployee(_simulation, _event, employee) {
  if (employee.model.contract.status === 'suspended')
    await updateContract(employee, { status: 'active' });
}

export function terminateEmployee(_simulation, _event, employee) {
  return updateContract(employee, { status: 'terminated' });
}

export async function replaceEmployee(
  simulation,
  { employeeIndex, salary },
  { model }
) {
  if (model.contract.status === 'terminated')
    await simulation.hireEmployee(employeeIndex, salary, simulation.today);
}

function getSalePayrollMonth(simulation, delayMonths) {
  return shiftMonth(
    getLater(getMonth(simulation.today), getOldestUnopenedMonth(simulation)),
    delayMonths
  );
}

async function updateSale(simulation, { model }, recencyIndex, changes) {
  const sale = model.sales
    .filter(
      ({ payrollMonth }) => payrollMonth >= getOldestUnopenedMonth(simulation)
    )
    .at(-1 - recencyIndex);
  if (sale)
    await requireSuccess(
      simulation.employer.putCommissions([Object.assign(sale, changes)])
    );
}

function updateContract(employee, changes) {
  Object.assign(employee.model.contract, changes);
  return employee.updateEmployment(changes);
}

function updateTimesheet({ today }, employee, changes) {
  const timesheet = Object.assign(employee.model.getTimesheet(), changes);
  return employee.reportWorkDays(
    getMonth(today),
    timesheet.daysWorked,
    timesheet
  );
}
