import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import type { Scenario } from "./scenario";

const SCENARIO_DIRECTORY = path.join(__dirname, "scenarios");
const loadModule = createRequire(__filename);

export interface Feature {
  name: string;
  scenarios: Scenario[];
}

function loadScenarios(
  featureName: string,
  scenarioFilters: string[],
): Scenario[] {
  if (scenarioFilters.length === 0) return [];
  const { scenarios }: { scenarios?: Scenario[] } = loadModule(
    path.join(SCENARIO_DIRECTORY, featureName),
  );
  if (!scenarios)
    throw new Error(`scenarios/${featureName}.ts must export "scenarios"`);
  return scenarios.filter(({ name }) =>
    scenarioFilters.some((filter) => name.includes(filter)),
  );
}

/** A filter is `feature` or `feature/scenario`, and each part matches a substring. No filter selects everything. */
export function loadFeatures(filters: string[]): Feature[] {
  const featureNames = readdirSync(SCENARIO_DIRECTORY).map(
    (fileName) => path.parse(fileName).name,
  );
  const patterns = (filters.length > 0 ? filters : [""]).map((filter) => {
    const [feature = "", scenario = ""] = filter.split("/");
    return { feature, scenario };
  });

  const features = featureNames
    .map((name) => {
      const scenarioFilters = patterns
        .filter(({ feature }) => name.includes(feature))
        .map(({ scenario }) => scenario);
      return { name, scenarios: loadScenarios(name, scenarioFilters) };
    })
    .filter(({ scenarios }) => scenarios.length > 0);
  if (features.length === 0)
    throw new Error(
      `No feature[/scenario] matches "${filters.join(" ")}". The features are ${featureNames.join(", ")}.`,
    );
  return features;
}
