import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { GroupedList } from "@/components/GroupedList";
import { useHistoryPages } from "@/hooks/use-history-pages";
import { useLease, useLeaseView, useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { useAdapters } from "@/hooks/use-services";
import { formatRelativeDay } from "@/lib/time-format";
import { HistoryFooter } from "@/screens/common/HistoryFooter";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import type { CheckIn } from "@shared/records/check-in";

import { findHistoryCursor, groupCheckInsByDay } from "./check-in-log";
import { CheckInLogRow } from "./CheckInLogRow";

export function CheckInLogScreen(): ReactElement {
  const { timeZone } = useLease();
  const { clock } = useAdapters();
  const today = useToday();
  const cachedCheckIns = useRecords("checkIns");
  const cursor = useLeaseView((view) =>
    findHistoryCursor(view, clock.getNow()),
  );
  const history = useHistoryPages<CheckIn>("check-ins", { cursor });

  return (
    <LeaseScreenLayout title="Sign-in log">
      <GroupedList
        sections={groupCheckInsByDay(cachedCheckIns, history.items, timeZone)}
        renderItem={({ item }) => <CheckInLogRow checkIn={item} />}
        getSectionTitle={(section) => formatRelativeDay(section.key, today)}
        initialNumToRender={9}
        onEndReached={history.errorMessage ? undefined : history.loadNextPage}
        ListEmptyComponent={
          <EmptyState
            illustration="documents"
            title={
              history.hasNextPage ? "No recent check-ins" : "No check-ins yet"
            }
            message="Every check-in and check-out is kept here."
          />
        }
        ListFooterComponent={
          <HistoryFooter
            history={history}
            loadLabel="Show earlier days"
            errorTitle="Couldn't load earlier days"
          />
        }
      />
    </LeaseScreenLayout>
  );
}
