import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SPACE } from "@/constants/theme";
import { useOwnMembership } from "@/hooks/use-lease";
import { useSharing } from "@/hooks/use-sharing";
import type { Membership } from "@shared/records/membership";

import { PhoneButtons } from "./PhoneButtons";

interface ContactCardProps {
  membership: Membership;
}

/** A member's phone number and emergency contact. */
export function ContactCard({ membership }: ContactCardProps): ReactElement {
  const { callNumber, textNumber } = useSharing();
  const isSelf = useOwnMembership().userId === membership.userId;
  const { phone, emergencyContactName, emergencyContactPhone } = membership;

  return (
    <RowGroup>
      <View>
        <ListRow
          title={phone || "No phone number"}
          subtitle={
            phone
              ? "Phone"
              : `${isSelf ? "You" : "They"} can add one under Account.`
          }
          leading={
            <IconTile
              icon="call"
              tone={phone ? "success" : "neutral"}
              size="small"
            />
          }
        />
        {phone && !isSelf ? (
          <View style={styles.buttons}>
            <Columns minColumnWidth={110}>
              <Button
                label="Call"
                icon="call"
                onPress={() => callNumber(phone)}
              />
              <Button
                label="Text"
                icon="chatbubble"
                variant="secondary"
                onPress={() => textNumber(phone)}
              />
            </Columns>
          </View>
        ) : null}
      </View>
      <ListRow
        title={
          emergencyContactName ||
          emergencyContactPhone ||
          "No emergency contact"
        }
        subtitle={
          emergencyContactName || emergencyContactPhone
            ? "Emergency contact"
            : undefined
        }
        leading={
          <IconTile
            icon="heart"
            tone={emergencyContactPhone ? "danger" : "neutral"}
            size="small"
          />
        }
        trailing={
          emergencyContactPhone ? (
            <PhoneButtons
              name={emergencyContactName || "emergency contact"}
              phoneNumber={emergencyContactPhone}
            />
          ) : undefined
        }
      >
        {emergencyContactName ? (
          <AppText variant="small" tone="secondary">
            {emergencyContactPhone || "No number given"}
          </AppText>
        ) : null}
      </ListRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
