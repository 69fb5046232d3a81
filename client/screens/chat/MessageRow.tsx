import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SPACE } from "@/constants/theme";
import { useLeaseView } from "@/hooks/use-lease";
import { usePalette } from "@/hooks/use-palette";
import { formatClockTime, formatRelativeDay } from "@/lib/time-format";
import { getLocalDate } from "@shared/lib/local-time";
import type { LocalDate } from "@shared/records/base";

import type { MessageItem } from "./channel-messages";
import { MessageBubble } from "./MessageBubble";
import { MessageCard } from "./MessageCard";
import { MessageStatus } from "./MessageStatus";

interface MessageRowProps extends MessageItem {
  today: LocalDate;
  onSelect: (messageId: string) => void;
}

function DaySeparator({ label }: { label: string }): ReactElement {
  const lineStyle = [styles.line, { backgroundColor: usePalette().border }];
  return (
    <View style={styles.separator}>
      <View style={lineStyle} />
      <AppText role="heading" variant="captionStrong" tone="secondary">
        {label}
      </AppText>
      <View style={lineStyle} />
    </View>
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  isPending,
  hasSameAuthorAsPrevious,
  precedingSentAt,
  today,
  onSelect,
}: MessageRowProps): ReactElement {
  const timeZone = useLeaseView((view) => view.lease.timeZone);
  const sentOn = getLocalDate(message.sentAt, timeZone);
  const precedingDate =
    precedingSentAt === null ? null : getLocalDate(precedingSentAt, timeZone);
  const isFirstOfDay = precedingDate === null || sentOn > precedingDate;
  // A message written with no signal can arrive under a later day's separator.
  const isDelayed = precedingDate !== null && sentOn < precedingDate;
  const dayLabel = formatRelativeDay(sentOn, today);
  const clockTime = formatClockTime(message.sentAt, timeZone);
  const timeLabel = isDelayed ? `${dayLabel}, ${clockTime}` : clockTime;

  return (
    <View>
      {isFirstOfDay && <DaySeparator label={dayLabel} />}
      {message.channel === "camp" ? (
        <MessageBubble
          message={message}
          timeLabel={timeLabel}
          isPending={isPending}
          isFirstOfGroup={isFirstOfDay || !hasSameAuthorAsPrevious}
          onOpenActions={() => onSelect(message.id)}
        />
      ) : (
        <View style={styles.announcement}>
          <MessageCard
            message={message}
            timeLabel={timeLabel}
            accent="success"
            onOpenActions={() => onSelect(message.id)}
          >
            <MessageStatus message={message} isPending={isPending} />
          </MessageCard>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  separator: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    marginTop: SPACE.lg,
  },
  line: { flex: 1, height: 1 },
  announcement: { marginTop: SPACE.md },
});
