import { focusManager, onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';
import {
  NETWORK_MODES,
  NetworkSimulation,
} from '../../../../../test/support/networkSimulation';

const PARAMETERS = {
  seed: Number(process.env.SEQUENCE_SEED ?? 1),
  numRuns: Number(process.env.SEQUENCE_COUNT ?? 300),
};
const OUTCOMES = ['notSent', 'paid', 'failed'];

const modeArbitrary = fc.constantFrom(...Object.keys(NETWORK_MODES));
const modesArbitrary = fc.record({
  post: modeArbitrary,
  get: fc.oneof(fc.constant('normal'), modeArbitrary),
});
const durationArbitrary = fc.constantFrom(
  0,
  1000,
  16_000,
  40_000,
  105_000,
  130_000
);

/** Each step is the arbitrary of its argument, and the function that applies it. */
const STEPS = {
  confirm: [modesArbitrary, confirmRequest],
  setModes: [modesArbitrary, (simulation, modes) => (simulation.modes = modes)],
  wait: [durationArbitrary, (simulation, ms) => simulation.advanceTime(ms)],
  restart: [durationArbitrary, (simulation, ms) => simulation.restartApp(ms)],
  setOnline: [fc.boolean(), (_, value) => onlineManager.setOnline(value)],
  setFocused: [fc.boolean(), (_, value) => focusManager.setFocused(value)],
  settle: [fc.constantFrom('paid', 'failed'), settleWithdrawals],
  openReceipts: [fc.constant(null), openReceipts],
};

const sequenceArbitrary = fc.array(
  fc.oneof(
    ...Object.entries(STEPS).map(([name, [argumentArbitrary]]) =>
      fc.tuple(fc.constant(name), argumentArbitrary)
    )
  ),
  { maxLength: 50, size: 'max' }
);

/** `{ confirmedAt, reportedOutcomes, seenOutcome }` of the current sequence, by request id. */
let confirmations;

async function confirmRequest(simulation, modes) {
  const isBlocked = simulation.tracker
    .getRequests()
    .some(({ state }) => state === 'sending' || state === 'unacknowledged');
  if (isBlocked) return;
  const id = `request-${confirmations.size}`;
  confirmations.set(id, {
    confirmedAt: Date.now(),
    reportedOutcomes: new Set(),
  });
  simulation.modes = modes;
  await simulation.submitRequest(id);
}

function settleWithdrawals({ statuses }, finalStatus) {
  for (const [id, status] of statuses)
    if (status === 'processing') statuses.set(id, finalStatus);
}

function openReceipts({ tracker }) {
  for (const { id, state } of tracker.getRequests()) {
    if (OUTCOMES.includes(state)) confirmations.get(id).seenOutcome = state;
    tracker.markOutcomeSeen(id);
  }
}

/** Runs `steps`, and then 2 minutes on a healthy network in which the bank pays what is left. */
async function runSequence(steps) {
  const simulation = new NetworkSimulation();
  confirmations = new Map();
  await simulation.launchApp();

  for (const [name, argument] of [
    ...steps,
    ['setModes', { get: 'normal', post: 'normal' }],
    ['setOnline', true],
    ['setFocused', true],
    ['wait', 90_000],
    ['settle', 'paid'],
    ['wait', 30_000],
    ['openReceipts'],
  ]) {
    const [, applyStep] = STEPS[name];
    await applyStep(simulation, argument);
    await simulation.advanceTime(0);
    for (const { id, state } of simulation.tracker.getRequests())
      if (OUTCOMES.includes(state))
        confirmations.get(id).reportedOutcomes.add(state);
  }
  simulation.terminateApp();
  return simulation;
}

function assertAfterEachSequence(assertProperty) {
  return fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (steps) =>
      assertProperty(await runSequence(steps))
    ),
    PARAMETERS
  );
}

test("every confirmation ends with the employee seeing the server's outcome", async () => {
  const seenOutcomes = new Set();
  await assertAfterEachSequence(({ statuses }) => {
    for (const [id, { seenOutcome }] of confirmations) {
      expect(seenOutcome).toBe(statuses.get(id) ?? 'notSent');
      seenOutcomes.add(seenOutcome);
    }
  });

  expect(seenOutcomes).toEqual(new Set(OUTCOMES));
});

test("no outcome other than the server's is ever reported", () =>
  assertAfterEachSequence(({ statuses }) => {
    for (const [id, { reportedOutcomes }] of confirmations)
      expect([...reportedOutcomes]).toEqual([statuses.get(id) ?? 'notSent']);
  }));

test('every POST leaves within 2 minutes of its confirmation', () =>
  assertAfterEachSequence(({ calls }) => {
    for (const { options, time } of calls.post) {
      const { confirmedAt } = confirmations.get(options.idempotencyKey);
      expect(time - confirmedAt).toBeLessThan(120_000);
    }
  }));
