import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { millisecondsInMinute } from "date-fns/constants";
import { useStore } from "zustand";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { PendingBadge } from "@/components/PendingBadge";
import { RowCard } from "@/components/RowCard";
import { RADII, SPACE } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import { usePalette } from "@/hooks/use-palette";
import { useLeaseId, useUserServices } from "@/hooks/use-services";
import { useSharing } from "@/hooks/use-sharing";
import { formatDuration } from "@/lib/time-format";
import type { RejectedMutation } from "@/stores/queue-store";
import type { LeaseMutation } from "@shared/mutations/apply-mutation";

import { findMutationSubject, listMutationDetails } from "./mutation-details";
import { MUTATION_LABELS } from "./mutation-labels";

/** Returns "Creek Bottom · 12m ago", with the lease's name if it is not the open one. */
function useMutationCaption(mutation: LeaseMutation): string {
  const openLeaseId = useLeaseId();
  const ageMs = useNow().getTime() - Date.parse(mutation.createdAt);
  return useStore(useUserServices().leaseViewStore, (views) => {
    const view = views[mutation.leaseId];
    return [
      view && findMutationSubject(mutation, view.records),
      mutation.leaseId !== openLeaseId && view?.lease.name,
      ageMs < millisecondsInMinute
        ? "Just now"
        : `${formatDuration(ageMs)} ago`,
    ]
      .filter(Boolean)
      .join(" · ");
  });
}

export const UnsentMutationCard = memo(function UnsentMutationCard({
  mutation,
}: {
  mutation: LeaseMutation;
}): ReactElement {
  const caption = useMutationCaption(mutation);
  return (
    <RowCard
      title={MUTATION_LABELS[mutation.type]}
      subtitle={caption}
      trailing={<PendingBadge />}
    />
  );
});

interface RejectionCardProps {
  rejection: RejectedMutation;
  onDismiss: () => void;
}

export function RejectionCard({
  rejection: { mutation, reason },
  onDismiss,
}: RejectionCardProps): ReactElement {
  const palette = usePalette();
  const { copyText } = useSharing();
  const caption = useMutationCaption(mutation);
  const view = useStore(
    useUserServices().leaseViewStore,
    (views) => views[mutation.leaseId],
  );
  const details = view ? listMutationDetails(mutation, view) : [];
  const detailsText = details
    .map(({ label, value }) => `${label}: ${value}`)
    .join("\n");
  const title = MUTATION_LABELS[mutation.type];

  return (
    <Card accent="danger" style={styles.card}>
      <View>
        <AppText variant="bodyStrong" tone="danger">
          {reason}
        </AppText>
        <AppText variant="small" tone="secondary">
          {title} · {caption}
        </AppText>
      </View>
      {details.length > 0 && (
        <View style={[styles.details, { backgroundColor: palette.muted }]}>
          {details.map(({ label, value }) => (
            <AppText key={label} selectable variant="small" tone="secondary">
              {label}: <AppText variant="smallStrong">{value}</AppText>
            </AppText>
          ))}
        </View>
      )}
      <Columns minColumnWidth={100}>
        {details.length > 0 && (
          <Button
            label="Copy"
            aria-label={`Copy: ${title}`}
            icon="copy-outline"
            variant="secondary"
            onPress={() => copyText(detailsText, "Copied")}
          />
        )}
        <Button
          label="Dismiss"
          aria-label={`Dismiss: ${title}`}
          icon="close"
          variant="secondary"
          onPress={onDismiss}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  details: { gap: SPACE.xs, padding: SPACE.md, borderRadius: RADII.sm },
});
