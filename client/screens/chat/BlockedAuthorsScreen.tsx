import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { RowCard } from "@/components/RowCard";
import { ScrollContent } from "@/components/ScrollContent";
import { useIsReadOnly, useOwnMembership } from "@/hooks/use-lease";
import { useDisplayName } from "@/hooks/use-member-name";
import { useSubmitMutation } from "@/hooks/use-mutation";
import type { ScreenProps } from "@/navigation/stack";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";

function BlockedAuthorRow({ userId }: { userId: string }): ReactElement {
  const name = useDisplayName(userId);
  const isReadOnly = useIsReadOnly();
  const submitMutation = useSubmitMutation();

  return (
    <RowCard
      title={name}
      leading={<Avatar name={name} />}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${name}`}
          variant="secondary"
          size="small"
          isDisabled={isReadOnly}
          onPress={() =>
            submitMutation(
              "membership.setBlocked",
              { userId, isBlocked: false },
              `${name} unblocked`,
            )
          }
        />
      }
    />
  );
}

export function BlockedAuthorsScreen({
  navigation,
}: ScreenProps<"BlockedAuthors">): ReactElement {
  const { blockedUserIds } = useOwnMembership();

  return (
    <LeaseScreenLayout title="Blocked people">
      <ScrollContent>
        {blockedUserIds.length === 0 ? (
          <EmptyState
            illustration="chat"
            title="Nobody is blocked"
            message="You see every message in Camp."
            action={{ label: "Back to chat", onPress: navigation.goBack }}
          />
        ) : (
          <AppText tone="secondary">
            Their Camp messages are hidden from you. Their check-ins and
            announcements still show.
          </AppText>
        )}
        {blockedUserIds.map((userId) => (
          <BlockedAuthorRow key={userId} userId={userId} />
        ))}
      </ScrollContent>
    </LeaseScreenLayout>
  );
}
