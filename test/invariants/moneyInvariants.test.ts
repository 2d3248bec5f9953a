import fc from 'fast-check';
import { historyArbitrary } from './history';
import { Simulation } from './simulation';
import { runWithWorkerlessServer } from './workerlessServer';

// For a longer search: HISTORY_SEED=2 HISTORY_COUNT=100 npx jest test/invariants
const SEED = Number(process.env.HISTORY_SEED ?? 1);
const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 5);
const TIMEOUT_PER_HISTORY_MS = 60_000;

/** The property says nothing about a state that no history reaches. */
const REQUIRED_STATES = [
  'salary takes a whole balance',
  'thirteenth takes a whole balance',
  'commission takes a whole balance',
  'billPayment takes a whole balance',
  'concurrent request refused',
  'paid request repeated',
  'failed request repeated',
  'slow payout paid',
  'slow payout failed',

  'refused with BENEFIT_DISABLED',
  'refused with BENEFITS_PAUSED',
  'refused with PAYROLL_CUTOFF',
  'refused with LIMIT_REACHED',
  'refused with INSUFFICIENT_BALANCE',

  'salary breakdown has prepaid',
  'salary breakdown has carriedOver',
  'salary breakdown has overdrawn',
  'salary breakdown has unavailable',
  'thirteenth breakdown has instalmentsPaid',
  'thirteenth breakdown has overdrawn',
  'thirteenth breakdown has unavailable',
  'commission breakdown has overdrawn',

  'run opened before the cutoff',
  'run opened in a later month',
  'run cancelled',
  'run skips a slow payout',
  'result raised',
  'result lowered',
  'correction refused',
  'monthly run leaves a remainder',
  'monthly run freezes overdue salary',
  'monthly run freezes overdue thirteenth',
  'monthly run freezes overdue commission',
  'monthly run freezes overdue billPayment',
  'vacation run freezes thirteenth',
  'thirteenthFirst run freezes thirteenth',
  'thirteenthFirst run leaves a remainder',
  'thirteenthFinal run freezes thirteenth',
  'thirteenthFinal run leaves a remainder',
  'termination run freezes thirteenth',
  'termination run leaves a remainder',
  'termination run refused',
];

test(
  'random multi-year histories keep the four money invariants and tell employees what payroll deducts',
  async () => {
    const unreachedStates = new Set(REQUIRED_STATES);
    const recordState = (state) => unreachedStates.delete(state);
    const property = fc.asyncProperty(historyArbitrary, (history) =>
      runWithWorkerlessServer((server) =>
        new Simulation(server, recordState).playHistory(history)
      )
    );

    await fc.assert(property, {
      seed: SEED,
      numRuns: HISTORY_COUNT,
      unbiased: true,
      // Shrinking would replay thousands of histories; a failure lists its last events instead.
      endOnFailure: true,
    });
    expect([...unreachedStates]).toEqual([]);
  },
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS
);
