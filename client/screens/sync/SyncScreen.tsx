import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { SectionHeader } from "@/components/SectionHeader";
import { SPACE } from "@/constants/theme";
import { useListLayoutProps } from "@/hooks/use-list-layout";
import { useSyncQueue } from "@/hooks/use-sync-queue";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { UnsentPhotosSection } from "@/screens/photos/UnsentPhotosSection";

import { RejectionCard, UnsentMutationCard } from "./MutationCards";
import { SyncStatusCard } from "./SyncStatusCard";

export function SyncScreen(): ReactElement {
  const {
    unsentMutations,
    rejections,
    refusedPhotoCount,
    unsentSummary,
    dismissRejection,
  } = useSyncQueue();
  const layoutProps = useListLayoutProps();
  const isEmpty =
    unsentSummary === null && rejections.length + refusedPhotoCount === 0;

  return (
    <LeaseScreenLayout title="Sync">
      <FlatList
        {...layoutProps}
        data={unsentMutations}
        keyExtractor={({ clientId }) => clientId}
        renderItem={({ item }) => <UnsentMutationCard mutation={item} />}
        ListHeaderComponent={
          <View style={styles.section}>
            <SyncStatusCard />
            {rejections.length > 0 && (
              <SectionHeader
                title={`Didn't go through · ${rejections.length}`}
                subtitle="These won't be sent again."
              />
            )}
            {rejections.map((rejection) => (
              <RejectionCard
                key={rejection.mutation.clientId}
                rejection={rejection}
                onDismiss={() => dismissRejection(rejection.mutation.clientId)}
              />
            ))}
            {unsentMutations.length > 0 && (
              <SectionHeader
                title={`Waiting · ${unsentMutations.length}`}
                subtitle="Camp can't see these yet."
              />
            )}
          </View>
        }
        ListFooterComponent={<UnsentPhotosSection />}
        ListFooterComponentStyle={styles.section}
        ListEmptyComponent={
          isEmpty ? (
            <EmptyState
              illustration="woods"
              title="Nothing is waiting"
              message="Whatever you do with no signal is saved on this phone, and shows here until it's sent."
            />
          ) : null
        }
      />
    </LeaseScreenLayout>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.md },
});
