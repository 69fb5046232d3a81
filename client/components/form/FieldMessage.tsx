import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { MetadataRow } from "@/components/MetadataRow";

export interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function FieldMessage({
  hint,
  error,
}: FieldMessageProps): ReactElement | null {
  if (error) {
    return (
      <View accessible role="alert" aria-live="polite">
        <MetadataRow icon="alert-circle" tone="danger">
          {error}
        </MetadataRow>
      </View>
    );
  }
  return hint ? (
    <AppText variant="small" tone="secondary">
      {hint}
    </AppText>
  ) : null;
}
