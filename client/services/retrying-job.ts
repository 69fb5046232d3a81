import type { CancelTimer, Clock } from "@/adapters/clock";

const INITIAL_RETRY_DELAY_MS = 500;

export interface RetryingJob {
  /** Runs the job now, or once more after the attempt in progress. Resolves when that attempt ends; never rejects. */
  runNow(): Promise<void>;
}

interface RetryOptions {
  clock: Clock;
  signal: AbortSignal;
  getMaxDelayMs(): number;
}

/** Exponential backoff with jitter, from half to all of the current delay. */
export function computeRetryDelayMs(
  failureCount: number,
  maxDelayMs: number,
): number {
  const delayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** failureCount,
    maxDelayMs,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs `runAttempt` one call at a time and repeats it after every failure, until `signal` aborts. */
export function createRetryingJob(
  runAttempt: () => Promise<void>,
  { clock, signal, getMaxDelayMs }: RetryOptions,
): RetryingJob {
  let lastAttempt = Promise.resolve();
  let isAttemptQueued = false;
  let failureCount = 0;
  let cancelTimer: CancelTimer | undefined;

  function cancelRetry(): void {
    cancelTimer?.();
    signal.removeEventListener("abort", cancelRetry);
  }

  function scheduleRetry(): void {
    cancelTimer = clock.startTimer(
      () => void runNow(),
      computeRetryDelayMs(failureCount, getMaxDelayMs()),
    );
    signal.addEventListener("abort", cancelRetry);
    failureCount += 1;
  }

  async function runQueuedAttempt(): Promise<void> {
    isAttemptQueued = false;
    cancelRetry();
    if (signal.aborted) return;
    try {
      await runAttempt();
      failureCount = 0;
    } catch {
      if (!signal.aborted) scheduleRetry();
    }
  }

  function runNow(): Promise<void> {
    if (!isAttemptQueued) lastAttempt = lastAttempt.then(runQueuedAttempt);
    isAttemptQueued = true;
    return lastAttempt;
  }

  return { runNow };
}
