import type { ReactElement } from "react";

import { useRecords } from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

export function DocumentsMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  const documentCount = useRecords("documents").length;

  return (
    <MenuRow
      icon="document-text"
      tone="info"
      title="Documents"
      summary={
        documentCount === 0
          ? "Rules, gate codes and emergency information"
          : `${documentCount} saved on this phone`
      }
      onPress={() => navigation.navigate("Documents")}
    />
  );
}
