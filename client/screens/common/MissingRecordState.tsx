import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import type { IllustrationName } from "@/components/illustrations/Illustration";
import { ScrollContent } from "@/components/ScrollContent";
import { useStackNavigation } from "@/navigation/stack";

interface MissingRecordStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
}

/** The body of a screen whose record was deleted, rejected or trimmed from the cache. */
export function MissingRecordState(
  props: MissingRecordStateProps,
): ReactElement {
  const navigation = useStackNavigation();

  return (
    <ScrollContent>
      <EmptyState
        {...props}
        action={{ label: "Go back", onPress: navigation.goBack }}
      />
    </ScrollContent>
  );
}
