import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { HeroCard } from "@/components/HeroCard";
import { MetadataRow } from "@/components/MetadataRow";
import { SplitRow } from "@/components/SplitRow";
import { StandTile } from "@/components/StandTile";
import { TextLink } from "@/components/TextLink";
import { SPACE } from "@/constants/theme";
import { useLease, useRecords } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";
import { formatCount } from "@shared/lib/number-format";

import { CORN_BAG_LBS, listSeasonFills, sumCornLbs } from "./corn";
import { formatPounds } from "./task-labels";

export function CornTotalCard(): ReactElement {
  const navigation = useStackNavigation();
  const fills = listSeasonFills(useRecords("tasks"), useLease());
  const totalLbs = sumCornLbs(fills);
  const bagCount = Math.ceil(totalLbs / CORN_BAG_LBS);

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
          {fills.length === 0
            ? "No fills yet"
            : `${formatCount(bagCount, "bag")} in ${formatCount(fills.length, "fill")}`}
        </MetadataRow>
      </SplitRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // Offsets the height of the link's touch target.
  footer: { marginVertical: -SPACE.md },
});
