import { useDeferredValue, type ReactElement } from "react";
import { SectionList } from "react-native";

import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useOwnMembership } from "@/hooks/use-lease";
import { useListLayoutProps } from "@/hooks/use-list-layout";
import { usePresences } from "@/hooks/use-presences";
import { groupPresences } from "@/lib/presence";
import { AddPhoneMenuRow } from "@/screens/account/AddPhoneMenuRow";
import { FreshnessBadge } from "@/screens/common/FreshnessBadge";
import { ReservationsMenuRow } from "@/screens/reservations/ReservationsMenuRow";

import { CheckInLogMenuRow } from "./CheckInLogMenuRow";
import { PresenceEmptyState } from "./PresenceEmptyState";
import { PresenceRow } from "./PresenceRow";

interface PresenceListProps {
  header: ReactElement;
}

export function PresenceList({ header }: PresenceListProps): ReactElement {
  const layoutProps = useListLayoutProps();
  const { userId, phone } = useOwnMembership();
  // Deferred, so that the user's own card in `header` confirms a tap before the rows render.
  const presences = useDeferredValue(usePresences());
  const { inWoods, atCamp } = groupPresences(presences, userId);
  const woodsSection = { key: "woods", title: "In the woods", data: inWoods };
  const campSection = { key: "camp", title: "At camp", data: atCamp };

  return (
    <SectionList
      {...layoutProps}
      sections={
        atCamp.length > 0 ? [woodsSection, campSection] : [woodsSection]
      }
      keyExtractor={({ checkIn }) => checkIn.id}
      renderItem={({ item }) => <PresenceRow {...item} />}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          isFirst
          title={`${section.title} · ${section.data.length}`}
          trailing={section.key === "woods" && <FreshnessBadge />}
        />
      )}
      renderSectionFooter={({ section }) =>
        section.data.length === 0 ? <PresenceEmptyState /> : null
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={7}
      ListHeaderComponent={header}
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
