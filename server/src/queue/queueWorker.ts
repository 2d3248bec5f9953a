import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { recordWorkerPass } from '../metrics/processMetrics';

export interface QueueWorker {
  /** Stops claiming jobs, and resolves once the claimed ones have finished. */
  stop(): Promise<void>;
}

interface QueueWorkerOptions<Job> {
  /** Labels the worker's logs and metrics. */
  name: string;
  logger: Logger;
  pollIntervalMs: number;
  /** Up to twice this many jobs run at once. */
  batchSize: number;
  /** Must postpone the jobs that it returns, so that they are claimed again after a crash. */
  claimJobs(limit: number): Promise<Job[]>;
  processJob(job: Job): Promise<void>;
}

export function startQueueWorker<Job>(
  options: QueueWorkerOptions<Job>
): QueueWorker {
  const { name, pollIntervalMs, batchSize, claimJobs, processJob } = options;
  const logger = options.logger.child({ worker: name });
  const runningJobs = new Set<Promise<unknown>>();
  let isStopping = false;

  function startJob(job: Job): void {
    const runningJob = processJob(job)
      .catch((error) =>
        logger.error({ error }, 'Job failed and will be claimed again')
      )
      .finally(() => runningJobs.delete(runningJob));
    runningJobs.add(runningJob);
  }

  async function claimBatch(): Promise<Job[]> {
    try {
      const jobs = await claimJobs(batchSize);
      recordWorkerPass(name);
      return jobs;
    } catch (error) {
      logger.error({ error }, 'Claiming jobs failed');
      return [];
    }
  }

  async function runLoop(): Promise<void> {
    while (!isStopping) {
      const jobs = await claimBatch();
      jobs.forEach(startJob);
      if (jobs.length < batchSize) await sleep(pollIntervalMs);
      while (runningJobs.size > batchSize) await Promise.race(runningJobs);
    }
    await Promise.all(runningJobs);
  }

  const loop = runLoop();
  return {
    stop() {
      isStopping = true;
      return loop;
    },
  };
}
