export type CancelTimer = () => void;

export interface Clock {
  getNow(): Date;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  startTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
