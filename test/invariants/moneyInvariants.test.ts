import fc from 'fast-check';
import { historyArbitrary } from './history';
import { REQUIRED_STATES } from './requiredStates';
import { Simulation } from './simulation';
import { runWithWorkerlessServer } from './workerlessServer';

// For a longer search: HISTORY_SEED=2 HISTORY_COUNT=100 npx jest test/invariants
const SEED = Number(process.env.HISTORY_SEED ?? 3);
const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 5);
const TIMEOUT_PER_HISTORY_MS = 60_000;

test(
  'random histories keep the five money invariants',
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
