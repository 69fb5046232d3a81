import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SPACE } from "@/constants/theme";
import { useIsLive, useOwnMembership } from "@/hooks/use-lease";
import { usePalette } from "@/hooks/use-palette";
import type { ScreenProps } from "@/navigation/stack";
import { FreshnessBadge } from "@/screens/common/FreshnessBadge";
import { LeaseScreenLayout } from "@/screens/common/LeaseScreenLayout";
import { formatCount } from "@shared/lib/number-format";
import type { Channel } from "@shared/records/message";

import { ChannelFooter } from "./ChannelFooter";
import { MessageList } from "./MessageList";
import {
  useMarkChannelRead,
  useReportCount,
  useUnreadCount,
} from "./use-unread";

export function ChatScreen({ navigation }: ScreenProps<"Chat">): ReactElement {
  const palette = usePalette();
  const [channel, setChannel] = useState<Channel>("camp");
  const { blockedUserIds } = useOwnMembership();
  const isLive = useIsLive();
  const unreadCampCount = useUnreadCount("camp");
  const unreadAnnouncementCount = useUnreadCount("announce");
  const reportCount = useReportCount();
  useMarkChannelRead(channel);

  return (
    <LeaseScreenLayout title="Chat">
      <View style={[styles.header, { borderBottomColor: palette.border }]}>
        <View style={styles.toolbar}>
          <View style={styles.channels}>
            <SegmentedControl
              options={[
                { value: "camp", label: "Camp", badgeCount: unreadCampCount },
                {
                  value: "announce",
                  label: "Announcements",
                  badgeCount: unreadAnnouncementCount,
                },
              ]}
              value={channel}
              onChange={setChannel}
            />
          </View>
          {blockedUserIds.length > 0 && (
            <IconButton
              icon="ban"
              label="Blocked people"
              onPress={() => navigation.navigate("BlockedAuthors")}
            />
          )}
        </View>
        {reportCount > 0 && (
          <Banner
            tone="warning"
            icon="flag"
            title={formatCount(reportCount, "report")}
            action={{
              label: "Review",
              onPress: () => navigation.navigate("ReportedMessages"),
            }}
          />
        )}
        {!isLive && (
          <View style={styles.freshness}>
            <FreshnessBadge />
          </View>
        )}
      </View>
      <MessageList key={channel} channel={channel} />
      <ChannelFooter channel={channel} />
    </LeaseScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
  },
  toolbar: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  channels: { flex: 1 },
  freshness: { alignItems: "center", marginVertical: -SPACE.sm },
});
