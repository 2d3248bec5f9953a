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
    billPayment: 'Salary available for bills',
  },
  actions: {
    salary: 'Advance salary',
    thirteenth: 'Advance 13th salary',
    commission: 'Advance commissions',
    bills: 'View my bills',
    personalLimit: 'View my limit',
  },
  calculation: 'How we calculate it',
  available: 'Available',
  lines: {
    netSalary: 'Net salary',
    prepaid: 'Mid-month or vacation pay',
    accruedSalary: 'Earned ({{daysWorked}}/{{daysInMonth}} days)',
    grossSalary: 'Gross salary',
    thirteenthBase: 'Gross with average variable pay',
    accruedThirteenth: 'Earned ({{months}}/12)',
    instalmentsPaid: 'Already paid by your employer',
    commissionsDue: 'Sales that count',
    limit: "Employer's cap ({{capPct}}%)",
    advanced: 'Advanced in {{period}}',
    outstanding: 'Already advanced from this cap',
    billsPaid: 'Bills paid in {{period}}',
    carriedOver: 'Left to deduct from earlier months',
    unavailable: 'Unavailable now',
    commissionDebt: 'Kept for advanced commissions',
    otherDebt: 'Kept for other deductions',
    paycheckCoverage: 'Not covered by the expected pay',
    instalmentCoverage: 'Kept for taxes and deductions',
    personalLimit: 'Above your monthly limit',
  },
  lineNotes: {
    overdrawn:
      'What you have used exceeds the cap by {{amount}}, so nothing is available.',
    commissionDebt:
      "You advanced more commissions than this payroll's sales now unlock. That happens, for example, when a sale is cancelled or moves to another payroll.",
    otherDebt:
      'What is still to be deducted takes up {{amount}} of the cap on these sales.',
    paycheckCoverage:
      'We offer only what your pay should cover after absences, mid-month pay, taxes and other deductions.',
    instalmentCoverage:
      'Taxes and deductions on the whole 13th come out of the second instalment. We offer only what should be left after them.',
    personalLimit:
      'You chose to advance up to {{personalLimit}} a month, and have advanced {{advanced}} this month.',
  },
  availableForBills: 'For bills, {{amount}} is available.',
  payrollNames: {
    monthly: '{{month}} payroll',
    thirteenthFirst: '13th, first instalment',
    thirteenthFinal: '13th, second instalment',
    termination: 'Severance',
  },
  pastDue: 'the expected date has passed',
  deduction: '{{amount}} will be deducted {{payroll}}.',
  pendingCredit:
    'Payroll was already calculated with a deduction of {{amount}} that you no longer owe. If it is made, we will return the amount.',
  repayment: {
    title: 'When it is deducted',
    newWithdrawal: 'What you use today is deducted {{payrolls}}.',
    separator: ', then ',
    showPayments: 'View upcoming payments',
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
      'With no absences, {{month}} counts from {{date}}, but does not raise the available amount yet.',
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
    empty: 'Your sales appear here once your employer reports them.',
    stale: 'This list may differ from the balance above.',
    sale: 'Sale on {{date}}',
    counted: 'Counts toward the balance',
    notCounted: {
      confirmed: 'Does not count',
      pending: 'Awaits your employer',
      cancelled: 'Will not be paid',
    },
    exclusionReasons: {
      closed:
        'This payroll has closed. A sale in it counts only if your employer confirms it and moves it to another payroll.',
      closing: 'This payroll is closing. Its sales can no longer be advanced.',
      tooFarAhead:
        'These sales count once their payroll is at most 3 months away. If the date is wrong, talk to HR.',
    },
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
    firstInstalmentUnreported: 'First instalment not reported',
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
    overdue: 'We have no date for that. If in doubt, talk to HR.',
  },
  zeroTitles: {
    BEFORE_FIRST_PAYROLL: 'Not started yet',
    PAYCHECK_FIXED: "This month's pay is final",
    THIRTEENTH_YEAR_ENDED: 'Closed for this year',
    DAYS_NOT_REPORTED: 'Days not reported yet',
    NO_SALARY_ACCRUED: 'Nothing earned yet',
    SALARY_PREPAID: 'Salary paid separately',
    NO_MONTH_COUNTED: 'Not unlocked yet',
    INSTALMENT_PAID: 'Instalment already paid',
    NO_COMMISSION_DUE: 'No sales to advance',
    FULLY_DRAWN: 'Balance fully used',
    NO_FIXED_PAY: 'No fixed salary',
    DEBT_CARRIED_OVER: 'Deduction from earlier months',
    COMMISSION_DEBT: 'Commissions to deduct',
    OTHER_DEBT: 'Amounts to deduct',
    PAYCHECK_INSUFFICIENT: 'Nothing left of your pay',
    INSTALMENT_INSUFFICIENT: 'Nothing left of the 13th',
    PERSONAL_LIMIT_REACHED: 'You reached your limit',
    pausedByEmployee: 'Paused by you',
    PAYROLL_DATA_INVALID: 'Salary needs checking',
  },
  zeroMessages: {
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
      'The balance appears once your employer confirms a sale for one of the next payrolls.',
    FULLY_DRAWN: {
      salary:
        'You have used everything that your {{month}} salary has unlocked so far.',
      thirteenth:
        'Your {{year}} advances add up to everything that the 13th has unlocked so far.',
      commission:
        'You have advanced everything that your confirmed sales unlock.',
    },
    NO_FIXED_PAY:
      'This balance comes from fixed salary, and your employer reported R$\u00a00,00.',
    DEBT_CARRIED_OVER:
      'What is left to deduct from earlier months takes up the cap that you have so far.',
    COMMISSION_DEBT:
      'Your salary is covering commissions that you already advanced.',
    OTHER_DEBT: 'Your commissions are covering amounts that you already used.',
    PAYCHECK_INSUFFICIENT:
      'By our estimate, nothing is left of your pay for another deduction.',
    INSTALMENT_INSUFFICIENT:
      'By our estimate, nothing is left of the 13th earned so far for another deduction.',
    PERSONAL_LIMIT_REACHED:
      'Your {{month}} advances have reached the {{personalLimit}} limit that you chose. It renews on {{renewalDate}}.',
    pausedByEmployee: 'You paused your advances in My limit.',
    PAYROLL_DATA_INVALID:
      'The salary that your employer reported looks wrong. Talk to HR.',
  },
  limitIncrease: 'The increase that you asked for applies from {{time}}.',
  nextIncrease: 'With no absences, you unlock {{amount}} on {{date}}.',
  removed: {
    title: 'Benefit unavailable',
    message:
      'Your employer no longer offers this advance. Your earlier requests stay in Activity.',
  },
};
