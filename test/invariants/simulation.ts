import { getMonth, shiftDate } from '@folego/core';
import {
  buildWorkDays,
  createEmployee,
  createEmployer,
} from '../support/factories';
import { requireSuccess } from '../support/httpClient';
import { verifyBalances } from './balanceInvariants';
import * as employeeActions from './employeeActions';
import * as employerActions from './employerActions';
import { EmploymentModel } from './employmentModel';
import {
  expectPaidOnce,
  expectRangeUnchanged,
  expectTotalsReported,
  verifyLedgerRange,
} from './ledgerInvariants';
import { processPayments } from './payments';
import * as payrollActions from './payrollActions';
import * as providerActions from './providerActions';
import { listEntryStates } from './requiredStates';
import { verifyActivity } from './statements';

/** Each takes the simulation, the event, and the employee at the event's `employeeIndex`. */
const ACTIONS = {
  ...employeeActions,
  ...employerActions,
  ...payrollActions,
  ...providerActions,
};
/** Already the next day in UTC. */
const FIRST_TIME_OF_DAY = 'T21:00:00-03:00';
/** Each event has a later time of day than the last, so that the next date is always over 24 hours away. */
const EVENT_INTERVAL_MS = 20_000;
const RECHECKED_DAY_COUNT = 20;
const REPORTED_EVENT_COUNT = 25;

/** Plays one employer's history against a server whose workers are not running. */
export class Simulation {
  runs = [];
  /** Everyone ever hired. */
  employees = [];
  /** The latest hire for each `employeeIndex`. */
  currentEmployees = [];
  /** The server's ledger entries of each date, as last read on that date. */
  entriesByDate = new Map();

  constructor(server, recordState) {
    this.server = server;
    this.recordState = recordState;
  }

  async playHistory({ startDate, agreement, salaries, events }) {
    this.setClock(startDate, 0);
    this.agreement = { ...agreement };
    this.employer = await createEmployer(this.server, agreement);
    await this.hireEmployee(0, salaries[0], '2027-01-01');
    await this.hireEmployee(1, salaries[1], '2027-03-18');

    for (const [index, event] of events.entries()) {
      await this.playEvent(event, index + 1).catch((cause) => {
        const lines = events
          .slice(0, index + 1)
          .slice(-REPORTED_EVENT_COUNT)
          .map((playedEvent) => JSON.stringify(playedEvent));
        throw new Error(
          `The last of these events failed:\n${lines.join('\n')}`,
          { cause }
        );
      });
    }
    expectPaidOnce(this);
    await expectRangeUnchanged(this, startDate, this.today);
    await Promise.all(this.employees.map(verifyActivity));
    this.listWithdrawals().flatMap(listEntryStates).forEach(this.recordState);
  }

  async playEvent(event, eventNumber) {
    const previousDate = this.today;
    this.setClock(event.date, eventNumber);
    if (event.date > previousDate) {
      await this.reportAttendance(this.employees, shiftDate(previousDate, 1));
      await processPayments(this);
    }
    const employee = this.currentEmployees[event.employeeIndex];
    await ACTIONS[event.action](this, event, employee);
    await processPayments(this);
    await this.verifyInvariants(employee ? [employee] : this.currentEmployees);
  }

  async verifyInvariants(employees) {
    const { today } = this;
    const [entries] = await Promise.all([
      verifyLedgerRange(this, today, today),
      expectRangeUnchanged(
        this,
        shiftDate(today, -RECHECKED_DAY_COUNT),
        shiftDate(today, -1)
      ),
      expectTotalsReported(this),
      ...employees.map((employee) => verifyBalances(this, employee)),
    ]);
    this.entriesByDate.set(today, entries);
  }

  setClock(date, eventNumber) {
    this.today = date;
    this.server.clock.setTime(
      new Date(
        Date.parse(date + FIRST_TIME_OF_DAY) + eventNumber * EVENT_INTERVAL_MS
      )
    );
  }

  listWithdrawals() {
    return this.employees.flatMap(({ model }) => model.withdrawals);
  }

  async hireEmployee(employeeIndex, salary, admissionDate) {
    const contract = { ...salary, admissionDate, status: 'active' };
    const employee = await createEmployee(this.server, {
      employer: this.employer,
      employment: contract,
      hasWorkDays: false,
    });
    employee.model = new EmploymentModel(this, contract);
    this.employees.push(employee);
    this.currentEmployees[employeeIndex] = employee;
    await this.reportAttendance([employee], admissionDate);
  }

  /** Records each day from `firstDate` to today as worked, or as an absence during a suspension. */
  async reportAttendance(employees, firstDate) {
    const rows = [];
    for (const { externalId, model } of employees) {
      const { status } = model.contract;
      if (status === 'terminated') continue;
      const field = status === 'active' ? 'daysWorked' : 'absences';
      const months = new Set();
      for (
        let date = firstDate;
        date <= this.today;
        date = shiftDate(date, 1)
      ) {
        model.getTimesheet(getMonth(date))[field] += 1;
        months.add(getMonth(date));
      }
      for (const month of months) {
        const timesheet = model.getTimesheet(month);
        rows.push(
          buildWorkDays(externalId, month, timesheet.daysWorked, timesheet)
        );
      }
    }
    await requireSuccess(this.employer.putWorkDays(rows));
  }
}
