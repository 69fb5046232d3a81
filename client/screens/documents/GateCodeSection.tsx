import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { PendingBadge } from "@/components/PendingBadge";
import { SectionHeader } from "@/components/SectionHeader";
import { SplitRow } from "@/components/SplitRow";
import { TextLink } from "@/components/TextLink";
import {
  useCanManage,
  useIsPending,
  useOwnMembership,
  useRecords,
} from "@/hooks/use-lease";
import { listGateDocuments, parseGateText } from "@/lib/gate-codes";
import { useStackNavigation } from "@/navigation/stack";
import type { LeaseDocument } from "@shared/records/document";
import type { Stand } from "@shared/records/stand";

import { GateCode } from "./GateCode";

function GateCodeCard({ document }: { document: LeaseDocument }): ReactElement {
  const navigation = useStackNavigation();
  const { id, body, membersOnly } = document;
  const isPending = useIsPending(id);
  const { code, notes } = parseGateText(body);

  return (
    <Card>
      {code !== null && <GateCode code={code} />}
      {notes !== "" && (
        <AppText variant={code === null ? "heading" : "body"} numberOfLines={6}>
          {notes}
        </AppText>
      )}
      <SplitRow
        trailing={
          <TextLink
            label="Open document"
            hasChevron
            onPress={() => navigation.navigate("Document", { documentId: id })}
          />
        }
      >
        {isPending ? (
          <PendingBadge />
        ) : (
          <Badge
            label={membersOnly ? "Members only" : "Guests see this"}
            icon={membersOnly ? "lock-closed" : "people"}
          />
        )}
      </SplitRow>
    </Card>
  );
}

export function GateCodeSection({ stand }: { stand: Stand }): ReactElement {
  const navigation = useStackNavigation();
  const documents = listGateDocuments(useRecords("documents"), stand.id);
  const isGuest = useOwnMembership().role === "guest";
  const canManage = useCanManage();

  return (
    <>
      <SectionHeader title="Gate code" />
      {documents.map((document) => (
        <GateCodeCard key={document.id} document={document} />
      ))}
      {documents.length === 0 && (
        <Card>
          <AppText tone="secondary">
            {isGuest
              ? "If this gate is locked, ask a member to let you in."
              : "No code is saved for this gate."}
          </AppText>
          {canManage && !stand.isArchived && (
            <Button
              label="Add gate code"
              icon="keypad"
              variant="secondary"
              onPress={() =>
                navigation.navigate("DocumentForm", {
                  kind: "gate",
                  standId: stand.id,
                })
              }
            />
          )}
        </Card>
      )}
    </>
  );
}
