import { waitFor } from '@testing-library/react-native';
import { createBill } from '../support/billFactories';
import { enableFakeTimers } from '../support/fakeTimers';
import { expectScheduledTitles, launchWithBills } from './billSteps';

const BOTH_REMINDERS = ['Energia vence em 3 dias', 'Energia vence hoje'];

/** Returns `time` on 10 September 2027 in the device's time zone. */
export function getDeviceTime(time) {
  return new Date(`2027-09-10T${time}`);
}

/** Starts at 08:00 with a bill that is due in 3 days and has a reminder 3 days before. */
export async function launchBeforeReminder(server, billOverrides = {}) {
  enableFakeTimers(getDeviceTime('08:00'));
  server.clock.setTime(getDeviceTime('08:00'));
  const context = await launchWithBills(server, [
    { dueDate: '2027-09-13', ...billOverrides },
  ]);
  await expectScheduledTitles(context.app, BOTH_REMINDERS);
  return context;
}

export function deliverTriggersAt(app, time) {
  jest.setSystemTime(getDeviceTime(time));
  return app.device.notifications.deliverUntil(Date.now());
}

/** Resolves once the app has applied a newer schedule, which a new bill's reminder identifies. */
export async function synchronizeAlerts({ app, employee }) {
  const { id } = await createBill(employee, {
    payee: 'Aluguel',
    dueDate: '2027-12-05',
  });
  await waitFor(async () => {
    await app.setAppState('background');
    await app.setAppState('active');
    const { scheduled } = app.device.notifications;
    expect(scheduled.map(({ data }) => data.id)).toContain(id);
  });
}

export function listDisplayedTitles(app) {
  return app.device.notifications.displayed.map(({ title }) => title);
}
