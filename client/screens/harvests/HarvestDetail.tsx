import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { HeroCard } from "@/components/HeroCard";
import { MetadataRow } from "@/components/MetadataRow";
import { PendingBanner } from "@/components/PendingBanner";
import { ScrollContent } from "@/components/ScrollContent";
import { useIsPending, useMembership } from "@/hooks/use-lease";
import { formatDayWithYear } from "@/lib/time-format";
import { RecordPhoto } from "@/screens/photos/RecordPhoto";
import type { Harvest } from "@shared/records/harvest";

import { AnimalTile } from "./AnimalTile";
import {
  formatFlags,
  formatHarvestTitle,
  REVIEW_STATUS_STYLES,
} from "./harvest-labels";
import { HarvestFacts } from "./HarvestFacts";

interface HarvestDetailProps {
  harvest: Harvest;
  /** Controls below the review status. */
  reviewControls?: ReactNode;
  /** Controls below the facts. */
  children: ReactNode;
}

export function HarvestDetail({
  harvest,
  reviewControls,
  children,
}: HarvestDetailProps): ReactElement {
  const hunter = useMembership(harvest.userId);
  const isPending = useIsPending(harvest.id);
  const title = formatHarvestTitle(harvest);
  const reviewStyle =
    harvest.reviewStatus === "none"
      ? null
      : REVIEW_STATUS_STYLES[harvest.reviewStatus];

  return (
    <ScrollContent>
      <HeroCard
        label={formatDayWithYear(harvest.date)}
        title={title}
        subtitle={hunter?.displayName}
        leading={<AnimalTile animal={harvest} isInverse />}
      >
        {reviewStyle && (
          <Banner
            isOnBrand
            tone={reviewStyle.tone}
            icon={reviewStyle.icon}
            title={reviewStyle.label}
            message={formatFlags(harvest.flags)}
          />
        )}
        {isPending && (
          <PendingBanner
            isOnBrand
            message="Saved on this phone. It sends when you have signal."
          />
        )}
      </HeroCard>
      {harvest.reviewNote !== "" && (
        <Card>
          <AppText variant="bodyStrong">Manager’s note</AppText>
          <AppText>{harvest.reviewNote}</AppText>
          <MetadataRow icon="lock-closed">
            Only the hunter and managers see this.
          </MetadataRow>
        </Card>
      )}
      {reviewControls}
      <RecordPhoto
        mediaId={harvest.mediaId}
        photoUrl={harvest.photoUrl}
        variant="hero"
        label={`Photo of ${title}`}
      />
      <HarvestFacts harvest={harvest} />
      {children}
    </ScrollContent>
  );
}
