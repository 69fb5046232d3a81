import type { SelectOption } from "@/components/SelectSheet";

const TIME_ZONE_NAMES: Record<string, string> = {
  "America/New_York": "Eastern",
  "America/Chicago": "Central",
  "America/Denver": "Mountain",
  "America/Phoenix": "Arizona",
  "America/Los_Angeles": "Pacific",
  "America/Anchorage": "Alaska",
  "Pacific/Honolulu": "Hawaii",
};

/** "America/Chicago" → "Central time"; "America/Indiana/Tell_City" → "Tell City time" */
export function formatTimeZone(timeZone: string): string {
  const cityName = timeZone.replace(/^.*\//, "").replaceAll("_", " ");
  return `${TIME_ZONE_NAMES[timeZone] ?? cityName} time`;
}

/** Returns the main US time zones, then any of `extraTimeZones` that is not among them. */
export function listTimeZoneOptions(extraTimeZones: string[]): SelectOption[] {
  const timeZones = new Set([
    ...Object.keys(TIME_ZONE_NAMES),
    ...extraTimeZones,
  ]);
  return [...timeZones].map((timeZone) => ({
    value: timeZone,
    label: formatTimeZone(timeZone),
  }));
}
