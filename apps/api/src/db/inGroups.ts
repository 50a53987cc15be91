import { setImmediate as nextTurn } from 'node:timers/promises';

// Keeps one statement well within the 32,766 values that SQLite takes.
const MAX_JOBS = 250;

type Waiting<Job, Result> = { job: Job; resolve: (result: Result) => void; reject: (error: unknown) => void };

/**
 * Hands the jobs that arrive together under one key to one call of `run`, so that they share a round trip to the
 * database and a wait for the disk. A job joins only a call that has not started, and a lone job waits for no timer.
 */
export const inGroups = <Job, Result>(
  run: (key: string, jobs: Job[]) => Promise<Result[]>,
): ((key: string, job: Job) => Promise<Result>) => {
  const queues = new Map<string, Waiting<Job, Result>[]>();

  const drain = async (key: string, queue: Waiting<Job, Result>[]): Promise<void> => {
    while (queue.length > 0) {
      // Lets the other requests that have already arrived reach the queue.
      await nextTurn();
      const group = queue.splice(0, MAX_JOBS);
      const jobs = group.map(({ job }) => job);
      await run(key, jobs).then(
        (results) => results.forEach((result, index) => group[index]?.resolve(result)),
        (error: unknown) => group.forEach(({ reject }) => reject(error)),
      );
    }
    queues.delete(key);
  };

  return (key, job) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(key) ?? [];
      queue.push({ job, resolve, reject });
      if (queues.has(key)) return;
      queues.set(key, queue);
      void drain(key, queue);
    });
};
