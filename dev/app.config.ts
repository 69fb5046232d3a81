// Expo compiles only this file; tsx lets it import the root TypeScript config.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { createBaseConfig } from "../app.config";

export default function createDevConfig(): ExpoConfig {
  return {
    ...createBaseConfig(".."),
    platforms: ["ios", "android", "web"],
    web: { output: "single" },
  };
}
