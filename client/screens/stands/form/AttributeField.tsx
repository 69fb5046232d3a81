import type { ReactElement } from "react";

import type { ChipOption } from "@/components/ChipGroup";
import { ChoiceField } from "@/components/form/ChoiceField";
import { DateField } from "@/components/form/DateField";
import { NumberField } from "@/components/form/NumberField";
import { SwitchField } from "@/components/form/SwitchField";
import { TextField } from "@/components/form/TextField";
import {
  BLIND_STYLES,
  CAMERA_KINDS,
  ENTRY_TYPES,
  WEAPON_TYPES,
  type AttributeChoice,
} from "@/screens/stands/attribute-labels";
import type { LocalDate } from "@shared/records/base";
import type { StandType } from "@shared/records/stand";
import type { StandAttributes } from "@shared/records/stand-attributes";

import { CompassField } from "./CompassField";
import { FeedTimeFields } from "./FeedTimeFields";
import type { StandFormControl } from "./stand-form-values";

function listOptions(
  choices: Record<string, AttributeChoice>,
): ChipOption<string>[] {
  return Object.entries(choices).map(([value, choice]) => ({
    value,
    ...choice,
  }));
}

interface AttributeFieldProps {
  control: StandFormControl;
  standType: StandType;
  attributeName: keyof StandAttributes;
  today: LocalDate;
}

export function AttributeField({
  control,
  standType,
  attributeName,
  today,
}: AttributeFieldProps): ReactElement {
  const field = { control, name: `attributes.${attributeName}` } as const;

  switch (attributeName) {
    case "heightFt":
      return (
        <NumberField {...field} label="Height" unit="ft" keypad="integer" />
      );
    case "seatCount":
      return <NumberField {...field} label="Seats" keypad="integer" />;
    case "preferredWindDirections":
    case "windowDirections":
    case "prohibitedShotDirections":
    case "facingDirection":
      return (
        <CompassField
          control={control}
          standType={standType}
          attributeName={attributeName}
        />
      );
    case "weaponType":
      return (
        <ChoiceField
          {...field}
          label="Set up for"
          options={listOptions(WEAPON_TYPES)}
          isClearable
        />
      );
    case "entryType":
      return (
        <ChoiceField
          {...field}
          label="Entry"
          options={listOptions(ENTRY_TYPES)}
          isClearable
        />
      );
    case "blindStyle":
      return (
        <ChoiceField
          {...field}
          label="Style"
          options={listOptions(BLIND_STYLES)}
          isClearable
        />
      );
    case "cameraKind":
      return (
        <ChoiceField
          {...field}
          label="Kind"
          options={listOptions(CAMERA_KINDS)}
          isClearable
        />
      );
    case "inspectedOn":
      return (
        <DateField
          {...field}
          label="Straps last checked"
          hint="Hunters see a warning once it's been a year."
          maxDate={today}
          isClearable
        />
      );
    case "capacityLbs":
      return (
        <NumberField {...field} label="Capacity" unit="lb" keypad="integer" />
      );
    case "dailyFeedLbs":
      return (
        <NumberField
          {...field}
          label="Daily feed"
          unit="lb"
          hint="Total of all feed times."
        />
      );
    case "feedTimes":
      return <FeedTimeFields control={control} />;
    case "isClosureRequired":
      return (
        <SwitchField
          {...field}
          label="Keep closed"
          hint="Everyone shuts it behind them."
        />
      );
    case "hasCellSignal":
      return (
        <SwitchField
          {...field}
          label="Cell signal"
          hint="A call or a text gets out from here."
        />
      );
    case "isEmergencyEntrance":
      return (
        <SwitchField
          {...field}
          label="Emergency entrance"
          hint="The gate to send an ambulance to."
        />
      );
    case "streetAddress":
      return (
        <TextField
          {...field}
          label="Street address"
          hint="What you'd tell a 911 dispatcher."
          autoComplete="street-address"
          autoCapitalize="words"
        />
      );
    case "firstAidLocation":
      return (
        <TextField
          {...field}
          label="First-aid kit"
          hint="Where a first-time guest would find it."
        />
      );
  }
}
