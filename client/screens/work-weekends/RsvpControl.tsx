import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import type { ChipOption } from "@/components/ChipGroup";
import { SPACE } from "@/constants/theme";
import { useIsReadOnly, useOwnMembership } from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import type { RsvpAnswer, WorkWeekend } from "@shared/records/work-weekend";

const RSVP_OPTIONS: ChipOption<RsvpAnswer>[] = [
  { value: "yes", label: "Yes" },
  { value: "maybe", label: "Maybe" },
  { value: "no", label: "No" },
];

export function RsvpControl({
  workWeekend: { id, title, rsvps },
}: {
  workWeekend: WorkWeekend;
}): ReactElement {
  const { userId } = useOwnMembership();
  const isReadOnly = useIsReadOnly();
  const submitMutation = useSubmitMutation();

  return (
    <View style={styles.container}>
      <AppText variant="smallStrong">Are you coming?</AppText>
      <View
        role="radiogroup"
        aria-label={`Coming to ${title}?`}
        style={styles.options}
      >
        {RSVP_OPTIONS.map(({ value: answer, label }) => (
          <View key={answer} style={styles.option}>
            <Chip
              role="radio"
              label={label}
              isSelected={answer === rsvps[userId]}
              isDisabled={isReadOnly}
              onPress={() =>
                submitMutation("workWeekend.setRsvp", { id, answer })
              }
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.md },
  options: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  option: { flexGrow: 1 },
});
