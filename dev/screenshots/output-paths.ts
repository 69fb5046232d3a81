import path from "node:path";
import type { ViewportSize } from "@playwright/test";

import { DEFAULT_VIEWPORT } from "../browser/phone";
import { ROOT_DIRECTORY } from "../paths";
import type { ColorScheme } from "./options";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");

function formatVariant(
  colorScheme: ColorScheme,
  { width, height }: ViewportSize,
): string {
  const isDefaultSize =
    width === DEFAULT_VIEWPORT.width && height === DEFAULT_VIEWPORT.height;
  return isDefaultSize ? colorScheme : `${colorScheme}-${width}x${height}`;
}

export function getScreenshotPath(
  featureName: string,
  scenarioName: string,
  colorScheme: ColorScheme,
  viewport: ViewportSize,
): string {
  return path.join(
    OUTPUT_DIRECTORY,
    featureName,
    `${scenarioName}-${formatVariant(colorScheme, viewport)}.png`,
  );
}

export function getContactSheetPrefix(
  featureName: string,
  colorScheme: ColorScheme,
  viewport: ViewportSize,
): string {
  return path.join(
    OUTPUT_DIRECTORY,
    `${featureName}-${formatVariant(colorScheme, viewport)}`,
  );
}
