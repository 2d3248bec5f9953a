import { planDelivery } from './planDelivery';

const NOW = 1000;
const buildReminder = (timestamp) => ({
  id: 'a',
  kind: 'billReminder',
  timestamp,
});
const OUTCOME = { id: 'b', kind: 'withdrawalOutcome', timestamp: 900 };

test('a future reminder is scheduled and logged', () => {
  expect(planDelivery([buildReminder(2000)], null, NOW)).toEqual({
    scheduledAlerts: [buildReminder(2000)],
    dueAlerts: [],
    log: { a: 2000 },
  });
});

test('a fired reminder that latency moves into the future keeps its past timestamp', () => {
  expect(planDelivery([buildReminder(1200)], { a: 990 }, NOW)).toEqual({
    scheduledAlerts: [buildReminder(990)],
    dueAlerts: [],
    log: { a: 990 },
  });
});

test("a pending reminder that the server's clock has passed is due and unscheduled", () => {
  expect(planDelivery([buildReminder(900)], { a: 5000 }, NOW)).toEqual({
    scheduledAlerts: [],
    dueAlerts: [buildReminder(900)],
    log: { a: 1000 },
  });
});

test('a past reminder that was never scheduled is not due', () => {
  expect(planDelivery([buildReminder(900)], {}, NOW).dueAlerts).toEqual([]);
});

test('an outcome is due once', () => {
  const { dueAlerts, log } = planDelivery([OUTCOME], {}, NOW);
  expect(dueAlerts).toEqual([OUTCOME]);
  expect(planDelivery([OUTCOME], log, NOW).dueAlerts).toEqual([]);
});

test('a displayed outcome is not due again after the device clock is set back', () => {
  const { log } = planDelivery([OUTCOME], {}, NOW);
  const alerts = [{ ...OUTCOME, timestamp: 400 }];
  expect(planDelivery(alerts, log, 500).dueAlerts).toEqual([]);
});

test('an outcome from before the sign-in is never due', () => {
  const { dueAlerts, log } = planDelivery([OUTCOME], null, NOW);
  expect(dueAlerts).toEqual([]);
  expect(planDelivery([OUTCOME], log, NOW).dueAlerts).toEqual([]);
});

test('an unlisted alert stays in the log only if it was shown in the last 48 hours', () => {
  const previousLog = { expired: 0, shown: 1, pending: 172_800_001 };
  expect(planDelivery([], previousLog, 172_800_000).log).toEqual({ shown: 1 });
});
