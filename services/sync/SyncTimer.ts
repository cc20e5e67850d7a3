const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Decides when the next automatic sync starts: on request, and with exponential backoff after a failure. */
export class SyncTimer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isRateLimited = false;

  constructor(private readonly startSync: () => void) {}

  /** Starts a sync after `delayMs`, in place of a scheduled one, unless the server has asked for a pause. */
  requestSync(delayMs: number): void {
    if (!this.isRateLimited) this.scheduleSync(delayMs);
  }

  recordSuccess(): void {
    this.failureCount = 0;
  }

  recordFailure(retryAfterSeconds: number | null): void {
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    // The jitter keeps devices from returning together after an outage.
    const jitteredBackoffMs = backoffMs * (0.5 + Math.random() / 2);
    this.failureCount += 1;
    this.scheduleSync(Math.max(jitteredBackoffMs, (retryAfterSeconds ?? 0) * 1000));
    this.isRateLimited = retryAfterSeconds !== null;
  }

  reset(): void {
    clearTimeout(this.timer);
    this.failureCount = 0;
    this.isRateLimited = false;
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.isRateLimited = false;
      this.startSync();
    }, delayMs);
  }
}
