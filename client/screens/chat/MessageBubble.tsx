import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Icon } from "@/components/Icon";
import { PressableScale } from "@/components/PressableScale";
import {
  BOX_SHADOWS,
  BRAND_COLORS,
  MIN_TOUCH_SIZE,
  RADII,
  SPACE,
} from "@/constants/theme";
import { useDisplayName } from "@/hooks/use-member-name";
import { usePalette } from "@/hooks/use-palette";
import { useUserServices } from "@/hooks/use-services";
import { RecordPhoto } from "@/screens/photos/RecordPhoto";
import type { Message } from "@shared/records/message";

import { MessageStatus } from "./MessageStatus";

interface MessageBubbleProps {
  message: Message;
  timeLabel: string;
  isPending: boolean;
  /** The first of one author's consecutive messages carries their name and avatar. */
  isFirstOfGroup: boolean;
  onOpenActions: () => void;
}

export function MessageBubble({
  message,
  timeLabel,
  isPending,
  isFirstOfGroup,
  onOpenActions,
}: MessageBubbleProps): ReactElement {
  const { authorId, text, mediaId, photoUrl } = message;
  const palette = usePalette();
  const authorName = useDisplayName(authorId);
  const isOwn = useUserServices().identity.userId === authorId;
  const isAuthorShown = isFirstOfGroup && !isOwn;
  const captionTone = isOwn ? "onBrandSecondary" : "secondary";

  return (
    <View
      style={[
        styles.row,
        isOwn && styles.ownRow,
        isFirstOfGroup && styles.firstRow,
      ]}
    >
      {!isOwn && (
        <View style={styles.avatar}>
          {isAuthorShown && <Avatar name={authorName} size="small" />}
        </View>
      )}
      <View style={[styles.column, isOwn && styles.ownColumn]}>
        <View
          style={[
            styles.bubble,
            isOwn ? styles.ownBubble : { backgroundColor: palette.card },
            isAuthorShown && styles.firstBubble,
            mediaId !== null && styles.photoBubble,
          ]}
        >
          {mediaId !== null && (
            <View style={styles.photoFrame}>
              <RecordPhoto
                mediaId={mediaId}
                photoUrl={photoUrl}
                variant="card"
                label={`Photo from ${authorName}`}
                style={styles.photo}
              />
            </View>
          )}
          <PressableScale
            aria-label={`${isOwn ? "You" : authorName}: ${text || "Photo"}, ${timeLabel}`}
            accessibilityHint="Opens message actions"
            onPress={onOpenActions}
            style={styles.body}
          >
            {isAuthorShown && (
              <AppText variant="smallStrong" tone="primary" numberOfLines={1}>
                {authorName}
              </AppText>
            )}
            {text !== "" && (
              <AppText tone={isOwn ? "onBrand" : "default"}>{text}</AppText>
            )}
            <View style={styles.caption}>
              <AppText variant="caption" tone={captionTone} style={styles.time}>
                {timeLabel}
              </AppText>
              <Icon name="ellipsis-horizontal" size={14} tone={captionTone} />
            </View>
          </PressableScale>
        </View>
        <MessageStatus message={message} isPending={isPending} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SPACE.sm,
    marginTop: SPACE.xs,
    paddingRight: SPACE.xxl,
  },
  ownRow: { paddingRight: 0, paddingLeft: 64 },
  firstRow: { marginTop: SPACE.md },
  avatar: { width: 32 },
  column: { flex: 1, alignItems: "flex-start", gap: SPACE.xs },
  ownColumn: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "100%",
    borderRadius: RADII.lg,
    boxShadow: BOX_SHADOWS.card,
  },
  ownBubble: {
    borderBottomRightRadius: SPACE.xs,
    backgroundColor: BRAND_COLORS.gradientMiddle,
  },
  firstBubble: { borderTopLeftRadius: SPACE.xs },
  photoBubble: { width: 264 },
  photoFrame: { padding: SPACE.xs, paddingBottom: 0 },
  photo: { borderRadius: RADII.md },
  body: {
    justifyContent: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACE.sm,
  },
  time: { flexShrink: 1 },
});
