import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { GroupLabel } from "@/components/GroupLabel";
import { useCanManage, useRecords } from "@/hooks/use-lease";
import { compareDocuments } from "@/lib/name-order";
import { useStackNavigation } from "@/navigation/stack";

import { DocumentRow } from "./DocumentRow";

export function EmergencyDocumentsSection(): ReactElement | null {
  const navigation = useStackNavigation();
  const canManage = useCanManage();
  const documents = useRecords("documents")
    .filter(({ kind }) => kind === "emergency")
    .sort(compareDocuments);
  if (documents.length === 0 && !canManage) return null;

  return (
    <>
      <GroupLabel title="Emergency information" />
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
      {documents.length === 0 && (
        <Button
          label="Add emergency information"
          icon="add"
          variant="secondary"
          onPress={() =>
            navigation.navigate("DocumentForm", { kind: "emergency" })
          }
        />
      )}
    </>
  );
}
