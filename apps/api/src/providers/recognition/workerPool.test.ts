import { setImmediate } from 'node:timers/promises';
import { afterEach, describe, expect, it } from 'vitest';
import { createWorkerPool } from './workerPool';

const script = new URL('../../../test/bills/obedientWorker.js', import.meta.url);

let pool;
const open = (options = {}) =>
  (pool = createWorkerPool({ script, size: 1, maxWaiting: 2, waitLimitMs: 30_000, timeLimitMs: 30_000, ...options }));
afterEach(() => pool.close());

describe('a worker pool', () => {
  it('keeps one worker for job after job, and refuses what its queue cannot hold', async () => {
    open();
    const outcomes = await Promise.all([1, 2, 3, 4].map(() => pool.run('pid')));
    expect(outcomes).toEqual([...Array(3).fill({ result: outcomes[0].result }), { failure: 'busy' }]);
  });

  it('fails the job that crashed its worker, and runs the next', async () => {
    open();
    expect(await Promise.all([pool.run('crash'), pool.run('pid')])).toEqual([
      { failure: 'failed' },
      { result: expect.any(Number) },
    ]);
  });

  it('ends a job that never finishes, and turns away one that waited too long', async () => {
    open({ waitLimitMs: 50, timeLimitMs: 300 });
    expect(await Promise.all([pool.run('spin'), pool.run('pid')])).toEqual([
      { failure: 'failed' },
      { failure: 'busy' },
    ]);
  });

  it('answers every caller and leaves no process behind when it closes', async () => {
    const { result: pid } = await open().run('pid');
    const outcomes = Promise.all([pool.run('spin'), pool.run('pid')]);
    await setImmediate();
    await pool.close();
    expect(await outcomes).toEqual([{ failure: 'failed' }, { failure: 'busy' }]);
    expect(() => process.kill(pid, 0)).toThrow('ESRCH');
    expect(await pool.run('pid')).toEqual({ failure: 'busy' });
  });
});
