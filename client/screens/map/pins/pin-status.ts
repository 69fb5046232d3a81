import { STAND_TYPE_STYLES } from "@/constants/stand-types";
import { describeOccupants } from "@/lib/hunter-names";
import type { Presence } from "@/lib/presence";
import type { Reservation } from "@shared/records/reservation";
import type { Stand, StandType } from "@shared/records/stand";

/** In ascending priority. */
export const PIN_STATES = ["free", "reserved", "occupied", "overdue"] as const;
export type PinState = (typeof PIN_STATES)[number];

export interface PinStatus {
  stand: Stand;
  state: PinState;
  occupantNames: string[];
}

function getPinState(presences: Presence[], isReserved: boolean): PinState {
  if (presences.some((presence) => presence.isOverdue)) return "overdue";
  if (presences.length > 0) return "occupied";
  return isReserved ? "reserved" : "free";
}

export function listPinStatuses(
  stands: Stand[],
  presences: Presence[],
  todayReservations: Reservation[],
): PinStatus[] {
  const reservedIds = new Set(todayReservations.map(({ standId }) => standId));
  return stands.map((stand) => {
    const occupants = presences.filter(
      (presence) => presence.stand.id === stand.id,
    );
    return {
      stand,
      state: getPinState(occupants, reservedIds.has(stand.id)),
      occupantNames: occupants.map(({ membership }) => membership.displayName),
    };
  });
}

/** Returns the accessible name of a pin, such as "Oat Patch, Box blind, Dale Walker is in, overdue". */
export function describePin({
  stand,
  state,
  occupantNames,
}: PinStatus): string {
  return [
    stand.name,
    STAND_TYPE_STYLES[stand.type].label,
    occupantNames.length > 0 && describeOccupants(occupantNames),
    state === "overdue" && "overdue",
    state === "reserved" && "reserved today",
    stand.isArchived && "archived",
  ]
    .filter(Boolean)
    .join(", ");
}

/** A stand with a hunter in it is never hidden, by a filter or by being archived. Empty `filterTypes` allows all. */
export function isPinVisible(
  { stand, occupantNames }: PinStatus,
  filterTypes: StandType[] = [],
): boolean {
  if (occupantNames.length > 0) return true;
  return (
    !stand.isArchived &&
    (filterTypes.length === 0 || filterTypes.includes(stand.type))
  );
}
