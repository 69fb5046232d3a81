import type { ReactElement } from "react";

import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { StandForm } from "./form/StandForm";

export function StandFormScreen({
  route,
}: ScreenProps<"StandForm">): ReactElement {
  return (
    <LeaseScreenLayout
      title={route.params.standId ? "Edit stand" : "Add stand"}
    >
      <StandForm {...route.params} />
    </LeaseScreenLayout>
  );
}
