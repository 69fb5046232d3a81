import { useDeferredValue, type ReactElement } from "react";
import { SectionList } from "react-native";

import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { LIST_WINDOW_SIZE } from "@/constants/lists";
import { useContentInsetStyle } from "@/hooks/use-content-inset";
import { useOwnMembership } from "@/hooks/use-lease";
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
  const contentInsetStyle = useContentInsetStyle();
  const { userId, phone } = useOwnMembership();
  // Deferred, so that the user's own card in `header` confirms a tap before the rows render.
  const presences = useDeferredValue(usePresences());
  const { inWoods, atCamp } = groupPresences(presences, userId);
  const woodsSection = { key: "woods", title: "In the woods", data: inWoods };
  const campSection = { key: "camp", title: "At camp", data: atCamp };

  return (
    <SectionList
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
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={contentInsetStyle}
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
