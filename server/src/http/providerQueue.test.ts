import { setImmediate as flushPromises } from 'node:timers/promises';
import { createProviderQueue } from './providerQueue';

let runInQueue, startedTasks;

beforeEach(() => {
  runInQueue = createProviderQueue({ options: { max: 6 } });
  startedTasks = new Map();
});

/** Queues one task for each name, such as "PUT a 1": the method, the employer and a label. */
function queueTasks(...names) {
  for (const name of names) {
    const [method, employerId] = name.split(' ');
    const task = () =>
      new Promise((resolve, reject) =>
        startedTasks.set(name, { resolve, reject })
      );
    runInQueue({ method, params: { employerId } }, task).catch(() => {});
  }
  return flushPromises();
}

const listStartedTasks = () => [...startedTasks.keys()];

test("a write delays only its own employer's writes", async () => {
  await queueTasks('PUT a 1', 'PUT a 2', 'DELETE a 3', 'GET a', 'PUT b');

  expect(listStartedTasks().sort()).toEqual(['GET a', 'PUT a 1', 'PUT b']);
});

test.each(['resolve', 'reject'])(
  "after a write's promise gets %s, only the oldest waiting write starts",
  async (settle) => {
    await queueTasks('PUT a 1', 'PUT a 2');

    startedTasks.get('PUT a 1')[settle]();
    await flushPromises();
    await queueTasks('PUT a 3');

    expect(listStartedTasks()).toEqual(['PUT a 1', 'PUT a 2']);
  }
);

test.each(['PUT', 'GET'])(
  'with 6 connections, 3 %s requests run at once',
  async (method) => {
    await queueTasks(...['a', 'b', 'c', 'd'].map((id) => `${method} ${id}`));

    expect(listStartedTasks()).toHaveLength(3);
  }
);
