const SEND_AFTER_MS = 400;
const PULL_EVERY_MS = 3000;
const REFRESH_EVERY_MS = 30_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

type Work = {
  push: () => Promise<void>;
  pull: (id: string) => Promise<void>;
  refresh: () => Promise<void>;
  /** False while the app is in the background, when nothing is polled. */
  inForeground: () => boolean;
};

/** Decides when to sync: soon after an edit, every few seconds while an assessment is open, and with backoff. */
export class Scheduler {
  private readonly watched: string[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private dueAtMs = Infinity;
  private refreshedAtMs = -Infinity;
  private failures = 0;
  private running = false;
  private stopped = false;
  private soonestMs = Infinity;

  constructor(private readonly work: Work) {}

  /** Edits made within a moment of each other travel together. An edit does not cut a backoff short. */
  edited(): void {
    if (this.failures === 0) this.runWithin(SEND_AFTER_MS);
  }

  /** For a start, a return to the foreground or a new connection. */
  wake(): void {
    this.failures = 0;
    this.refreshedAtMs = -Infinity;
    this.runWithin(0);
  }

  /** Keeps an assessment pulled until the returned function is called. */
  watch(id: string): () => void {
    this.watched.push(id);
    this.runWithin(PULL_EVERY_MS);
    return () => void this.watched.splice(this.watched.indexOf(id), 1);
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private runWithin(delayMs: number): void {
    if (this.running) this.soonestMs = Math.min(this.soonestMs, delayMs);
    if (this.running || this.stopped || performance.now() + delayMs >= this.dueAtMs) return;
    clearTimeout(this.timer);
    this.dueAtMs = performance.now() + delayMs;
    this.timer = setTimeout(() => void this.run(), delayMs);
  }

  private async run(): Promise<void> {
    this.running = true;
    this.dueAtMs = this.soonestMs = Infinity;
    const steps = [this.work.push];
    if (this.work.inForeground()) {
      steps.push(...[...new Set(this.watched)].map((id) => () => this.work.pull(id)));
      if (performance.now() - this.refreshedAtMs >= REFRESH_EVERY_MS) steps.push(() => this.refresh());
    }
    let failed = false;
    // The error is not lost: the edit stays queued, and the banner follows the client's own record of the connection.
    for (const step of steps) await step().catch(() => (failed = true));
    this.running = false;
    this.failures = failed ? this.failures + 1 : 0;
    if (failed) this.runWithin(this.soonestMs === 0 ? 0 : this.backoffMs());
    else this.runWithin(Math.min(this.soonestMs, this.watched.length > 0 ? PULL_EVERY_MS : REFRESH_EVERY_MS));
  }

  private async refresh(): Promise<void> {
    this.refreshedAtMs = performance.now();
    await this.work.refresh().catch((error: unknown) => {
      this.refreshedAtMs = -Infinity;
      throw error;
    });
  }

  /** Jitter keeps an office's phones from all returning at once. */
  private backoffMs(): number {
    return Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LONGEST_RETRY_MS) * (0.75 + Math.random() / 4);
  }
}
