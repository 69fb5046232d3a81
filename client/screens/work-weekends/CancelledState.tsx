import type { ReactElement } from "react";

import { MissingRecordState } from "@/screens/common/MissingRecordState";

export function CancelledState(): ReactElement {
  return (
    <MissingRecordState
      illustration="calendar"
      title="This work weekend is off"
      message="A manager canceled it."
    />
  );
}
