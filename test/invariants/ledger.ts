// The oracle: payroll's own books for one employment. It records what was earned, paid, drawn and
// withheld, and knows nothing of balances or of the advance cap.
import {
  countDaysInMonth,
  getMonth,
  shiftMonth,
  sumAmounts,
} from '@folego/core';

/** Law 4.090/1962: a month with this many days worked earns a twelfth of the 13th salary. */
const MIN_DAYS_PER_TWELFTH = 15;

/**
 * A source is the pay that a withdrawal is drawn against: `{ kind, period }`, where the kind is
 * 'wages' or 'commissions' with a month, or 'thirteenth' with a year.
 */
export class Ledger {
  timesheets = new Map();
  sales = [];
  /** Oldest first. `status` is 'processing', 'paid' or 'failed'. */
  withdrawals = [];
  /** `{ run, amountCents, frozenCentsById, withheldCentsById }` for each run that is not cancelled. */
  payslips = [];

  /** `calendar` holds the employer's `today` and `runs`. */
  constructor(calendar, contract) {
    this.calendar = calendar;
    this.contract = contract;
  }

  getTimesheet(month = getMonth(this.calendar.today)) {
    if (!this.timesheets.has(month))
      this.timesheets.set(month, {
        daysWorked: 0,
        absences: 0,
        prepaidCents: 0,
      });
    return this.timesheets.get(month);
  }

  /** Returns the source of a withdrawal of `type` made today. */
  getSource(type) {
    const month = getMonth(this.calendar.today);
    if (type === 'thirteenth')
      return { kind: 'thirteenth', period: month.slice(0, 4) };
    if (type !== 'commission') return { kind: 'wages', period: month };
    const source = { kind: 'commissions', period: month };
    return this.findLastPayingRun(source)
      ? { ...source, period: shiftMonth(month, 1) }
      : source;
  }

  /** Returns what payroll runs owe for `source` in all, in unrounded cents. */
  getEarnedCents({ kind, period }) {
    if (kind === 'commissions') {
      return sumAmounts(
        this.sales.filter(
          (sale) => sale.payrollMonth === period && sale.status === 'confirmed'
        )
      );
    }
    if (kind === 'wages') {
      const { daysWorked, prepaidCents } = this.getTimesheet(period);
      const monthCents = this.contract.netMonthlySalaryCents - prepaidCents;
      return daysWorked * Math.max(0, monthCents / countDaysInMonth(period));
    }
    const twelfthCount = [...this.timesheets].filter(
      ([month, { daysWorked }]) =>
        month.startsWith(period) && daysWorked >= MIN_DAYS_PER_TWELFTH
    ).length;
    return twelfthCount * (this.contract.grossMonthlySalaryCents / 12);
  }

  /** Returns the part of `source` that is on no payslip yet. */
  getUnpaidCents(source) {
    if (this.findLastPayingRun(source)) return 0;
    const paidCents = sumAmounts(this.listPayslips(source));
    return Math.max(0, this.getEarnedCents(source) - paidCents);
  }

  /** Finds the run, open or closed, after which nothing of `source` is left to pay. */
  findLastPayingRun(source) {
    return this.calendar.runs.find(
      (run) => run.kind !== 'thirteenthFirst' && isPaidByRun(source, run)
    );
  }

  listPayslips(source) {
    return this.payslips.filter(({ run }) => isPaidByRun(source, run));
  }

  hasTerminationPayslip() {
    return this.payslips.some(({ run }) => run.kind === 'termination');
  }

  listWithdrawals({ kind, period }) {
    return this.withdrawals.filter(
      ({ source, status }) =>
        status !== 'failed' && source.kind === kind && source.period === period
    );
  }

  /** Lists `withdrawals` that are not fully withheld, with the remainder as `amountCents`. */
  listDebts(withdrawals = this.withdrawals) {
    return withdrawals.flatMap((withdrawal) => {
      const amountCents =
        withdrawal.amountCents - sumAmounts(this.listWithholdings(withdrawal));
      return withdrawal.status === 'failed' || amountCents === 0
        ? []
        : { ...withdrawal, amountCents };
    });
  }

  /** Lists the debts that the unpaid part of `source` must cover. */
  listDebtsAgainst({ kind, period }) {
    return this.listDebts().filter((debt) => {
      if (kind === 'wages' && this.isOverdue(debt)) return true;
      if (debt.source.kind !== kind) return false;
      return kind === 'commissions' || debt.source.period === period;
    });
  }

  listWithholdings({ id }) {
    return this.payslips
      .filter(({ withheldCentsById }) => withheldCentsById[id] > 0)
      .map(({ run: { kind, month }, withheldCentsById }) => ({
        kind,
        month,
        amountCents: withheldCentsById[id],
      }));
  }

  findOpenPayslip({ id }) {
    return this.payslips.find(
      ({ run, frozenCentsById }) => run.isOpen && id in frozenCentsById
    );
  }

  /** A debt is overdue once its own source can no longer repay it, so that later wages must. */
  isOverdue(debt) {
    const { source } = debt;
    const run = this.findLastPayingRun(source);
    if (run && !run.isOpen) return true;
    if (this.findOpenPayslip(debt)) return false;
    const hasYearEnded =
      source.kind === 'thirteenth' &&
      !this.calendar.today.startsWith(source.period);
    return run !== undefined || hasYearEnded;
  }
}

export function isPaidByRun({ kind, period }, run) {
  const runKindPrefix = kind === 'thirteenth' ? 'thirteenth' : 'monthly';
  return run.kind.startsWith(runKindPrefix) && run.month.startsWith(period);
}

export function indexAmountsById(items) {
  return Object.fromEntries(items.map((item) => [item.id, item.amountCents]));
}
