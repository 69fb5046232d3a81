import type { ViewportSize } from "@playwright/test";
import sharp, { type OverlayOptions } from "sharp";

const COLUMN_COUNT = 4;
const ROW_COUNT = 2;
const GAP = 20;
const CAPTION_HEIGHT = 30;

interface Screenshot {
  caption: string;
  filePath: string;
}

async function writeContactSheet(
  screenshots: Screenshot[],
  { width, height }: ViewportSize,
  outputPath: string,
): Promise<void> {
  const cellWidth = width + GAP;
  const cellHeight = CAPTION_HEIGHT + height + GAP;
  const overlays: OverlayOptions[] = [];
  for (const [index, { caption, filePath }] of screenshots.entries()) {
    const left = GAP + (index % COLUMN_COUNT) * cellWidth;
    const top = GAP + Math.floor(index / COLUMN_COUNT) * cellHeight;
    // sharp parses text as Pango markup.
    const text = caption.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
    overlays.push(
      {
        input: { text: { text, width, font: "sans bold 18", rgba: true } },
        left,
        top,
      },
      {
        input: await sharp(filePath)
          .resize(width, height, { fit: "contain" })
          .toBuffer(),
        left,
        top: top + CAPTION_HEIGHT,
      },
    );
  }

  await sharp({
    create: {
      width: GAP + Math.min(screenshots.length, COLUMN_COUNT) * cellWidth,
      height: GAP + Math.ceil(screenshots.length / COLUMN_COUNT) * cellHeight,
      channels: 3,
      background: "#CBD5E1",
    },
  })
    .composite(overlays)
    .toFile(outputPath);
}

/** Writes `<pathPrefix>-1.png`, `<pathPrefix>-2.png` and so on, and returns their paths. */
export async function writeContactSheets(
  screenshots: Screenshot[],
  viewport: ViewportSize,
  pathPrefix: string,
): Promise<string[]> {
  const sheetCapacity = COLUMN_COUNT * ROW_COUNT;
  const outputPaths: string[] = [];
  for (let offset = 0; offset < screenshots.length; offset += sheetCapacity) {
    const outputPath = `${pathPrefix}-${outputPaths.length + 1}.png`;
    await writeContactSheet(
      screenshots.slice(offset, offset + sheetCapacity),
      viewport,
      outputPath,
    );
    outputPaths.push(outputPath);
  }
  return outputPaths;
}
