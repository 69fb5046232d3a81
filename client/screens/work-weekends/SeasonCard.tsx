import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { HeroCard } from "@/components/HeroCard";
import { IconTile } from "@/components/IconTile";
import {
  useIsManager,
  useLease,
  useOwnMembership,
  useRecords,
} from "@/hooks/use-lease";
import { useStackNavigation } from "@/navigation/stack";

import { listHeldWorkWeekends } from "./work-weekend-lists";

/** The user's attendance this season; nothing until a manager has marked any. */
export function SeasonCard(): ReactElement | null {
  const navigation = useStackNavigation();
  const { userId } = useOwnMembership();
  const isManager = useIsManager();
  const heldWorkWeekends = listHeldWorkWeekends(
    useRecords("workWeekends"),
    useLease(),
  );
  if (heldWorkWeekends.length === 0) return null;

  const attendedCount = heldWorkWeekends.filter(({ attended }) =>
    attended.includes(userId),
  ).length;
  return (
    <HeroCard
      label="This season"
      title={`You made ${attendedCount} of ${heldWorkWeekends.length}`}
      leading={
        <IconTile icon={{ material: "shovel" }} size="large" isInverse />
      }
    >
      {isManager && (
        <Button
          label="Season attendance"
          icon="people"
          variant="translucent"
          onPress={() => navigation.navigate("SeasonAttendance")}
        />
      )}
    </HeroCard>
  );
}
