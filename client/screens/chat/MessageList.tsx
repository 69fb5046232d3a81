import { useEffect, useRef, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import {
  KeyboardChatScrollView,
  KeyboardController,
} from "react-native-keyboard-controller";

import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { SPACE } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-content-inset";
import { useRecord } from "@/hooks/use-lease";
import { useToday } from "@/hooks/use-now";
import type { Channel } from "@shared/records/message";

import type { MessageItem } from "./channel-messages";
import { FailedMessages } from "./FailedMessages";
import { HistoryStatus } from "./HistoryStatus";
import { MessageRow } from "./MessageRow";
import { MessageSheet } from "./MessageSheet";
import { useMessageHistory } from "./use-message-history";
import { useMessageItems } from "./use-message-items";

/** Past this scroll offset, an incoming message no longer moves the list. */
const SCROLLED_BACK_OFFSET = 160;

const EMPTY_STATES: Record<Channel, { title: string; message: string }> = {
  camp: {
    title: "Camp is quiet",
    message: "Say what's moving or share a photo.",
  },
  announce: {
    title: "No announcements",
    message: "News from the managers shows up here.",
  },
};

function scrollToNewest(list: FlatList<MessageItem> | null): void {
  // An open keyboard adds a content inset before offset 0. The scroll view clamps any excess.
  list?.scrollToOffset({ offset: -KeyboardController.state().height });
}

/** To change `channel`, remount it with a `key`. */
export function MessageList({ channel }: { channel: Channel }): ReactElement {
  const items = useMessageItems(channel);
  const history = useMessageHistory(channel);
  const today = useToday();
  const bottomInset = useBottomInset();
  const listRef = useRef<FlatList<MessageItem>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMessage = useRecord("messages", selectedId);
  const newestPendingId = items.find(({ isPending }) => isPending)?.message.id;

  useEffect(() => {
    if (newestPendingId) scrollToNewest(listRef.current);
  }, [newestPendingId]);

  return (
    <View style={styles.fill}>
      <FlatList
        ref={listRef}
        inverted
        aria-label="Messages"
        data={items}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow {...item} today={today} onSelect={setSelectedId} />
        )}
        renderScrollComponent={(props) => (
          <KeyboardChatScrollView {...props} inverted offset={bottomInset} />
        )}
        initialNumToRender={8}
        windowSize={9}
        onEndReached={history.loadNextPage}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > SCROLLED_BACK_OFFSET)
        }
        maintainVisibleContentPosition={
          isScrolledBack ? { minIndexForVisible: 0 } : undefined
        }
        // Android would detach a row that scrolls away, which closes its photo viewer without unmounting it.
        removeClippedSubviews={false}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<FailedMessages channel={channel} />}
        ListFooterComponent={<HistoryStatus history={history} />}
        ListEmptyComponent={
          // The list undoes its inversion through this element's `style`.
          <View style={styles.empty}>
            <EmptyState illustration="chat" {...EMPTY_STATES[channel]} />
          </View>
        }
      />
      {isScrolledBack && (
        <IconButton
          icon="arrow-down"
          label="Go to newest message"
          variant="floating"
          onPress={() => scrollToNewest(listRef.current)}
          style={styles.newestButton}
        />
      )}
      {selectedMessage && (
        <MessageSheet
          message={selectedMessage}
          onClose={() => setSelectedId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  empty: { flexGrow: 1 },
  newestButton: { position: "absolute", right: SPACE.lg, bottom: SPACE.md },
});
