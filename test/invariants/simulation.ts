import { getMonth, shiftDate } from '@folego/core';
import {
  attemptPayment,
  claimPayments,
} from '../../server/src/payments/paymentWorker';
import {
  buildWorkDays,
  createEmployee,
  createEmployer,
} from '../support/factories';
import { requireSuccess } from '../support/httpClient';
import * as employeeActions from './employeeActions';
import * as employerActions from './employerActions';
import { expectOutstandingReported, expectPaidOnce } from './invariants';
import { Ledger } from './ledger';
import * as payrollActions from './payrollActions';
import { verifyActivity } from './statements';

/** Each takes the simulation, the event, and the employee at the event's `employeeIndex`. */
const ACTIONS = { ...employeeActions, ...employerActions, ...payrollActions };
/** Already the next day in UTC. */
const TIME_OF_DAY = 'T22:30:00-03:00';
const CLAIM_LIMIT = 100;
const REPORTED_EVENT_COUNT = 25;

/** Plays one employer's history against a server whose workers are not running. */
export class Simulation {
  runs = [];
  /** Everyone ever hired. */
  employees = [];
  /** The latest hire for each `employeeIndex`. */
  currentEmployees = [];

  constructor(server, recordState) {
    this.server = server;
    this.recordState = recordState;
  }

  async playHistory({ startDate, agreement, salaries, events }) {
    this.server.paymentGateway.payments = [];
    this.setToday(startDate);
    this.agreement = { ...agreement };
    this.employer = await createEmployer(this.server, agreement);
    await this.hireEmployee(0, salaries[0], '2027-01-01');
    await this.hireEmployee(1, salaries[1], '2027-03-18');

    for (const [index, event] of events.entries()) {
      await this.playEvent(event).catch((cause) => {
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
    await expectOutstandingReported(this);
    await Promise.all(this.employees.map(verifyActivity));
  }

  async playEvent(event) {
    if (event.date > this.today) {
      const firstDate = shiftDate(this.today, 1);
      this.setToday(event.date);
      await this.reportAttendance(this.employees, firstDate);
      await this.processPayments();
    }
    await ACTIONS[event.action](
      this,
      event,
      this.currentEmployees[event.employeeIndex]
    );
    await this.processPayments();
  }

  setToday(date) {
    this.today = date;
    this.server.clock.setTime(date + TIME_OF_DAY);
  }

  async hireEmployee(employeeIndex, salary, admissionDate) {
    const contract = { ...salary, admissionDate, status: 'active' };
    const employee = await createEmployee(this.server, {
      employer: this.employer,
      employment: contract,
      hasWorkDays: false,
    });
    employee.ledger = new Ledger(this, contract);
    this.employees.push(employee);
    this.currentEmployees[employeeIndex] = employee;
    await this.reportAttendance([employee], admissionDate);
  }

  /** Records each day from `firstDate` to today as worked by those of `employees` who are active. */
  async reportAttendance(employees, firstDate) {
    const rows = [];
    for (const { externalId, ledger } of employees) {
      if (ledger.contract.status !== 'active') continue;
      const months = new Set();
      for (
        let date = firstDate;
        date <= this.today;
        date = shiftDate(date, 1)
      ) {
        ledger.getTimesheet(getMonth(date)).daysWorked += 1;
        months.add(getMonth(date));
      }
      for (const month of months) {
        const timesheet = ledger.getTimesheet(month);
        rows.push(
          buildWorkDays(externalId, month, timesheet.daysWorked, timesheet)
        );
      }
    }
    await requireSuccess(this.employer.putWorkDays(rows));
  }

  /** Runs the payment worker once. The gateway is unreachable before a `settlementDate`. */
  async processPayments() {
    const withdrawals = this.employees
      .flatMap(({ ledger }) => ledger.withdrawals)
      .filter(({ status }) => status === 'processing');
    if (withdrawals.length === 0) return;

    // Retry delays follow PostgreSQL's clock, which the simulation cannot move.
    await this.server.pool.query(
      'UPDATE withdrawals SET next_attempt_at = now() WHERE next_attempt_at > now()'
    );
    const payments = [
      ...(await claimPayments(this.server, 'advances', CLAIM_LIMIT)),
      ...(await claimPayments(this.server, 'boletos', CLAIM_LIMIT)),
    ];
    const listIds = (items) => items.map(({ id }) => id).sort();
    expect(listIds(payments)).toEqual(listIds(withdrawals));

    for (const payment of payments) {
      const withdrawal = withdrawals.find(({ id }) => id === payment.id);
      const mode =
        withdrawal.settlementDate <= this.today
          ? withdrawal.paymentMode
          : 'unreachable';
      this.server.paymentGateway.mode = mode;
      await attemptPayment(this.server, payment);
      if (mode === 'unreachable') continue;
      withdrawal.status = mode === 'accepting' ? 'paid' : 'failed';
      if (payment.attemptCount > 1)
        this.recordState(`slow payout ${withdrawal.status}`);
    }
  }
}
