import { parseArgs } from "node:util";
import type { ViewportSize } from "@playwright/test";
import { z } from "zod";

import { DEFAULT_VIEWPORT } from "../browser/phone";

const COLOR_SCHEMES = ["light", "dark"] as const;
const USAGE =
  "Usage: npm run screenshots -- [feature[/scenario]...] [--width 320] [--height 568] [--scheme dark] [--font-scale 2] [--long-names] [--accessibility]";

export type ColorScheme = (typeof COLOR_SCHEMES)[number];

export interface ScreenshotOptions {
  filters: string[];
  viewport: ViewportSize;
  colorSchemes: readonly ColorScheme[];
  fontScale: number;
  hasLongNames: boolean;
  shouldCheckAccessibility: boolean;
}

const flagsSchema = z.object({
  width: z.coerce.number().int().min(200).default(DEFAULT_VIEWPORT.width),
  height: z.coerce.number().int().min(200).default(DEFAULT_VIEWPORT.height),
  scheme: z.enum(COLOR_SCHEMES).optional(),
  "font-scale": z.coerce.number().positive().default(1),
  "long-names": z.boolean().default(false),
  accessibility: z.boolean().default(false),
});

export function parseOptions(): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      width: { type: "string" },
      height: { type: "string" },
      scheme: { type: "string" },
      "font-scale": { type: "string" },
      "long-names": { type: "boolean" },
      accessibility: { type: "boolean" },
    },
  });
  const flags = flagsSchema.safeParse(values);
  if (!flags.success)
    throw new Error(`${z.prettifyError(flags.error)}\n${USAGE}`);

  const { width, height, scheme, accessibility } = flags.data;
  return {
    filters: positionals,
    viewport: { width, height },
    colorSchemes: scheme ? [scheme] : COLOR_SCHEMES,
    fontScale: flags.data["font-scale"],
    hasLongNames: flags.data["long-names"],
    shouldCheckAccessibility: accessibility,
  };
}
