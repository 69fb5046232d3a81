import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { IconTile } from "@/components/IconTile";
import { SPACE } from "@/constants/theme";
import { StandScene } from "@/screens/stands/scenes/StandScene";
import type { Stand } from "@shared/records/stand";

import { listStandFacts, type StandFact } from "./stand-facts";

function FactTile({ label, value, icon }: StandFact): ReactElement {
  return (
    <View accessible style={styles.tile}>
      <IconTile icon={icon} size="small" />
      <AppText
        variant="small"
        tone="secondary"
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant="headerTitle" align="center">
        {value}
      </AppText>
    </View>
  );
}

export function FactsCard({ stand }: { stand: Stand }): ReactElement {
  const facts = listStandFacts(stand.attributes);

  return (
    <Card style={styles.card}>
      <StandScene type={stand.type} attributes={stand.attributes} />
      {facts.length > 0 && (
        <Columns minColumnWidth={80}>
          {facts.map((fact) => (
            <FactTile key={fact.label} {...fact} />
          ))}
        </Columns>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm },
  tile: { alignItems: "center", paddingVertical: SPACE.sm },
  label: { marginTop: SPACE.xs },
});
