import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import type { HistoryPages } from "@/hooks/use-history-pages";

interface HistoryFooterProps {
  history: HistoryPages<unknown>;
  loadLabel: string;
  errorTitle: string;
  /** Shown after the last page. */
  endMessage?: string;
}

/** The end of a list whose older items come from the server. */
export function HistoryFooter({
  history: { hasNextPage, isLoading, errorMessage, loadNextPage },
  loadLabel,
  errorTitle,
  endMessage,
}: HistoryFooterProps): ReactElement | null {
  if (errorMessage)
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={errorTitle}
        message={errorMessage}
        action={{ label: "Try again", onPress: loadNextPage }}
      />
    );
  if (hasNextPage)
    return (
      <Button
        label={loadLabel}
        variant="secondary"
        isBusy={isLoading}
        onPress={loadNextPage}
      />
    );
  return endMessage ? (
    <AppText variant="small" tone="secondary" align="center">
      {endMessage}
    </AppText>
  ) : null;
}
