import { LIMITS } from '@footprint/core/contract/limits';

/** The server's time, as well as this device knows it. */
export class ServerClock {
  offsetMs = 0;

  constructor(readonly deviceMs: () => number) {}

  /** A reply is always a little old, so the estimate errs towards the past, which the server never refuses. */
  learn(serverTime: unknown): void {
    const serverMs = Date.parse(String(serverTime));
    if (!Number.isNaN(serverMs)) this.offsetMs = serverMs - this.deviceMs();
  }

  /** A stamp for an edit made at `madeAtMs` by the device's clock: not in the future, but after each version given. */
  stamp(madeAtMs: number, ...after: (string | undefined)[]): string {
    const floors = after.map((stamp) => (stamp ? Date.parse(stamp) + 1 : 0));
    return new Date(Math.max(Math.min(madeAtMs, this.deviceMs()) + this.offsetMs, ...floors)).toISOString();
  }

  isAhead(stamp: string): boolean {
    return Date.parse(stamp) > this.deviceMs() + this.offsetMs + LIMITS.clockAheadMs;
  }
}
