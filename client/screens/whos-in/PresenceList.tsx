import { useDeferredValue, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { SPACE } from "@/constants/theme";
import { useOwnMembership } from "@/hooks/use-lease";
import { useListLayoutProps } from "@/hooks/use-list-layout";
import { usePresences } from "@/hooks/use-presences";
import { groupPresences, type Presence } from "@/lib/presence";
import { AddPhoneMenuRow } from "@/screens/account/AddPhoneMenuRow";
import { FreshnessBadge } from "@/screens/common/FreshnessBadge";
import { ReservationsMenuRow } from "@/screens/reservations/ReservationsMenuRow";

import { CheckInLogMenuRow } from "./CheckInLogMenuRow";
import { PresenceEmptyState } from "./PresenceEmptyState";
import { PresenceRow } from "./PresenceRow";

type ListItem = Presence | "woodsHeader" | "emptyState" | "campHeader";

interface PresenceListProps {
  header: ReactElement;
}

export function PresenceList({ header }: PresenceListProps): ReactElement {
  const layoutProps = useListLayoutProps();
  const { userId, phone } = useOwnMembership();
  // Deferred, so that the user's own card in `header` confirms a tap before the rows render.
  const presences = useDeferredValue(usePresences());
  const { inWoods, atCamp } = groupPresences(presences, userId);
  const items: ListItem[] = ["woodsHeader", ...inWoods];
  if (inWoods.length === 0) items.push("emptyState");
  if (atCamp.length > 0) items.push("campHeader", ...atCamp);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item) {
      case "woodsHeader":
        return (
          <SectionHeader
            isFirst
            title={`In the woods · ${inWoods.length}`}
            trailing={<FreshnessBadge />}
          />
        );
      case "emptyState":
        return <PresenceEmptyState />;
      case "campHeader":
        return <SectionHeader title={`At camp · ${atCamp.length}`} />;
      default:
        return <PresenceRow {...item} />;
    }
  }

  // Not a SectionList: after an interrupted deferred render it reads the old items with the new
  // sections' indexes, and passes a section to `renderItem`.
  return (
    <FlatList
      {...layoutProps}
      data={items}
      keyExtractor={(item) =>
        typeof item === "string" ? item : item.checkIn.id
      }
      renderItem={renderItem}
      initialNumToRender={7}
      ListHeaderComponent={header}
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        <RowGroup>
          {!phone && <AddPhoneMenuRow />}
          <ReservationsMenuRow />
          <CheckInLogMenuRow />
        </RowGroup>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACE.md },
});
