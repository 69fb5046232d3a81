import { memo, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { MetadataRow } from "@/components/MetadataRow";
import { RowGroup } from "@/components/RowGroup";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SPACE } from "@/constants/theme";
import { useCanManage, useRecords } from "@/hooks/use-lease";
import { useListLayoutProps } from "@/hooks/use-list-layout";
import { useToday } from "@/hooks/use-now";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { formatFlags } from "@/screens/harvests/harvest-labels";
import {
  listReviewedHarvests,
  listUnreviewedHarvests,
} from "@/screens/harvests/harvest-lists";
import { HarvestRow } from "@/screens/harvests/HarvestRow";
import { HarvestRulesMenuRow } from "@/screens/harvests/HarvestRulesMenuRow";
import type { LocalDate } from "@shared/records/base";
import type { Harvest } from "@shared/records/harvest";

import { ReviewButtons } from "./ReviewButtons";

type ReviewFilter = "unreviewed" | "reviewed";

const EMPTY_TEXTS: Record<ReviewFilter, { title: string; message: string }> = {
  unreviewed: {
    title: "Nothing to review",
    message: "A harvest that breaks a rule waits here for a manager.",
  },
  reviewed: {
    title: "No reviews this season",
    message: "Harvests that a manager approved or upheld show up here.",
  },
};

const ReviewRow = memo(function ReviewRow({
  harvest,
  today,
}: {
  harvest: Harvest;
  today: LocalDate;
}): ReactElement {
  const canManage = useCanManage();
  return (
    <HarvestRow harvest={harvest} today={today}>
      {harvest.reviewStatus !== "flagged" && (
        <MetadataRow icon="chatbox-outline">
          {formatFlags(harvest.flags)}. {harvest.reviewNote}
        </MetadataRow>
      )}
      {canManage && <ReviewButtons harvest={harvest} />}
    </HarvestRow>
  );
});

export function ReviewQueueScreen(): ReactElement {
  const harvests = useRecords("harvests");
  const today = useToday();
  const layoutProps = useListLayoutProps();
  const [filter, setFilter] = useState<ReviewFilter>("unreviewed");
  const unreviewedHarvests = listUnreviewedHarvests(harvests);

  return (
    <LeaseScreenLayout title="Review queue">
      <FlatList
        {...layoutProps}
        data={
          filter === "unreviewed"
            ? unreviewedHarvests
            : listReviewedHarvests(harvests)
        }
        renderItem={({ item }) => <ReviewRow harvest={item} today={today} />}
        initialNumToRender={4}
        ListHeaderComponent={
          <View style={styles.header}>
            <RowGroup>
              <HarvestRulesMenuRow />
            </RowGroup>
            <SegmentedControl
              options={[
                {
                  value: "unreviewed",
                  label: "To review",
                  badgeCount: unreviewedHarvests.length,
                },
                { value: "reviewed", label: "Reviewed" },
              ]}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState illustration="harvest" {...EMPTY_TEXTS[filter]} />
        }
      />
    </LeaseScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
});
