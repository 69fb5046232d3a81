import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { PressableScale } from "@/components/PressableScale";
import { SPACE, type Tone } from "@/constants/theme";
import { useDisplayName } from "@/hooks/use-member-name";
import { RecordPhoto } from "@/screens/photos/RecordPhoto";
import type { Message } from "@shared/records/message";

interface MessageCardProps {
  message: Message;
  timeLabel: string;
  accent: Tone;
  onOpenActions?: () => void;
  children: ReactNode;
}

/** A message at full width: an announcement, or a report under review. */
export function MessageCard({
  message: { authorId, text, mediaId, photoUrl },
  timeLabel,
  accent,
  onOpenActions,
  children,
}: MessageCardProps): ReactElement {
  const authorName = useDisplayName(authorId);

  return (
    <Card accent={accent}>
      <View style={styles.header}>
        <Avatar name={authorName} />
        <View style={styles.author}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {authorName}
          </AppText>
          <AppText variant="small" tone="secondary">
            {timeLabel}
          </AppText>
        </View>
        {onOpenActions && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Message actions: ${authorName}, ${timeLabel}`}
            variant="ghost"
            onPress={onOpenActions}
          />
        )}
      </View>
      {text !== "" &&
        (onOpenActions ? (
          <PressableScale
            accessibilityHint="Opens message actions"
            onPress={onOpenActions}
            hitSlop={SPACE.md}
          >
            <AppText>{text}</AppText>
          </PressableScale>
        ) : (
          <AppText>{text}</AppText>
        ))}
      <RecordPhoto
        mediaId={mediaId}
        photoUrl={photoUrl}
        variant="card"
        label={`Photo from ${authorName}`}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  author: { flex: 1 },
});
