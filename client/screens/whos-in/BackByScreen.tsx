import type { ReactElement } from "react";

import { useRecord } from "@/hooks/use-lease";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

import { BackByForm } from "./BackByForm";
import { CheckInEndedState } from "./CheckInEndedState";

export function BackByScreen({ route }: ScreenProps<"BackBy">): ReactElement {
  const checkIn = useRecord("checkIns", route.params.checkInId);
  const stand = useRecord("stands", checkIn?.standId);
  return (
    <LeaseScreenLayout title={stand?.type === "camp" ? "Note" : "Back by"}>
      {checkIn?.outAt === null && stand ? (
        <BackByForm checkIn={checkIn} stand={stand} />
      ) : (
        <CheckInEndedState />
      )}
    </LeaseScreenLayout>
  );
}
