import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { SPACE } from "@/constants/theme";
import { useSharing } from "@/hooks/use-sharing";

interface PhoneButtonsProps {
  name: string;
  phoneNumber: string;
  /** Prefills the text message. */
  textBody?: string;
}

/** Round Text and Call buttons, for the trailing edge of a row. */
export function PhoneButtons({
  name,
  phoneNumber,
  textBody,
}: PhoneButtonsProps): ReactElement {
  const { callNumber, textNumber } = useSharing();

  return (
    <View style={styles.row}>
      <IconButton
        icon="chatbubble"
        label={`Text ${name}`}
        variant="secondary"
        onPress={() => textNumber(phoneNumber, textBody)}
      />
      <IconButton
        icon="call"
        label={`Call ${name}`}
        variant="primary"
        onPress={() => callNumber(phoneNumber)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
});
