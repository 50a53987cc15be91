import { fork, type ChildProcess, type Serializable } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';

type PoolOptions = {
  /** The worker's file, which calls `serveJobs`. */
  script: URL;
  size: number;
  maxWaiting: number;
  /** A job that has not started by then is `busy`. */
  waitLimitMs: number;
  /** A job that has not ended by then, waiting included, is `failed`. */
  timeLimitMs: number;
};

type Outcome<Result> = { result: Result } | { failure: 'busy' | 'failed' };

type WorkerPool<Job, Result> = { run: (job: Job) => Promise<Outcome<Result>>; close: () => Promise<void> };

const IDLE_MS = 5 * 60_000;

/** The build puts every module in one folder, so a worker is this file's neighbour, built or not. */
export const workerScript = (name: string): URL =>
  new URL(`./${name}.worker${extname(import.meta.url)}`, import.meta.url);

/**
 * Runs jobs one at a time in each of up to `size` child processes, started when needed. They are processes rather
 * than threads because a native decoder that crashes or runs out of memory takes its whole process with it.
 */
export const createWorkerPool = <Job extends Serializable, Result>(options: PoolOptions): WorkerPool<Job, Result> => {
  const alive = new Set<ChildProcess>();
  const idle = new Map<ChildProcess, NodeJS.Timeout>();
  const waiting = new Set<(admitted: boolean) => void>();
  let running = 0;
  let closed = false;

  const stop = (worker: ChildProcess): void => {
    clearTimeout(idle.get(worker));
    idle.delete(worker);
    worker.kill('SIGKILL');
  };

  const start = (): ChildProcess => {
    const execArgv = options.script.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [];
    const worker = fork(options.script, { execArgv, serialization: 'advanced', stdio: ['ignore', 'ignore', 2, 'ipc'] });
    const forget = (): void => {
      alive.delete(worker);
      stop(worker);
    };
    alive.add(worker.once('exit', forget).on('error', forget));
    // A resting worker must not keep the server from exiting. It leaves when its channel closes.
    worker.unref();
    worker.channel?.unref();
    return worker;
  };

  const admit = (): Promise<boolean> =>
    new Promise((resolve) => {
      const settle = (admitted: boolean): void => {
        clearTimeout(timer);
        waiting.delete(settle);
        if (admitted) running += 1;
        resolve(admitted);
      };
      const timer = setTimeout(settle, options.waitLimitMs, false);
      if (running < options.size) settle(true);
      else if (waiting.size < options.maxWaiting) waiting.add(settle);
      else settle(false);
    });

  const perform = (job: Job, limitMs: number): Promise<Outcome<Result>> =>
    new Promise((resolve) => {
      const [worker = start()] = idle.keys();
      clearTimeout(idle.get(worker));
      idle.delete(worker);
      const settle = (outcome: Outcome<Result>): void => {
        clearTimeout(timer);
        worker.off('message', succeed).off('exit', fail).off('error', fail);
        resolve(outcome);
      };
      const succeed = (result: Result): void => {
        idle.set(worker, setTimeout(stop, IDLE_MS, worker).unref());
        settle({ result });
      };
      const fail = (): void => {
        stop(worker);
        settle({ failure: 'failed' });
      };
      const timer = setTimeout(fail, limitMs);
      worker.on('message', succeed).on('exit', fail).on('error', fail).send(job);
    });

  return {
    run: async (job) => {
      const deadline = performance.now() + options.timeLimitMs;
      if (!(await admit()) || closed) return { failure: 'busy' };
      try {
        return await perform(job, deadline - performance.now());
      } finally {
        running -= 1;
        const [next] = waiting;
        next?.(true);
      }
    },
    close: async () => {
      closed = true;
      for (const settle of waiting) settle(false);
      await Promise.all(
        [...alive].map((worker) => {
          worker.ref();
          stop(worker);
          return once(worker, 'exit');
        }),
      );
    },
  };
};

/** The worker's side. A job that throws ends the process, so that the next job starts on a clean one. */
export const serveJobs = <Job, Result>(handle: (job: Job) => Promise<Result>): void => {
  process.on('message', async (job: Job) => process.send?.(await handle(job)));
  process.on('disconnect', () => process.exit());
  // Ctrl+C reaches the whole process group. The server finishes its requests first, and then ends its workers.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
};
