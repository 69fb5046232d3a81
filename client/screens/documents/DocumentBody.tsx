import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { GroupLabel } from "@/components/GroupLabel";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SPACE } from "@/constants/theme";
import { useSharing } from "@/hooks/use-sharing";
import { parseGateText } from "@/lib/gate-codes";
import { listPhoneEntries } from "@/lib/phone-entries";
import type { LeaseDocument } from "@shared/records/document";

import { GateCode } from "./GateCode";

const MAX_PHONE_ROW_COUNT = 20;

export function DocumentBody({
  document,
}: {
  document: LeaseDocument;
}): ReactElement {
  const { callNumber } = useSharing();
  const { kind, body } = document;
  const { code, notes } =
    kind === "gate" ? parseGateText(body) : { code: null, notes: body };
  // iOS copies a selectable Text only as a whole, so each paragraph gets its own.
  const paragraphs = notes.split(/\n\s*\n/).filter(Boolean);
  const phoneEntries = listPhoneEntries(notes).slice(0, MAX_PHONE_ROW_COUNT);

  return (
    <>
      <Card style={styles.card}>
        {code !== null && <GateCode code={code} />}
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} selectable>
            {paragraph}
          </AppText>
        ))}
        {body === "" && (
          <AppText tone="secondary">Nothing written here yet.</AppText>
        )}
      </Card>
      {phoneEntries.length > 0 && (
        <>
          <GroupLabel title="Tap to call" />
          <RowGroup>
            {phoneEntries.map(({ phoneNumber, label }) => (
              <ListRow
                key={phoneNumber}
                title={`Call ${phoneNumber}`}
                subtitle={label}
                leading={<IconTile icon="call" size="small" />}
                onPress={() => callNumber(phoneNumber)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
});
