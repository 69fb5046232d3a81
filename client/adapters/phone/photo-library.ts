import { Platform } from "react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

/** Exceeds the picker's dismissal animation, whose end expo-image-picker does not report. */
const IOS_DISMISSAL_DELAY_MS = 600;

export async function pickFromLibrary(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
  // A Modal that unmounts while it still presents the picker stays on screen, empty, and blocks every touch.
  if (Platform.OS === "ios")
    await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DELAY_MS));
  return assets?.[0]?.uri ?? null;
}
