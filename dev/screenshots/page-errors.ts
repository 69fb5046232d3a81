import type { Page } from "@playwright/test";

/** Returns a set that receives the page's uncaught errors, console errors and server errors. */
export function collectPageErrors(page: Page): Set<string> {
  const errors = new Set<string>();
  page.on("pageerror", (error) =>
    errors.add(`Page error: ${error.stack || error.message}`),
  );
  page.on("console", (message) => {
    // Chromium logs every refused or offline request, and scenarios cause those on purpose.
    if (
      message.type() === "error" &&
      !/^(Failed to load resource|WebSocket connection .* HTTP Authentication failed)/.test(
        message.text(),
      )
    )
      errors.add(`Console error: ${message.text()}`);
  });
  page.on("response", (response) => {
    if (response.status() >= 500)
      errors.add(`${response.url()} returned ${response.status()}`);
  });
  return errors;
}
