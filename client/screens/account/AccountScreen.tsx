import { useCallback, type ReactElement } from "react";
import { useFocusEffect } from "@react-navigation/native";

import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { GroupLabel } from "@/components/GroupLabel";
import { HeroCard } from "@/components/HeroCard";
import { RowGroup } from "@/components/RowGroup";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ScrollContent } from "@/components/ScrollContent";
import { useServices, useSession, useUserServices } from "@/hooks/use-services";
import { useSignOut } from "@/hooks/use-sign-out";
import type { ScreenProps } from "@/navigation/stack";
import { LegalLinks } from "@/screens/common/LegalLinks";
import { MenuRow } from "@/screens/common/MenuRow";
import type { User } from "@shared/records/membership";

/** Refetches the profile on focus, because another phone can change it. A failed request keeps the stored one. */
function useProfileRefresh(): void {
  const { updateAccount } = useServices();
  const { api } = useUserServices();

  useFocusEffect(
    useCallback(() => {
      const abortController = new AbortController();
      api
        .get<{ user: User }>("/account", { signal: abortController.signal })
        .then(({ data }) => updateAccount({ user: data.user }))
        .catch(() => {});
      // A late response must not overwrite an edit made on the next screen.
      return () => abortController.abort();
    }, [api, updateAccount]),
  );
}

export function AccountScreen({
  navigation,
}: ScreenProps<"Account">): ReactElement | null {
  const user = useSession((session) => session.account?.user);
  const signOut = useSignOut();
  useProfileRefresh();
  if (!user) return null;

  const emergencyContact = [
    user.emergencyContactName,
    user.emergencyContactPhone,
  ]
    .filter(Boolean)
    .join("\n");

  function handleEdit(): void {
    navigation.navigate("EditProfile");
  }

  return (
    <ScreenLayout
      title="Account"
      subtitle="The same on all your leases"
      onBack={navigation.goBack}
    >
      <ScrollContent>
        <HeroCard
          label="Signed in as"
          title={user.displayName}
          subtitle={user.email}
          leading={<Avatar name={user.displayName} size="large" />}
        >
          <Button
            label="Edit profile"
            icon="create-outline"
            variant="translucent"
            onPress={handleEdit}
          />
        </HeroCard>

        <GroupLabel title="If you're overdue" />
        <RowGroup>
          <MenuRow
            icon="call"
            tone={user.phone ? "success" : "warning"}
            title="Phone"
            summary={user.phone ?? "Add it so camp can reach you"}
            onPress={handleEdit}
          />
          <MenuRow
            icon="heart"
            tone={emergencyContact ? "danger" : "warning"}
            title="Emergency contact"
            summary={emergencyContact || "Add who camp should call"}
            onPress={handleEdit}
          />
        </RowGroup>

        <GroupLabel title="Security" />
        <RowGroup>
          <MenuRow
            icon="lock-closed"
            tone="info"
            title="Change password"
            onPress={() => navigation.navigate("ChangePassword")}
          />
          <MenuRow
            icon="trash"
            tone="neutral"
            title="Delete account"
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </RowGroup>
        <Button
          label="Sign out"
          icon="log-out-outline"
          variant="dangerTint"
          onPress={signOut}
        />
        <LegalLinks />
      </ScrollContent>
    </ScreenLayout>
  );
}
