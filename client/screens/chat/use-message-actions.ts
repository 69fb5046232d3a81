import { useConfirm } from "@/hooks/use-confirm";
import { useOwnMembership } from "@/hooks/use-lease";
import { useDisplayName } from "@/hooks/use-member-name";
import { useSubmitMutation } from "@/hooks/use-mutation";
import { truncateName } from "@/lib/text-wrapping";
import type { Message } from "@shared/records/message";

/** Each action asks first, and resolves to whether its mutation was queued. */
interface MessageActions {
  deleteMessage(): Promise<boolean>;
  reportMessage(): Promise<boolean>;
  blockAuthor(): Promise<boolean>;
}

export function useMessageActions({ id, authorId }: Message): MessageActions {
  const confirm = useConfirm();
  const submitMutation = useSubmitMutation();
  const authorName = useDisplayName(authorId);
  const isOwn = useOwnMembership().userId === authorId;

  return {
    async deleteMessage() {
      const isConfirmed = await confirm({
        title: isOwn
          ? "Delete your message?"
          : `Delete this message from ${authorName}?`,
        message: "It comes off everyone's phone and can't be brought back.",
        confirmLabel: "Delete for everyone",
        isDestructive: true,
      });
      return (
        isConfirmed &&
        submitMutation("message.delete", { id }, "Message deleted")
      );
    },
    async reportMessage() {
      const isConfirmed = await confirm({
        title: `Report this message from ${authorName}?`,
        message: "Only the managers see the report and who sent it.",
        confirmLabel: "Send report",
      });
      return (
        isConfirmed &&
        submitMutation("message.report", { id }, "Reported to the managers")
      );
    },
    async blockAuthor() {
      const isConfirmed = await confirm({
        title: `Block ${authorName}?`,
        message:
          "You won't see their Camp messages, and they aren't told. You'll still see their check-ins and announcements.",
        confirmLabel: "Block",
        isDestructive: true,
      });
      return (
        isConfirmed &&
        submitMutation(
          "membership.setBlocked",
          { userId: authorId, isBlocked: true },
          `${truncateName(authorName)} blocked`,
        )
      );
    },
  };
}
