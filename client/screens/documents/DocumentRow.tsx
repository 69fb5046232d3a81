import { memo, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { BadgeRow } from "@/components/BadgeRow";
import { IconTile } from "@/components/IconTile";
import { PendingBadge } from "@/components/PendingBadge";
import { RowCard } from "@/components/RowCard";
import { useIsPending } from "@/hooks/use-lease";
import { parseGateText } from "@/lib/gate-codes";
import { useStackNavigation } from "@/navigation/stack";
import type { LeaseDocument } from "@shared/records/document";

import { DOCUMENT_KIND_STYLES } from "./document-kinds";

const PREVIEW_LENGTH = 160;

export const DocumentRow = memo(function DocumentRow({
  document,
}: {
  document: LeaseDocument;
}): ReactElement {
  const navigation = useStackNavigation();
  const { id, kind, title, body, membersOnly } = document;
  const isPending = useIsPending(id);
  const { icon, tone } = DOCUMENT_KIND_STYLES[kind];
  const code = kind === "gate" ? parseGateText(body).code : null;

  return (
    <RowCard
      title={title}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={() => navigation.navigate("Document", { documentId: id })}
    >
      {code === null ? (
        <AppText variant="small" tone="secondary" numberOfLines={2}>
          {body.slice(0, PREVIEW_LENGTH).replace(/\s+/g, " ")}
        </AppText>
      ) : (
        <AppText variant="statistic">{code}</AppText>
      )}
      {(membersOnly || isPending) && (
        <BadgeRow>
          {membersOnly && <Badge label="Members only" icon="lock-closed" />}
          {isPending && <PendingBadge />}
        </BadgeRow>
      )}
    </RowCard>
  );
});
