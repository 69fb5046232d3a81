import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/BottomSheet";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useIsReadOnly, useLease, useOwnMembership } from "@/hooks/use-lease";
import { useDisplayName } from "@/hooks/use-member-name";
import { useSharing } from "@/hooks/use-sharing";
import { formatClockTime, formatDayWithYear } from "@/lib/time-format";
import { getLocalDate } from "@shared/lib/local-time";
import type { Message } from "@shared/records/message";
import { isSelfOrManager } from "@shared/rules/roles";

import { findMessageLinks } from "./message-links";
import { useMessageActions } from "./use-message-actions";

interface MessageSheetProps {
  message: Message;
  onClose: () => void;
}

export function MessageSheet({
  message,
  onClose,
}: MessageSheetProps): ReactElement {
  const { authorId, channel, text, sentAt, reporterIds } = message;
  const { timeZone } = useLease();
  const membership = useOwnMembership();
  const isReadOnly = useIsReadOnly();
  const authorName = useDisplayName(authorId);
  const { callNumber, copyText, openUrl } = useSharing();
  const { deleteMessage, reportMessage, blockAuthor } =
    useMessageActions(message);
  const canReport = !isReadOnly && authorId !== membership.userId;
  const canBlock = canReport && channel === "camp";
  const canDelete = !isReadOnly && isSelfOrManager(membership, authorId);
  const hasReported = reporterIds.includes(membership.userId);
  const { webLinks, phoneNumbers } = findMessageLinks(text);

  async function runAfterClose(action: () => Promise<void>): Promise<void> {
    onClose();
    await action();
  }

  async function runAction(action: () => Promise<boolean>): Promise<void> {
    if (await action()) onClose();
  }

  return (
    <BottomSheet
      title={authorName}
      subtitle={`${formatDayWithYear(getLocalDate(sentAt, timeZone))} · ${formatClockTime(sentAt, timeZone)}`}
      onClose={onClose}
    >
      <AppText numberOfLines={4}>{text || "Photo"}</AppText>
      <RowGroup variant="outlined">
        {webLinks.map(({ url, host }) => (
          <ListRow
            key={url}
            title={`Open ${host}`}
            leading={<IconTile icon="link" size="small" />}
            onPress={() => runAfterClose(() => openUrl(url))}
          >
            <AppText variant="small" tone="secondary" numberOfLines={1}>
              {url}
            </AppText>
          </ListRow>
        ))}
        {phoneNumbers.map((phoneNumber) => (
          <ListRow
            key={phoneNumber}
            title={`Call ${phoneNumber}`}
            leading={<IconTile icon="call" size="small" />}
            onPress={() => runAfterClose(() => callNumber(phoneNumber))}
          />
        ))}
        {text !== "" && (
          <ListRow
            title="Copy text"
            leading={<IconTile icon="copy" tone="info" size="small" />}
            onPress={() => runAfterClose(() => copyText(text, "Text copied"))}
          />
        )}
        {canReport && (
          <ListRow
            title={hasReported ? "You reported this" : "Report to managers"}
            leading={<IconTile icon="flag" tone="warning" size="small" />}
            onPress={hasReported ? undefined : () => runAction(reportMessage)}
          />
        )}
        {canBlock && (
          <ListRow
            title={`Block ${authorName}`}
            leading={<IconTile icon="ban" tone="neutral" size="small" />}
            onPress={() => runAction(blockAuthor)}
          />
        )}
        {canDelete && (
          <ListRow
            title="Delete message"
            titleTone="danger"
            leading={<IconTile icon="trash" tone="danger" size="small" />}
            onPress={() => runAction(deleteMessage)}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
