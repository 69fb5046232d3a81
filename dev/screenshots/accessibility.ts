import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** Labels and contrast carry over to a phone; axe's rules about HTML structure do not. */
const RULE_IDS = [
  "aria-command-name",
  "aria-input-field-name",
  "aria-progressbar-name",
  "aria-toggle-field-name",
  "button-name",
  "color-contrast",
  "image-alt",
  "label",
  "link-name",
  "role-img-alt",
];

export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  // Legacy mode analyzes the page in place instead of opening a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(RULE_IDS)
    .analyze();
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(({ any: [check], html }) => {
      const element = html
        .replace(/ (class|style|dir)="[^"]*"/g, "")
        .slice(0, 160);
      return `${id}: ${check?.message ?? help}\n${element}`;
    }),
  );
}
