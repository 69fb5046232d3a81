import type { StatusLabel } from "@/components/Badge";
import type { ConfirmOptions } from "@/components/overlay/overlay-store";
import type { CurrentSlot } from "@/lib/current-slot";
import { describeOccupants, getFirstName } from "@/lib/hunter-names";
import { findMembership } from "@shared/lib/record-lookup";
import type { LeaseRecords } from "@shared/records/collections";
import type { Stand } from "@shared/records/stand";
import { findOverlappingReservations } from "@shared/rules/reservations";
import {
  isHuntingStandType,
  isSharedStandType,
} from "@shared/rules/stand-types";

/** Another member's presence at a stand, or their reservation of it for the current slot. */
interface StandClaim {
  kind: "checkIn" | "reservation";
  standId: string;
  displayName: string;
}

interface StandAvailability {
  occupantNames: string[];
  holderName?: string;
}

export function listStandClaims(
  records: Pick<LeaseRecords, "checkIns" | "reservations" | "memberships">,
  ownUserId: string,
  currentSlot: CurrentSlot,
): StandClaim[] {
  function buildClaims(
    kind: StandClaim["kind"],
    sources: { standId: string; userId: string }[],
  ): StandClaim[] {
    return sources
      .filter(({ userId }) => userId !== ownUserId)
      .map(({ standId, userId }) => ({
        kind,
        standId,
        displayName:
          findMembership(records.memberships, userId)?.displayName ?? "Someone",
      }));
  }

  return [
    ...buildClaims(
      "checkIn",
      records.checkIns.filter(({ outAt }) => outAt === null),
    ),
    ...buildClaims(
      "reservation",
      findOverlappingReservations(records.reservations, currentSlot),
    ),
  ];
}

function getStandAvailability(
  stand: Stand,
  claims: StandClaim[],
): StandAvailability | null {
  if (isSharedStandType(stand.type)) return null;
  const standClaims = claims.filter(({ standId }) => standId === stand.id);
  return {
    occupantNames: standClaims
      .filter(({ kind }) => kind === "checkIn")
      .map(({ displayName }) => displayName),
    holderName: standClaims.find(({ kind }) => kind === "reservation")
      ?.displayName,
  };
}

/** Returns the badge of `stand` in the chooser, or null if it has none. */
export function getStandStatus(
  stand: Stand,
  claims: StandClaim[],
): StatusLabel | null {
  const availability = getStandAvailability(stand, claims);
  if (!availability) return null;
  const { occupantNames, holderName } = availability;
  if (occupantNames.length > 0)
    return {
      label: describeOccupants(occupantNames.map(getFirstName)),
      tone: "blaze",
    };
  if (holderName)
    return { label: `Held by ${getFirstName(holderName)}`, tone: "neutral" };
  return isHuntingStandType(stand.type) || stand.reservable
    ? { label: "Open", tone: "success" }
    : null;
}

/** Returns the question to ask before checking in at `stand`, or null when the stand is free. */
export function buildCheckInConfirmation(
  stand: Stand,
  claims: StandClaim[],
): ConfirmOptions | null {
  const availability = getStandAvailability(stand, claims);
  if (!availability) return null;
  const { occupantNames, holderName } = availability;
  const confirmLabel = "Check in anyway";
  if (occupantNames.length > 0)
    return {
      title: `${describeOccupants(occupantNames)} ${stand.name}`,
      message: "If you check in too, camp will see you there together.",
      confirmLabel,
    };
  if (!holderName) return null;
  return {
    title: `${holderName} has ${stand.name} reserved`,
    message: "They may be on their way, or already there with no signal.",
    confirmLabel,
  };
}
