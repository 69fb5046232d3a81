import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { BadgeRow } from "@/components/BadgeRow";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { PendingBadge } from "@/components/PendingBadge";
import { SPACE } from "@/constants/theme";
import { useIsPending, useRecord } from "@/hooks/use-lease";
import { useMemberName } from "@/hooks/use-member-name";
import { formatRelativeDay } from "@/lib/time-format";
import { useStackNavigation } from "@/navigation/stack";
import { RecordPhoto } from "@/screens/photos/RecordPhoto";
import { formatPounds } from "@shared/lib/number-format";
import type { LocalDate } from "@shared/records/base";
import type { Harvest } from "@shared/records/harvest";

import { AnimalTile } from "./AnimalTile";
import {
  formatFlags,
  formatHarvestTitle,
  REVIEW_STATUS_STYLES,
} from "./harvest-labels";

interface HarvestRowProps {
  harvest: Harvest;
  today: LocalDate;
  /** Content below the summary, on the same card. */
  children?: ReactNode;
}

function HarvestBadges({ harvest }: { harvest: Harvest }): ReactElement | null {
  const { flags, reviewStatus } = harvest;
  const isPending = useIsPending(harvest.id);
  if (reviewStatus === "none" && !isPending) return null;

  return (
    <BadgeRow>
      {reviewStatus === "flagged" && (
        <Badge {...REVIEW_STATUS_STYLES.flagged} label={formatFlags(flags)} />
      )}
      {(reviewStatus === "approved" || reviewStatus === "upheld") && (
        <Badge {...REVIEW_STATUS_STYLES[reviewStatus]} />
      )}
      {isPending && <PendingBadge />}
    </BadgeRow>
  );
}

export const HarvestRow = memo(function HarvestRow({
  harvest,
  today,
  children,
}: HarvestRowProps): ReactElement {
  const navigation = useStackNavigation();
  const stand = useRecord("stands", harvest.standId);
  const hunterName = useMemberName(harvest.userId);
  const isCached = useRecord("harvests", harvest.id) !== undefined;
  const title = formatHarvestTitle(harvest);
  const details = [
    harvest.weightLb !== null && formatPounds(harvest.weightLb),
    stand?.name,
  ].filter(Boolean);

  function handlePress(): void {
    if (isCached) navigation.navigate("Harvest", { harvestId: harvest.id });
    else navigation.navigate("PastHarvest", { harvest });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <RecordPhoto
          mediaId={harvest.mediaId}
          photoUrl={harvest.photoUrl}
          label={`Photo of ${title}`}
          style={styles.photo}
        />
        <View style={styles.summary}>
          <ListRow
            title={title}
            subtitle={`${hunterName} · ${formatRelativeDay(harvest.date, today)}`}
            leading={
              harvest.mediaId === null && <AnimalTile animal={harvest} />
            }
            onPress={handlePress}
          >
            {details.length > 0 && (
              <AppText variant="small" tone="secondary">
                {details.join(" · ")}
              </AppText>
            )}
            <HarvestBadges harvest={harvest} />
          </ListRow>
        </View>
      </View>
      {children ? <View style={styles.footer}>{children}</View> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { flexDirection: "row", alignItems: "center" },
  // The photo is its own button, so margins align it with the leading element of a ListRow.
  photo: { marginLeft: SPACE.lg, marginRight: -SPACE.xs },
  summary: { flex: 1 },
  footer: { gap: SPACE.md, padding: SPACE.lg, paddingTop: 0 },
});
