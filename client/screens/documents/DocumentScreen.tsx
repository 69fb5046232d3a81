import type { ReactElement } from "react";

import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import { MetadataRow } from "@/components/MetadataRow";
import { PendingBanner } from "@/components/PendingBanner";
import { RowCard } from "@/components/RowCard";
import { ScrollContent } from "@/components/ScrollContent";
import { StandTile } from "@/components/StandTile";
import { useConfirm } from "@/hooks/use-confirm";
import {
  useCanManage,
  useIsPending,
  useLease,
  useRecord,
} from "@/hooks/use-lease";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { formatDateWithYear } from "@/lib/time-format";
import { useStackNavigation, type ScreenProps } from "@/navigation/stack";
import { EditDeleteButtons } from "@/screens/common/EditDeleteButtons";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { MissingRecordState } from "@/screens/common/MissingRecordState";
import { getLocalDate } from "@shared/lib/local-time";
import type { LeaseDocument } from "@shared/records/document";

import { DOCUMENT_KIND_STYLES } from "./document-kinds";
import { DocumentBody } from "./DocumentBody";

function DocumentDetail({
  document,
}: {
  document: LeaseDocument;
}): ReactElement {
  const navigation = useStackNavigation();
  const { id, kind, title, membersOnly, updatedAt } = document;
  const { timeZone } = useLease();
  const gate = useRecord("stands", document.standId);
  const isPending = useIsPending(id);
  const canManage = useCanManage();
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const { label, icon } = DOCUMENT_KIND_STYLES[kind];

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${title}”?`,
      message: "It comes off everyone's phone and can't be brought back.",
      confirmLabel: "Delete document",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await submitMutation("document.delete", { id }, "Document deleted"))
      navigation.goBack();
  }

  return (
    <ScrollContent>
      <HeroCard
        label={label}
        title={title}
        subtitle={`Updated ${formatDateWithYear(getLocalDate(updatedAt, timeZone))}`}
        leading={<IconTile icon={icon} size="large" isInverse />}
      >
        <MetadataRow
          icon={membersOnly ? "lock-closed" : "people"}
          tone="onBrandSecondary"
        >
          {membersOnly
            ? "Members only. Guests can't see this."
            : "Everyone on the lease can see this."}
        </MetadataRow>
        {isPending && (
          <PendingBanner
            isOnBrand
            message="Others get this change once this phone has signal."
          />
        )}
      </HeroCard>
      <DocumentBody document={document} />
      {gate && (
        <RowCard
          title={gate.name}
          subtitle="This code shows on the gate's card"
          leading={<StandTile type={gate.type} />}
          hasChevron
          onPress={() =>
            navigation.navigate("StandDetail", { standId: gate.id })
          }
        />
      )}
      {canManage && (
        <EditDeleteButtons
          onEdit={() => navigation.navigate("DocumentForm", { documentId: id })}
          onDelete={handleDelete}
        />
      )}
    </ScrollContent>
  );
}

export function DocumentScreen({
  route,
}: ScreenProps<"Document">): ReactElement {
  const document = useRecord("documents", route.params.documentId);

  return (
    <LeaseScreenLayout title="Document">
      {document ? (
        <DocumentDetail document={document} />
      ) : (
        <MissingRecordState
          illustration="documents"
          title="This document is gone"
          message="A manager deleted it or changed who can see it."
        />
      )}
    </LeaseScreenLayout>
  );
}
