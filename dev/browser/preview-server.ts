import { execSync } from "node:child_process";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";
import express, { type RequestHandler } from "express";

import { OFFLINE_EXPO_ENVIRONMENT } from "../expo-environment";
import { listenOnPort } from "../listen";
import { ROOT_DIRECTORY } from "../paths";
import { createMetroProxy } from "./metro-proxy";

// Expo exports only to a directory inside the project.
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev", "dist");

interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

function exportPreview(outputDirectory: string): void {
  execSync(
    `npx expo export --platform web --no-minify --output-dir "${outputDirectory}" dev`,
    {
      cwd: ROOT_DIRECTORY,
      stdio: "pipe",
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
    },
  );
}

async function serveRequests(
  handleRequest: RequestHandler,
  onClose?: () => Promise<void>,
): Promise<PreviewServer> {
  const server = createServer(express().use(handleRequest));
  return {
    url: await listenOnPort(server),
    async close() {
      server.close();
      await onClose?.();
    },
  };
}

export async function serveProductionExport(): Promise<PreviewServer> {
  await mkdir(EXPORT_DIRECTORY, { recursive: true });
  const outputDirectory = await mkdtemp(
    path.join(EXPORT_DIRECTORY, "preview-"),
  );
  exportPreview(outputDirectory);
  return serveRequests(express.static(outputDirectory), () =>
    rm(outputDirectory, { recursive: true }),
  );
}

/** Serves a new export of the preview, or the current bundle of the Metro that `PREVIEW_URL` names. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const metroUrl = process.env.PREVIEW_URL;
  if (metroUrl) return serveRequests(await createMetroProxy(metroUrl));
  return serveProductionExport();
}
