import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { HeroCard } from "@/components/HeroCard";
import { MetadataRow } from "@/components/MetadataRow";
import { SplitRow } from "@/components/SplitRow";
import { StandTile } from "@/components/StandTile";
import { TextLink } from "@/components/TextLink";
import { SPACE } from "@/constants/theme";
import { useLease, useRecords } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import { formatDateWithYear } from "@/lib/time-format";
import { useStackNavigation } from "@/navigation/stack";
import { formatCount, formatPounds } from "@shared/lib/number-format";

import { CORN_BAG_LBS, listSeasonFills, sumCornLbs } from "./corn";

export function CornTotalCard(): ReactElement {
  const navigation = useStackNavigation();
  const lease = useLease();
  const today = useToday();
  const fills = listSeasonFills(useRecords("tasks"), lease);
  const totalLbs = sumCornLbs(fills);
  const bagCount = Math.ceil(totalLbs / CORN_BAG_LBS);

  function describeTotal(): string {
    if (today < lease.seasonStart)
      return `Counts from ${formatDateWithYear(lease.seasonStart)}`;
    if (today > lease.seasonEnd)
      return `Season ended ${formatDateWithYear(lease.seasonEnd)}`;
    if (fills.length === 0) return "No fills yet";
    return `${formatCount(bagCount, "bag")} in ${formatCount(fills.length, "fill")}`;
  }

  return (
    <HeroCard
      label="Corn this season"
      title={formatPounds(totalLbs)}
      leading={<StandTile type="feeder" size="large" isInverse />}
    >
      <SplitRow
        style={styles.footer}
        trailing={
          <TextLink
            label="Feeders"
            tone="onBrand"
            hasChevron
            onPress={() => navigation.navigate("Feeders")}
          />
        }
      >
        <MetadataRow icon={{ material: "sack" }} tone="onBrandSecondary">
          {describeTotal()}
        </MetadataRow>
      </SplitRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // Offsets the height of the link's touch target.
  footer: { marginVertical: -SPACE.md },
});
