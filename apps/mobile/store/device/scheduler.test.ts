import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Scheduler } from './scheduler';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const started = async () => {
  const call = () => vi.fn(async () => {});
  const work = { push: call(), pull: call(), refresh: call(), inForeground: vi.fn(() => true) };
  const scheduler = new Scheduler(work);
  scheduler.wake();
  await vi.advanceTimersByTimeAsync(0);
  vi.clearAllMocks();
  return { work, scheduler };
};

test('a burst of keystrokes is sent once', async () => {
  const { work, scheduler } = await started();
  for (let key = 0; key < 5; key++) {
    scheduler.edited();
    await vi.advanceTimersByTimeAsync(60);
  }
  await vi.advanceTimersByTimeAsync(5000);
  expect(work.push).toHaveBeenCalledTimes(1);
});

test('an edit made during a send is sent soon after it', async () => {
  const { work, scheduler } = await started();
  work.push.mockImplementationOnce(async () => scheduler.edited());
  scheduler.edited();
  await vi.advanceTimersByTimeAsync(1000);
  expect(work.push).toHaveBeenCalledTimes(2);
});

test('an assessment is pulled every few seconds while it is open and the app is in front', async () => {
  const { work, scheduler } = await started();
  const close = scheduler.watch('draft');
  await vi.advanceTimersByTimeAsync(10_000);
  expect(work.pull.mock.calls).toEqual([['draft'], ['draft'], ['draft']]);
  work.inForeground.mockReturnValue(false);
  await vi.advanceTimersByTimeAsync(10_000);
  work.inForeground.mockReturnValue(true);
  close();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(work.pull).toHaveBeenCalledTimes(3);
});

test('failures back off, and a new connection tries at once', async () => {
  const { work, scheduler } = await started();
  work.push.mockRejectedValue(new Error('timeout'));
  scheduler.edited();
  // Tries come at 0.4 s and then after waits of up to 1, 2, 4 and 8 s.
  await vi.advanceTimersByTimeAsync(16_000);
  scheduler.edited();
  await vi.advanceTimersByTimeAsync(1000);
  expect(work.push).toHaveBeenCalledTimes(5);
  scheduler.wake();
  await vi.advanceTimersByTimeAsync(0);
  expect(work.push).toHaveBeenCalledTimes(6);
  scheduler.stop();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(work.push).toHaveBeenCalledTimes(6);
});
