import type { IconName } from "@/components/Icon";
import {
  BLIND_STYLES,
  CAMERA_KINDS,
  ENTRY_TYPES,
  WEAPON_TYPES,
  type AttributeChoice,
} from "@/screens/stands/attribute-labels";
import { formatCount, formatPounds } from "@shared/lib/number-format";
import type { StandAttributes } from "@shared/records/stand-attributes";

export interface StandFact {
  label: string;
  value: string;
  icon: IconName;
}

/** Returns the attributes that fit on a tile, in display order. */
export function listStandFacts(attributes: StandAttributes): StandFact[] {
  const {
    blindStyle,
    heightFt,
    seatCount,
    weaponType,
    entryType,
    capacityLbs,
    dailyFeedLbs,
    cameraKind,
  } = attributes;
  const facts: StandFact[] = [];

  function addChoice(label: string, choice: AttributeChoice): void {
    facts.push({ label, value: choice.label, icon: choice.icon });
  }

  if (blindStyle) addChoice("Style", BLIND_STYLES[blindStyle]);
  if (heightFt)
    facts.push({
      label: "Height",
      value: `${heightFt} ft`,
      icon: { material: "arrow-expand-vertical" },
    });
  if (seatCount)
    facts.push({
      label: "Seats",
      value: String(seatCount),
      icon: { material: "seat" },
    });
  if (weaponType) addChoice("Set up for", WEAPON_TYPES[weaponType]);
  if (entryType) addChoice("Entry", ENTRY_TYPES[entryType]);
  if (cameraKind) addChoice("Kind", CAMERA_KINDS[cameraKind]);
  if (capacityLbs)
    facts.push({
      label: "Capacity",
      value: formatPounds(capacityLbs),
      icon: { material: "barrel" },
    });
  if (dailyFeedLbs)
    facts.push({
      label: "Daily feed",
      value: formatPounds(dailyFeedLbs),
      icon: { material: "corn" },
    });
  if (capacityLbs && dailyFeedLbs)
    facts.push({
      label: "A load lasts",
      value: formatCount(Math.floor(capacityLbs / dailyFeedLbs), "day"),
      icon: { material: "timer-sand" },
    });
  return facts;
}
