import { addMinutes } from "date-fns/addMinutes";

import { useLease, useLeaseView } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { formatClockTime } from "@/lib/time-format";
import { computeSunset } from "@shared/rules/due-time";

/** Returns tonight's clock times at one of the lease's stands, or null with no stand or no sunset. */
export function useDarkTime(
  minutesAfterSunset: number,
): { sunsetTime: string; darkTime: string } | null {
  const { timeZone } = useLease();
  const today = useToday();
  const stand = useLeaseView(({ records }) =>
    records.stands.find(({ isArchived }) => !isArchived),
  );
  const sunset = stand && computeSunset(today, timeZone, stand);
  if (!sunset) return null;
  return {
    sunsetTime: formatClockTime(sunset, timeZone),
    darkTime: formatClockTime(addMinutes(sunset, minutesAfterSunset), timeZone),
  };
}
