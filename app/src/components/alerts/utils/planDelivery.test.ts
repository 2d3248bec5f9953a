import { planDelivery } from './planDelivery';

const NOW = 1000;
const buildReminder = (timestamp) => ({
  id: 'a',
  kind: 'billReminder',
  billId: 'bill-1',
  timestamp,
});
const OUTCOME = { id: 'b', kind: 'withdrawalOutcome', timestamp: 900 };

test('a future reminder is scheduled and logged', () => {
  expect(planDelivery([buildReminder(2000)], null, NOW)).toEqual({
    reminders: [buildReminder(2000)],
    dueAlerts: [],
    log: { a: 2000 },
  });
});

test('a fired reminder that latency moves into the future keeps its past timestamp', () => {
  expect(planDelivery([buildReminder(1200)], { a: 990 }, NOW)).toEqual({
    reminders: [buildReminder(990)],
    dueAlerts: [],
    log: { a: 990 },
  });
});

test("a pending reminder that the server's clock has passed takes the past timestamp", () => {
  const { reminders } = planDelivery([buildReminder(900)], { a: 5000 }, NOW);
  expect(reminders).toEqual([buildReminder(900)]);
});

test('of two past reminders of one bill, only the later is listed', () => {
  const alerts = [buildReminder(100), { ...buildReminder(900), id: 'later' }];
  const { reminders } = planDelivery(alerts, {}, NOW);
  expect(reminders).toMatchObject([{ id: 'later' }]);
});

test('an outcome that is not in the log is due', () => {
  expect(planDelivery([OUTCOME], {}, NOW).dueAlerts).toEqual([OUTCOME]);
});

test('a displayed outcome is not due again', () => {
  const { log } = planDelivery([OUTCOME], {}, NOW);
  expect(planDelivery([OUTCOME], log, NOW).dueAlerts).toEqual([]);
});

test('a displayed outcome is not due again after the device clock is set back', () => {
  const { log } = planDelivery([OUTCOME], {}, NOW);
  const alerts = [{ ...OUTCOME, timestamp: 400 }];
  expect(planDelivery(alerts, log, 500).dueAlerts).toEqual([]);
});

test('an outcome in the first schedule after sign-in is logged without being due', () => {
  expect(planDelivery([OUTCOME], null, NOW)).toMatchObject({
    dueAlerts: [],
    log: { b: 1000 },
  });
});

test('an unlisted alert stays in the log only if it was shown in the last 48 hours', () => {
  const previousLog = { expired: 0, shown: 1, pending: 172_800_001 };
  expect(planDelivery([], previousLog, 172_800_000).log).toEqual({ shown: 1 });
});
