import { Linking } from "react-native";

import { useAdapters } from "./use-services";
import { useToast } from "./use-toast";

interface SharingActions {
  callNumber(phoneNumber: string): Promise<void>;
  textNumber(phoneNumber: string, body?: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  copyText(text: string, successMessage: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareCsvFile(fileName: string, content: string): Promise<void>;
}

/** One-tap actions that hand content to another app. A failure becomes a toast, so no action rejects. */
export function useSharing(): SharingActions {
  const { sharing } = useAdapters();
  const showToast = useToast();

  function showFailure(message: string): void {
    showToast({ message, tone: "danger" });
  }

  return {
    callNumber: (phoneNumber) =>
      sharing
        .callNumber(phoneNumber)
        .catch(() =>
          showFailure(`Couldn't start the call. Dial ${phoneNumber}.`),
        ),
    textNumber: (phoneNumber, body = "") =>
      sharing
        .composeTextMessage([phoneNumber], body)
        .catch(() =>
          showFailure(`Couldn't open your messages. Text ${phoneNumber}.`),
        ),
    openUrl: (url) =>
      Linking.openURL(url).catch(() => showFailure(`Couldn't open ${url}.`)),
    copyText: (text, successMessage) =>
      sharing.copyText(text).then(
        () => showToast({ message: successMessage }),
        () => showFailure("Couldn't copy that."),
      ),
    shareText: (text) =>
      sharing
        .shareText(text)
        .catch(() => showFailure("Couldn't share that. Copy it instead.")),
    shareCsvFile: (fileName, content) =>
      sharing
        .shareCsvFile(fileName, content)
        .catch(() => showFailure("Couldn't share the log. Try again.")),
  };
}
