import { useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { SearchInput } from "@/components/SearchInput";
import { SectionHeader } from "@/components/SectionHeader";
import { SPACE } from "@/constants/theme";
import {
  useCanManage,
  useLease,
  useOwnMembership,
  useRecords,
} from "@/hooks/use-lease";
import { useListLayoutProps } from "@/hooks/use-list-layout";
import { usePresences } from "@/hooks/use-presences";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { listActiveMemberships } from "@shared/lib/record-lookup";
import type { Membership } from "@shared/records/membership";

import { MemberRow } from "./MemberRow";
import { listRoster } from "./roster";

export function MembersScreen({
  navigation,
}: ScreenProps<"Members">): ReactElement {
  const { ownerId } = useLease();
  const ownUserId = useOwnMembership().userId;
  const memberships = useRecords("memberships");
  const presences = usePresences();
  const canManage = useCanManage();
  const layoutProps = useListLayoutProps();
  const [query, setQuery] = useState("");
  const memberCount = listActiveMemberships(memberships).length;

  function renderMember({ item }: { item: Membership }): ReactElement {
    const presence = presences.find(
      ({ checkIn }) => checkIn.userId === item.userId,
    );
    return (
      <MemberRow
        membership={item}
        ownerId={ownerId}
        isSelf={item.userId === ownUserId}
        stand={presence?.stand}
        isOverdue={presence?.isOverdue}
      />
    );
  }

  return (
    <LeaseScreenLayout title="Members">
      <FlatList
        {...layoutProps}
        data={listRoster(memberships, ownerId, query)}
        renderItem={renderMember}
        initialNumToRender={8}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View style={styles.header}>
            <SectionHeader
              isFirst
              title={`On the lease · ${memberCount}`}
              trailing={
                canManage && (
                  <Button
                    label="Invite"
                    icon="person-add"
                    size="small"
                    onPress={() => navigation.navigate("Invites")}
                  />
                )
              }
            />
            <SearchInput
              label="Search members"
              value={query}
              onChangeText={setQuery}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="woods"
            title="Nobody by that name"
            message="Try part of a name, or a role such as guest."
            action={{ label: "Show everyone", onPress: () => setQuery("") }}
          />
        }
        ListFooterComponent={
          memberCount === 1 && query === "" ? (
            <EmptyState
              illustration="woods"
              title="Just you so far"
              message="Send your hunters an invite code, and they'll show up here."
            />
          ) : null
        }
      />
    </LeaseScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
});
