import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

// The headless shell comes first because it opens a page with half the CPU time.
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? "";
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) =>
      EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath)
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Set CHROMIUM_PATH to the browser's executable.`,
    );
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    // Emulating a GPU in software costs more than painting without one.
    args: ["--disable-gpu", "--disable-software-rasterizer"],
  };
}
