import { Linking, Share } from "react-native";
import { setStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { sendSMSAsync } from "expo-sms";

import type { Sharing } from "@/adapters/sharing";

export const phoneSharing: Sharing = {
  async composeTextMessage(phoneNumbers, body) {
    await sendSMSAsync(phoneNumbers, body);
  },
  async callNumber(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, "")}`);
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareCsvFile(fileName, content) {
    // The file stays in the cache, because an Android app can read it after shareAsync resolves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, {
      mimeType: "text/csv",
      UTI: "public.comma-separated-values-text",
    });
  },
};
