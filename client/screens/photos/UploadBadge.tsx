import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { BRAND_COLORS, PHOTO_COLORS, RADII, SPACE } from "@/constants/theme";

import type { UploadStatus } from "./use-photo";

export const UPLOAD_LABELS = {
  waiting: "Waiting to send",
  refused: "Not sent",
};
const UPLOAD_ICONS = {
  waiting: "cloud-upload",
  refused: "alert-circle",
} as const;
const UPLOAD_COLORS = {
  waiting: PHOTO_COLORS.overlay,
  refused: BRAND_COLORS.danger,
};

interface UploadBadgeProps {
  status: UploadStatus;
  isCompact: boolean;
}

/** Lies over the corner of a photo that the server does not have. */
export function UploadBadge({
  status,
  isCompact,
}: UploadBadgeProps): ReactElement {
  return (
    <View
      style={[
        styles.badge,
        !isCompact && styles.labelled,
        { backgroundColor: UPLOAD_COLORS[status] },
      ]}
    >
      <Icon name={UPLOAD_ICONS[status]} size={14} tone="onBrand" />
      {!isCompact && (
        <AppText
          variant="captionStrong"
          tone="onBrand"
          maxFontSizeMultiplier={1.5}
        >
          {UPLOAD_LABELS[status]}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    bottom: SPACE.xs,
    left: SPACE.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADII.pill,
  },
  labelled: { bottom: SPACE.sm, left: SPACE.sm, paddingHorizontal: SPACE.sm },
});
