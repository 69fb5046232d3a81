import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import type { HistoryPages } from "@/hooks/use-history-pages";
import type { Task } from "@shared/records/task";

export function TaskHistoryFooter({
  history,
}: {
  history: HistoryPages<Task>;
}): ReactElement {
  const { items, hasNextPage, isLoading, errorMessage, loadNextPage } = history;

  if (errorMessage)
    return (
      <Banner
        tone="warning"
        title="Earlier seasons didn't load"
        message={errorMessage}
        action={{ label: "Try again", onPress: loadNextPage }}
      />
    );
  if (!hasNextPage)
    return (
      <AppText variant="small" tone="secondary" align="center">
        No older tasks.
      </AppText>
    );
  return (
    <Button
      label={items.length === 0 ? "Show earlier seasons" : "Show more"}
      variant="secondary"
      isBusy={isLoading}
      onPress={loadNextPage}
    />
  );
}
