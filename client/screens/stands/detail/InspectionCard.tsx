import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { RowCard } from "@/components/RowCard";
import { SPACE, type Tone } from "@/constants/theme";
import { useCanManage } from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { useToday } from "@/hooks/use-now";
import { formatDateWithYear } from "@/lib/time-format";
import { formatInspectionWarning } from "@/screens/stands/stand-summary";
import type { LocalDate } from "@shared/records/base";
import type { Stand } from "@shared/records/stand";

function describeInspection(
  stand: Stand,
  today: LocalDate,
): { title: string; subtitle: string; tone: Tone } {
  const { inspectedOn } = stand.attributes;
  if (!inspectedOn)
    return {
      title: "No strap check on record",
      subtitle: "Look them over before you climb.",
      tone: "neutral",
    };
  const date = formatDateWithYear(inspectedOn);
  return formatInspectionWarning(stand, today)
    ? {
        title: "Straps need checking",
        subtitle: `Last checked ${date}`,
        tone: "warning",
      }
    : { title: "Straps checked", subtitle: date, tone: "success" };
}

export function InspectionCard({ stand }: { stand: Stand }): ReactElement {
  const today = useToday();
  const canManage = useCanManage();
  const submitMutation = useSubmitMutation();
  const { tone, ...texts } = describeInspection(stand, today);
  const isWarning = tone === "warning";

  return (
    <RowCard
      {...texts}
      accent={isWarning ? tone : undefined}
      leading={
        <IconTile
          icon={isWarning ? "warning" : "shield-checkmark"}
          tone={tone}
        />
      }
    >
      {canManage && stand.attributes.inspectedOn !== today && (
        <Button
          label="Mark checked today"
          size="small"
          variant="outline"
          style={styles.button}
          onPress={() =>
            submitMutation(
              "stand.update",
              { id: stand.id, attributes: { inspectedOn: today } },
              "Strap check recorded",
            )
          }
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginTop: SPACE.sm },
});
