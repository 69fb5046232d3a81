import type { ReactElement } from "react";

import { MissingRecordState } from "@/screens/common/MissingRecordState";

export function CheckInEndedState(): ReactElement {
  return (
    <MissingRecordState
      illustration="woods"
      title="This check-in has ended"
      message="Who's In shows who is out now."
    />
  );
}
