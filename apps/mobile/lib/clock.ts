import { LIMITS } from '@footprint/core/contract/limits';

/** The server's time, as well as this device knows it. */
export class ServerClock {
  offsetMs = 0;

  constructor(readonly deviceMs: () => number) {}

  /**
   * The server read its clock some time between `askedAtMs` and now. An offset that fits is kept, so that one slow
   * reply does not spoil it. A new one errs towards the past, which the server never refuses.
   */
  learn(serverTime: unknown, askedAtMs = this.deviceMs()): void {
    const serverMs = Date.parse(String(serverTime));
    const least = serverMs - this.deviceMs();
    if (this.offsetMs < least || this.offsetMs > serverMs - askedAtMs) this.offsetMs = least;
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
