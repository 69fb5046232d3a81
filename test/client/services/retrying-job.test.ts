import { systemClock } from "@/adapters/clock";
import {
  computeRetryDelayMs,
  createRetryingJob,
} from "@/services/retrying-job";

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers().restoreAllMocks());

function createFailingJob() {
  const abortController = new AbortController();
  const runAttempt = jest
    .fn<Promise<void>, []>()
    .mockRejectedValue(new Error("Injected failure"));
  const job = createRetryingJob(runAttempt, {
    clock: systemClock,
    signal: abortController.signal,
    getMaxDelayMs: () => 30_000,
  });
  return { job, runAttempt, abortController };
}

test.each([
  { randomValue: 1, expectedDelaysMs: [500, 1000, 2000, 4000, 5000, 5000] },
  { randomValue: 0, expectedDelaysMs: [250, 500, 1000, 2000, 2500, 2500] },
])(
  "the delay doubles up to its maximum when Math.random returns $randomValue",
  ({ randomValue, expectedDelaysMs }) => {
    jest.spyOn(Math, "random").mockReturnValue(randomValue);

    const delaysMs = [0, 1, 2, 3, 4, 5000].map((failureCount) =>
      computeRetryDelayMs(failureCount, 5000),
    );

    expect(delaysMs).toEqual(expectedDelaysMs);
  },
);

test("a failing job backs off", async () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  const { job, runAttempt } = createFailingJob();

  await job.runNow();
  await jest.advanceTimersByTimeAsync(500 + 1000 + 2000);

  expect(runAttempt).toHaveBeenCalledTimes(4);
});

test("a success resets the backoff", async () => {
  const { job, runAttempt } = createFailingJob();
  await job.runNow();
  await jest.advanceTimersByTimeAsync(60_000);
  runAttempt.mockClear().mockResolvedValueOnce();

  await job.runNow();
  await job.runNow();
  await jest.advanceTimersByTimeAsync(500);

  expect(runAttempt).toHaveBeenCalledTimes(3);
});

test("calls made during an attempt share one further attempt", async () => {
  const { job, runAttempt } = createFailingJob();
  runAttempt.mockResolvedValue().mockImplementationOnce(async () => {
    void job.runNow();
    void job.runNow();
  });

  await job.runNow();
  await jest.runAllTimersAsync();

  expect(runAttempt).toHaveBeenCalledTimes(2);
});

test("aborting cancels the scheduled retry", async () => {
  const { job, abortController } = createFailingJob();
  await job.runNow();

  abortController.abort();

  expect(jest.getTimerCount()).toBe(0);
});
