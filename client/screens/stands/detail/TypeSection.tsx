import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SectionHeader } from "@/components/SectionHeader";
import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import type { Stand } from "@shared/records/stand";

import { CampRows } from "./CampRows";
import { CompassCard } from "./CompassCard";
import { FactsCard } from "./FactsCard";
import { FeedTimesCard } from "./FeedTimesCard";
import { GateRows } from "./GateRows";
import { InspectionCard } from "./InspectionCard";

/** Within each type, safety comes first. */
function TypeCards({ stand }: { stand: Stand }): ReactElement {
  const windCard = (
    <CompassCard stand={stand} attributeName="preferredWindDirections" />
  );

  switch (stand.type) {
    case "ladder":
      return (
        <>
          <InspectionCard stand={stand} />
          {windCard}
        </>
      );
    case "box":
      return (
        <>
          {windCard}
          <CompassCard stand={stand} attributeName="windowDirections" />
        </>
      );
    case "tower":
      return (
        <>
          <CompassCard stand={stand} attributeName="prohibitedShotDirections" />
          <InspectionCard stand={stand} />
          {windCard}
        </>
      );
    case "ground":
      return windCard;
    case "feeder":
      return <FeedTimesCard {...stand.attributes} />;
    case "camera":
      return <CompassCard stand={stand} attributeName="facingDirection" />;
    case "gate":
      return <GateRows {...stand.attributes} />;
    case "camp":
      return <CampRows {...stand.attributes} />;
  }
}

export function TypeSection({ stand }: { stand: Stand }): ReactElement {
  return (
    <>
      <SectionHeader
        title={`About this ${STAND_TYPE_STYLES[stand.type].label.toLowerCase()}`}
      />
      <FactsCard stand={stand} />
      <TypeCards stand={stand} />
      {stand.notes ? (
        <Card>
          <AppText variant="smallStrong" tone="secondary">
            Notes
          </AppText>
          <AppText selectable>{stand.notes}</AppText>
        </Card>
      ) : null}
    </>
  );
}
