import { stripVTControlCharacters } from "node:util";
import { chromium } from "@playwright/test";

import { getLaunchOptions } from "../browser/chromium";
import { startDemoServer, type DemoServer } from "../browser/demo-server";
import { startPreviewServer } from "../browser/preview-server";
import { exitWithError } from "../exit";
import {
  captureScenario,
  type CaptureContext,
  type ScenarioResult,
} from "./capture-scenario";
import { writeContactSheets } from "./contact-sheet";
import { lengthenNames } from "./lengthen-names";
import { loadFeatures, type Feature } from "./load-features";
import { parseOptions, type ScreenshotOptions } from "./options";
import { getContactSheetPrefix, getScreenshotPath } from "./output-paths";

const MAX_ERROR_LENGTH = 1200;

function printResult(
  featureName: string,
  { name, errors }: ScenarioResult,
): void {
  console.log(
    `${errors.length === 0 ? "ok  " : "FAIL"} ${featureName}/${name}`,
  );
  for (const error of errors)
    console.log(
      stripVTControlCharacters(error)
        .slice(0, MAX_ERROR_LENGTH)
        .replace(/^/gm, "       "),
    );
}

async function captureFeature(
  feature: Feature,
  context: CaptureContext,
): Promise<ScenarioResult[]> {
  const results: ScenarioResult[] = [];
  let server: DemoServer | undefined;
  try {
    for (const scenario of feature.scenarios) {
      server ??= await startDemoServer(
        context.options.hasLongNames ? lengthenNames : undefined,
      );
      const result = await captureScenario(
        feature.name,
        scenario,
        server,
        context,
      );
      printResult(feature.name, result);
      results.push(result);
      // Scenarios share a database until one of them writes to it. Closing a page ends its request
      // blocking, so a write that it queued offline can reach the server after this check.
      if (server.isModified() || result.hasGoneOffline) {
        await server.close();
        server = undefined;
      }
    }
  } finally {
    await server?.close();
  }
  return results;
}

async function writeFeatureSheets(
  featureName: string,
  results: ScenarioResult[],
  { colorSchemes, viewport }: ScreenshotOptions,
): Promise<void> {
  for (const colorScheme of colorSchemes) {
    const screenshots = results.map(({ name, isComplete }) => ({
      caption: isComplete ? name : `FAILED: ${name}`,
      filePath: getScreenshotPath(featureName, name, colorScheme, viewport),
    }));
    const sheetPaths = await writeContactSheets(
      screenshots,
      viewport,
      getContactSheetPrefix(featureName, colorScheme, viewport),
    );
    console.log(sheetPaths.join("\n"));
  }
}

async function main(): Promise<void> {
  const options = parseOptions();
  const features = loadFeatures(options.filters);
  const browser = await chromium.launch(getLaunchOptions());
  if (!process.env.PREVIEW_URL)
    console.log(
      "Exporting the preview. Set PREVIEW_URL to use a running Metro instead.",
    );
  const preview = await startPreviewServer();
  try {
    for (const feature of features) {
      const results = await captureFeature(feature, {
        browser,
        previewUrl: preview.url,
        options,
      });
      await writeFeatureSheets(feature.name, results, options);
      if (results.some(({ errors }) => errors.length > 0)) process.exitCode = 1;
    }
  } finally {
    await browser.close();
    await preview.close();
  }
}

main().catch(exitWithError);
