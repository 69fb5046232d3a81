import { useRef } from "react";

/** Returns a function that runs `action`, or does nothing while an earlier run is unsettled, as in a double tap. */
export function useSingleFlight<Args extends unknown[], Result>(
  action: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result | undefined> {
  const isRunning = useRef(false);

  return async (...args) => {
    if (isRunning.current) return undefined;
    isRunning.current = true;
    return action(...args).finally(() => {
      isRunning.current = false;
    });
  };
}
