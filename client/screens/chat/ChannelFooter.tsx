import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { AppText } from "@/components/AppText";
import { SPACE } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-content-inset";
import { useIsReadOnly, useOwnMembership } from "@/hooks/use-lease";
import { usePalette } from "@/hooks/use-palette";
import { canPostToChannel } from "@shared/mutations/message";
import type { Channel } from "@shared/records/message";

import { Composer } from "./Composer";
import { useDraft } from "./use-draft";

/** The composer, or the reason that there is none, above the tab bar or the keyboard. */
export function ChannelFooter({ channel }: { channel: Channel }): ReactElement {
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const membership = useOwnMembership();
  const isReadOnly = useIsReadOnly();
  const draft = useDraft(channel);

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[
        styles.footer,
        {
          paddingBottom: bottomInset + SPACE.sm,
          borderTopColor: palette.border,
          backgroundColor: palette.background,
        },
      ]}
    >
      {canPostToChannel(membership, channel) && !isReadOnly ? (
        <Composer key={channel} channel={channel} draft={draft} />
      ) : (
        <AppText variant="small" tone="secondary" align="center">
          {isReadOnly
            ? "Chat is read-only until the plan is renewed."
            : "Only managers post here. Reply in Camp."}
        </AppText>
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
  },
});
