import type { ReactElement } from "react";

import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

export function AddPhoneMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <MenuRow
      icon="call"
      tone="warning"
      title="Add your phone number"
      summary="So camp can call if you're overdue"
      onPress={() => navigation.navigate("EditProfile")}
    />
  );
}
