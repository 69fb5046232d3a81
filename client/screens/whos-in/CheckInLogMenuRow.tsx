import type { ReactElement } from "react";

import { useStackNavigation } from "@/navigation/stack";
import { MenuRow } from "@/screens/common/MenuRow";

export function CheckInLogMenuRow(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <MenuRow
      icon="reader"
      title="Sign-in log"
      summary="Past check-ins, day by day"
      onPress={() => navigation.navigate("CheckInLog")}
    />
  );
}
