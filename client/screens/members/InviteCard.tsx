import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { ROLE_BADGES } from "@/constants/roles";
import { RADII, SPACE } from "@/constants/theme";
import { useConfirm } from "@/hooks/use-confirm";
import { useLease } from "@/hooks/use-lease";
import { usePalette } from "@/hooks/use-palette";
import { useSharing } from "@/hooks/use-sharing";
import { formatCount } from "@shared/lib/number-format";
import type { Invite } from "@shared/records/membership";

import {
  buildInviteMessage,
  formatExpiryDay,
  formatInviteCode,
} from "./invites";
import { useInviteRequests } from "./use-invite-requests";

interface InviteCardProps {
  invite: Invite;
}

export function InviteCard({ invite }: InviteCardProps): ReactElement {
  const lease = useLease();
  const palette = usePalette();
  const confirm = useConfirm();
  const { copyText, shareText } = useSharing();
  const { isBusy, revokeInvite } = useInviteRequests();
  const code = formatInviteCode(invite.code);

  async function handleRevoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Revoke ${code}?`,
      message:
        "Nobody else can join with it. Anyone who already did stays on the lease.",
      confirmLabel: "Revoke code",
      isDestructive: true,
    });
    if (isConfirmed) await revokeInvite(invite.id);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge {...ROLE_BADGES[invite.role]} />
        <AppText variant="small" tone="secondary">
          {formatCount(invite.usesLeft, "use")} left · Expires{" "}
          {formatExpiryDay(invite, lease.timeZone)}
        </AppText>
      </View>
      <View
        style={[
          styles.codeFrame,
          {
            backgroundColor: palette.background,
            borderColor: palette.inputBorder,
          },
        ]}
      >
        <AppText
          selectable
          variant="display"
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.code}
        >
          {code}
        </AppText>
      </View>
      <Columns minColumnWidth={92}>
        <Button
          label="Share"
          aria-label={`Share ${code}`}
          size="small"
          onPress={() => shareText(buildInviteMessage(invite, lease))}
        />
        <Button
          label="Copy"
          aria-label={`Copy ${code}`}
          size="small"
          variant="secondary"
          onPress={() => copyText(code, "Code copied")}
        />
        <Button
          label="Revoke"
          aria-label={`Revoke ${code}`}
          size="small"
          variant="dangerTint"
          isBusy={isBusy}
          onPress={handleRevoke}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
  },
  codeFrame: {
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.md,
  },
  code: { letterSpacing: 2, fontVariant: ["tabular-nums"] },
});
