// Generates an employer's history: its starting terms and a list of dated events.
import { buildDate, getMonthNumber, shiftDate, shiftMonth } from '@folego/core';
import fc from 'fast-check';
import {
  agreementArbitrary,
  createRunPlanArbitrary,
  salaryArbitrary,
} from './arbitraries';
import { providerEventArbitrary, sequenceArbitrary } from './eventArbitraries';

/** From September or October, this covers two 13th salaries and the January after each. */
const MONTH_COUNT = 17;
const NOVEMBER = 11;
const DECEMBER = 12;
const SECOND_TERMINATION_RUN_DELAY_DAYS = 45;

const monthPlanArbitrary = fc.record({
  sequences: fc.array(sequenceArbitrary, { minLength: 6, maxLength: 10 }),
  eventDuringMonthlyRun: fc.option(providerEventArbitrary, { freq: 2 }),
  // An `openDay` above the month's length makes the run late.
  monthlyRun: createRunPlanArbitrary(16, 40),
  firstInstalmentRun: createRunPlanArbitrary(5, 25),
  // Null when payroll pays the final instalment without a run.
  finalInstalmentRun: fc.option(createRunPlanArbitrary(5, 28), { freq: 3 }),
});

export const historyArbitrary = fc
  .record({
    startMonth: fc.constantFrom('2027-09', '2027-10'),
    agreement: agreementArbitrary,
    salaries: fc.tuple(salaryArbitrary, salaryArbitrary),
    monthPlans: fc.array(monthPlanArbitrary, {
      minLength: MONTH_COUNT,
      maxLength: MONTH_COUNT,
    }),
  })
  .map(({ startMonth, agreement, salaries, monthPlans }) => ({
    startDate: buildDate(startMonth, 1),
    agreement: { ...agreement, firstPayrollMonth: shiftMonth(startMonth, 1) },
    salaries,
    events: scheduleEvents(startMonth, monthPlans),
    [fc.toStringMethod]: () => `${MONTH_COUNT} months from ${startMonth}`,
  }));

function scheduleEvents(startMonth, monthPlans) {
  const events = [];
  let lastCloseDate = '';
  monthPlans.forEach((plan, index) => {
    const month = shiftMonth(startMonth, index);
    for (const event of plan.sequences.flat())
      events.push(...scheduleEvent(month, event));
    if (index > 0) {
      events.push(
        ...scheduleRun('monthly', month, plan.monthlyRun, lastCloseDate)
      );
      lastCloseDate = events.at(-1).date;
      if (plan.eventDuringMonthlyRun)
        events.splice(-1, 0, {
          ...plan.eventDuringMonthlyRun,
          date: lastCloseDate,
          employeeIndex: 0,
        });
    }
    if (getMonthNumber(month) === NOVEMBER)
      events.push(
        ...scheduleRun('thirteenthFirst', month, plan.firstInstalmentRun)
      );
    if (getMonthNumber(month) === DECEMBER && plan.finalInstalmentRun)
      events.push(
        ...scheduleRun('thirteenthFinal', month, plan.finalInstalmentRun)
      );
  });
  return events.sort((first, second) => first.date.localeCompare(second.date));
}

/** Returns the event with its date, and the later events that it causes. */
function scheduleEvent(month, { day, runPlan, ...event }) {
  const { action, employeeIndex } = event;
  const date = getDate(month, day);
  const events = [{ date, ...event }];

  if (action === 'suspendEmployee') {
    const endDate = shiftDate(date, event.dayCount);
    events.push({ date: endDate, action: 'reinstateEmployee', employeeIndex });
  }
  if (action === 'payVacation' && getMonthNumber(month) < NOVEMBER) {
    const plan = { ...runPlan, openDay: day, employeeIndex };
    events.push(...scheduleRun('thirteenthFirst', month, plan, date));
  }
  if (action === 'terminateEmployee') {
    for (const delayDays of [0, SECOND_TERMINATION_RUN_DELAY_DAYS]) {
      const plan = { ...runPlan, openDay: day + runPlan.openDay + delayDays };
      events.push(...scheduleRun('termination', month, plan, date));
    }
    events.push({
      ...event,
      date: shiftDate(date, 10),
      action: 'replaceEmployee',
    });
  }
  return events;
}

function scheduleRun(kind, month, plan, earliestDate = '') {
  const { openDay, employeeIndex, withheldPct } = plan;
  const runId = [kind, month, openDay, employeeIndex ?? 'all'].join('-');
  const getRunDate = (day) => [getDate(month, day), earliestDate].sort()[1];
  const opening = { action: 'openRun', runId, kind, month, employeeIndex };
  const closing = { action: 'closeRun', runId, withheldPct };
  const cancelledAttempt = [
    { date: getRunDate(openDay - 4), ...opening },
    ...(plan.cancelledStatus === 'closed'
      ? [{ date: getRunDate(openDay - 4), ...closing }]
      : []),
    { date: getRunDate(openDay - 2), action: 'cancelRun', runId },
  ];
  const closeDate = shiftDate(getRunDate(openDay), plan.durationDays);
  return [
    ...(plan.cancelledStatus ? cancelledAttempt : []),
    { date: getRunDate(openDay), ...opening },
    { date: closeDate, ...closing },
  ];
}

/** `day` counts from the first of `month`, and can fall in another month. */
function getDate(month, day) {
  return shiftDate(buildDate(month, 1), day - 1);
}
