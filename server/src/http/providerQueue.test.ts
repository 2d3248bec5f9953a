import { setImmediate as flushPromises } from 'node:timers/promises';
import { providerEndpoints } from '@folego/core/provider';
import { createProviderQueue } from './providerQueue';

let queue, startedTasks;

beforeEach(() => {
  queue = createProviderQueue({ options: { max: 6 } });
  startedTasks = new Map();
});

/** Queues one task for each name, such as "putWorkDays a 1": the endpoint, the employer and a label. */
function queueTasks(...names) {
  for (const name of names) {
    const [endpointName, employerId] = name.split(' ');
    const endpoint = providerEndpoints[endpointName];
    const task = () =>
      new Promise((resolve, reject) =>
        startedTasks.set(name, { resolve, reject })
      );
    queue
      .runInEmployerOrder(endpoint, employerId, () =>
        queue.runOnPoolShare(endpoint, task)
      )
      .catch(() => {});
  }
  return flushPromises();
}

test.each([
  ['putWorkDays a', 'closePayrollRun a', false],
  ['putWorkDays a', 'putWorkDays b', true],
  ['putWorkDays a', 'blockEmployment a', true],
  ['putWorkDays a', 'getLedger a', true],
  ['putAdjustment a', 'reverseWithdrawal a', false],
])('while %s runs, %s starts: %s', async (first, second, expectedIsStarted) => {
  await queueTasks(first, second);

  expect(startedTasks.has(second)).toBe(expectedIsStarted);
});

test.each([
  ['putWorkDays', 'putWorkDays c', false],
  ['putWorkDays', 'blockEmployment c', true],
  ['putWorkDays', 'searchEmployments', true],
  ['getLedger', 'getLedger c', false],
])(
  'while two of %s use a third of the pool, %s starts: %s',
  async (endpointName, third, expectedIsStarted) => {
    await queueTasks(`${endpointName} a`, `${endpointName} b`, third);

    expect(startedTasks.has(third)).toBe(expectedIsStarted);
  }
);

test.each(['resolve', 'reject'])(
  "after a write's promise gets %s, only the oldest waiting write starts",
  async (settle) => {
    await queueTasks('putWorkDays a 1', 'putWorkDays a 2');

    startedTasks.get('putWorkDays a 1')[settle]();
    await flushPromises();
    await queueTasks('putWorkDays a 3');

    expect([...startedTasks.keys()]).toEqual([
      'putWorkDays a 1',
      'putWorkDays a 2',
    ]);
  }
);
