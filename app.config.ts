import type { ExpoConfig } from "expo/config";
import { withInfoPlist } from "expo/config-plugins";

const APPLICATION_ID = "com.standboard.app";
const BRAND_COLOR = "#166534";
const BLAZE_COLOR = "#FF7A1A";
const CAMERA_PERMISSION =
  "Standboard uses the camera for photos of your harvests, finished tasks and camp chat.";

/** The settings that release and development builds share. `rootDirectory` is the repository, relative to the Expo project. */
export function createBaseConfig(rootDirectory: string): ExpoConfig {
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

  return {
    name: "Standboard",
    slug: "standboard",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${rootDirectory}/assets/icon.png`,
    primaryColor: BRAND_COLOR,
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      // Lets check-out reminders through Focus modes.
      entitlements: {
        "com.apple.developer.usernotifications.time-sensitive": true,
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${rootDirectory}/assets/adaptive-icon.png`,
        backgroundColor: BLAZE_COLOR,
      },
      // A backup would keep gate codes and stand positions after a member's removal.
      allowBackup: false,
      // Without it, a check-out reminder can be an hour late.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      "@react-native-community/datetimepicker",
      "expo-background-task",
      [
        "expo-camera",
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission:
            "Standboard adds the photos you choose to your harvests, finished tasks and camp chat.",
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Standboard uses your location to mark stands and show how far you are from each one. It never tracks you.",
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        "expo-notifications",
        {
          icon: `${rootDirectory}/assets/notification-icon.png`,
          color: BRAND_COLOR,
        },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: `${rootDirectory}/assets/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: BRAND_COLOR,
        },
      ],
      ["react-native-maps", { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
      [`${rootDirectory}/plugins/with-async-storage-size.js`, { sizeMb: 64 }],
    ],
    extra: {
      // Mounting a Google map without a key crashes the app.
      hasGoogleMapsKey: {
        ios: Boolean(iosGoogleMapsApiKey),
        android: Boolean(androidGoogleMapsApiKey),
      },
    },
  };
}

function readHttpsUrl(name: string, description: string): string {
  const url = process.env[name] ?? "";
  // Release builds refuse cleartext traffic on both platforms.
  if (!url.startsWith("https://") || !URL.canParse(url)) {
    throw new Error(
      `${name} must be the https:// address of ${description}, received "${url}". For development, use "npm run dev".`,
    );
  }
  return url;
}

/** expo-dev-client adds these keys to every build, to find Metro on the local network. */
function removeLocalNetworkPermission(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    delete plistConfig.modResults.NSBonjourServices;
    return plistConfig;
  });
}

export default function createReleaseConfig(): ExpoConfig {
  const config = createBaseConfig(".");
  const apiUrl = readHttpsUrl("API_URL", "the server").replace(/\/$/, "");
  // Both stores reject a subscription screen without these links.
  const legalUrls = {
    terms: readHttpsUrl("TERMS_URL", "the terms of use"),
    privacy: readHttpsUrl("PRIVACY_URL", "the privacy policy"),
  };
  return removeLocalNetworkPermission({
    ...config,
    extra: { ...config.extra, apiUrl, legalUrls },
  });
}
