import type { balance as portuguese } from '../pt-BR/balance';

export const balance: typeof portuguese = {
  names: {
    salary: 'Salary',
    thirteenth: '13th salary',
    commission: 'Commissions',
  },
  titles: {
    salary: 'Your salary',
    thirteenth: 'Your {{year}} 13th salary',
    commission: 'Your commissions',
  },
  availableLabels: {
    salary: 'Salary available',
    thirteenth: '13th salary available',
    commission: 'Commissions available',
    bills: 'Salary available for bills',
  },
  actions: {
    salary: 'Advance salary',
    thirteenth: 'Advance 13th salary',
    commission: 'Advance commissions',
    bills: 'View my bills',
  },
  calculation: 'How we calculate it',
  available: 'Available',
  lines: {
    commissionDebt: 'Commissions advanced in excess',
    otherDebt: 'Other amounts to deduct',
    paycheckCoverage: 'Not covered by the expected pay',
    instalmentCoverage: 'Kept for taxes and deductions',
    personalLimit: 'Above your own limit',
    netSalary: 'Net salary',
    prepaid: 'Mid-month or vacation pay',
    accruedSalary: 'Earned ({{daysWorked}}/{{daysInMonth}} days)',
    grossSalary: 'Gross salary',
    accruedThirteenth: 'Earned ({{months}}/12)',
    instalmentsPaid: 'Already paid by your employer',
    commissionsDue: 'Confirmed for the next payroll',
    limit: "Employer's cap ({{capPct}}%)",
    advanced: 'Advanced in {{period}}',
    outstanding: 'Advanced and not yet deducted',
    billsPaid: 'Bills paid in {{period}}',
    carriedOver: 'Left to deduct from earlier months',
    overdrawn: 'Adjustment to stay at zero',
    unavailable: 'Unavailable now',
  },
  repaymentNotes: {
    salary: 'What you use is deducted from next payroll.',
    thirteenth: 'An advance is deducted from the next 13th salary payroll.',
    commission:
      'An advance is deducted from the payroll that pays the commissions.',
  },
  reportedOn:
    'Your employer sent this data on {{date}}. If something is wrong, talk to HR.',
  workDays: {
    title: '{{daysWorked}} of {{daysInMonth}} days worked',
    rule: 'Days off and weekends count too.',
    absences_zero: 'No absences this month.',
    absences_one: '{{count}} absence is already left out.',
    absences_other: '{{count}} absences are already left out.',
  },
  months: {
    title_zero: 'No month counts yet',
    title_one: '{{count}} of 12 months counts',
    title_other: '{{count}} of 12 months count',
    rule: 'A month counts with 15 days worked.',
    currentIncrease_one:
      '{{count}} more day and {{month}} unlocks another {{amount}}, on {{date}}.',
    currentIncrease_other:
      '{{count}} more days and {{month}} unlocks another {{amount}}, on {{date}}.',
    laterIncrease:
      'With no absences, {{month}} unlocks another {{amount}} on {{date}}.',
    coveredIncrease:
      'With no absences, {{month}} counts from {{date}}, but you have already received its share.',
    admission: 'You joined the company on {{date}}.',
    notReported: 'Your employer has not reported the months marked "?".',
  },
  monthStates: {
    counted: 'counts',
    inProgress: 'in progress, {{daysWorked}} of 15 days',
    tooFewDays: 'does not count, {{daysWorked}} of 15 days',
    notReported: 'not reported by your employer',
    beforeAdmission: 'before you joined',
    future: 'not started',
  },
  sales: {
    title: 'Your sales',
    rule: 'Only confirmed commissions that the next payroll pays are counted.',
    empty: 'Your sales appear here once your employer reports them.',
    sale: 'Sale on {{date}}',
    payroll: '{{month}} payroll',
    notPaid: 'Will not be paid',
    showMore: 'Show more sales',
    statuses: {
      confirmed: 'Confirmed',
      pending: 'Pending',
      cancelled: 'Cancelled',
    },
  },
  blockedTitles: {
    BENEFITS_PAUSED: 'Benefits paused by your employer',
    SECURITY_HOLD: 'Security hold',
    PAYROLL_CUTOFF: 'Payroll is closing',
    PAYROLL_DATA_STALE: 'Payroll data is late',
    PAYROLL_DATA_INVALID: 'Salary needs checking',
    LIMIT_REACHED: 'Monthly limit reached',
  },
  blockedMessages: {
    suspended:
      'Advances and bill payments are not possible now. Your history stays in Activity. If in doubt, talk to HR.',
    terminated: 'Your contract has ended. Your history stays in Activity.',
    phoneChanged:
      'Your employer changed the phone number on your record. For your security, no money moves until {{time}}.',
    blockedBySupport:
      'Support has blocked your account, and no money moves meanwhile. Contact support to lift the block.',
    advanceCutoff:
      'Advances are on hold until your employer closes the {{month}} payroll.',
    billCutoff:
      'The {{month}} payroll has not closed yet. Bill payments are on hold until your employer closes it.',
    thirteenthCutoff:
      'Your employer is closing the 13th salary payroll. The 13th cannot be advanced meanwhile.',
    firstInstalmentUnreported:
      '13th salary advances are on hold until your employer reports what it paid in the first instalment.',
    PAYROLL_DATA_STALE:
      'Your employer has sent no payroll data for over {{dayCount}} days. Your balance is on hold until it does.',
    PAYROLL_DATA_INVALID:
      'The salary that your employer reported looks wrong. Your balance is on hold until it is corrected. Talk to HR.',
    LIMIT_REACHED_zero: 'Your employer allows no advances this month.',
    LIMIT_REACHED_one:
      "You have used this month's advance. The limit renews on {{renewalDate}}.",
    LIMIT_REACHED_other:
      "You have used this month's {{count}} advances. The limit renews on {{renewalDate}}.",
  },
  cutoffEnd: {
    date: 'They should be back by {{date}}.',
    businessDay: 'They should be back by the 5th business day of {{month}}.',
    overdue: 'The closing is late. If in doubt, talk to HR.',
  },
  zeroTitles: {
    NO_FIXED_PAY: 'No fixed salary',
    DEBT_CARRIED_OVER: 'Deduction from earlier months',
    COMMISSION_DEBT: 'Commissions to deduct',
    OTHER_DEBT: 'Amounts to deduct',
    PAYCHECK_INSUFFICIENT: 'Paycheck fully committed',
    INSTALMENT_INSUFFICIENT: 'Instalment fully committed',
    PERSONAL_LIMIT_REACHED: 'Your limit is reached',
    PAYROLL_DATA_INVALID: 'Salary needs checking',
    BEFORE_FIRST_PAYROLL: 'Not started yet',
    PAYCHECK_FIXED: "This month's pay is final",
    THIRTEENTH_YEAR_ENDED: 'Closed for this year',
    DAYS_NOT_REPORTED: 'Days not reported yet',
    NO_SALARY_ACCRUED: 'Nothing earned yet',
    SALARY_PREPAID: 'Salary paid separately',
    NO_MONTH_COUNTED: 'Not unlocked yet',
    INSTALMENT_PAID: 'Instalment already paid',
    NO_COMMISSION_DUE: 'None confirmed for this payroll',
    FULLY_DRAWN: 'Balance fully used',
  },
  zeroMessages: {
    NO_FIXED_PAY: 'Your employer reported no fixed salary.',
    DEBT_CARRIED_OVER:
      'What is left to deduct from earlier months takes up your limit.',
    COMMISSION_DEBT:
      'You advanced commissions that this payroll will no longer pay.',
    OTHER_DEBT:
      'Your commissions will cover amounts that you already advanced.',
    PAYCHECK_INSUFFICIENT: 'Your expected pay covers no further deduction.',
    INSTALMENT_INSUFFICIENT:
      'After taxes, your 13th covers no further deduction.',
    PERSONAL_LIMIT_REACHED: 'You reached the monthly limit that you chose.',
    PAYROLL_DATA_INVALID:
      'The salary that your employer reported looks wrong. Contact HR.',
    BEFORE_FIRST_PAYROLL: 'Fôlego starts at your employer in {{firstMonth}}.',
    PAYCHECK_FIXED:
      'The {{month}} payroll can no longer change. Your balance grows again from {{renewalDate}}.',
    THIRTEENTH_YEAR_ENDED:
      "The {{year}} 13th salary is closed. Next year's starts to unlock on 15 January.",
    DAYS_NOT_REPORTED:
      'Your employer has not reported your days for {{month}}. The balance appears once it does.',
    NO_SALARY_ACCRUED:
      'You have not earned salary in {{month}} yet. The balance grows with each day worked.',
    SALARY_PREPAID:
      'All of your {{month}} salary is paid outside payroll, as mid-month or vacation pay.',
    NO_MONTH_COUNTED:
      "In your employer's data, no month of {{year}} has 15 days worked yet.",
    INSTALMENT_PAID:
      'The instalment your employer paid covers all the 13th salary earned so far.',
    NO_COMMISSION_DUE:
      'The balance appears once your employer confirms a commission for the next payroll.',
    FULLY_DRAWN: 'You have used everything unlocked so far.',
  },
  nextIncrease: 'With no absences, you unlock {{amount}} on {{date}}.',
  removed: {
    title: 'Benefit unavailable',
    message:
      'Your employer no longer offers this advance. Your earlier requests stay in Activity.',
  },
};
