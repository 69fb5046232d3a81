import { useEffect, useEffectEvent, type ReactElement } from "react";

import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useHistoryPages } from "@/hooks/use-history-pages";
import { useIsLive, useLease, useRecords } from "@/hooks/use-lease";
import { useDisplayName } from "@/hooks/use-member-name";
import { useToday } from "@/hooks/use-now";
import {
  formatClockTime,
  formatDuration,
  formatRelativeDay,
} from "@/lib/time-format";
import { countDaysBetween, getLocalDate } from "@shared/lib/local-time";
import { formatCount } from "@shared/lib/number-format";
import type { LocalDate } from "@shared/records/base";
import type { CheckIn } from "@shared/records/check-in";
import { CHECK_IN_HISTORY_DAY_COUNT } from "@shared/rules/working-set";

import { listLatestHunts, type Hunt } from "./latest-hunts";

function formatAge(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(date, today);
  return dayCount > 1
    ? `${formatCount(dayCount, "day")} ago`
    : formatRelativeDay(date, today);
}

function HuntRow({
  hunt: { userId, inAt, outAt },
  today,
}: {
  hunt: Hunt;
  today: LocalDate;
}): ReactElement {
  const { timeZone } = useLease();
  const name = useDisplayName(userId);

  return (
    <ListRow
      title={name}
      subtitle={`${formatRelativeDay(getLocalDate(inAt, timeZone), today)} · ${formatClockTime(inAt, timeZone)}`}
      leading={<Avatar name={name} size="small" />}
      trailing={formatDuration(Date.parse(outAt) - Date.parse(inAt))}
    />
  );
}

/** Requests history only when the cache holds no hunt at this stand. */
export function LastHuntedSection({
  standId,
}: {
  standId: string;
}): ReactElement {
  const { timeZone } = useLease();
  const today = useToday();
  const isLive = useIsLive();
  const history = useHistoryPages<CheckIn>("check-ins", { standId });
  const cachedHunts = listLatestHunts(useRecords("checkIns"), standId);
  const hasCachedHunt = cachedHunts.length > 0;
  const hunts = hasCachedHunt
    ? cachedHunts
    : listLatestHunts(history.items, standId);
  const [lastHunt] = hunts;

  const shouldLoadHistory = isLive && !lastHunt;
  const loadHistory = useEffectEvent(history.loadNextPage);
  useEffect(() => {
    if (shouldLoadHistory) void loadHistory();
  }, [shouldLoadHistory]);

  return (
    <>
      <SectionHeader
        title="Last hunted"
        trailing={
          lastHunt && (
            <Badge
              label={formatAge(getLocalDate(lastHunt.inAt, timeZone), today)}
            />
          )
        }
      />
      {lastHunt ? (
        <RowGroup>
          {hunts.map((hunt) => (
            <HuntRow key={hunt.id} hunt={hunt} today={today} />
          ))}
        </RowGroup>
      ) : (
        <Banner
          icon="leaf"
          message={
            history.hasNextPage
              ? `No finished hunts in the last ${CHECK_IN_HISTORY_DAY_COUNT} days.`
              : "No finished hunts here yet."
          }
          action={
            history.errorMessage
              ? { label: "Look further back", onPress: history.loadNextPage }
              : undefined
          }
        />
      )}
    </>
  );
}
