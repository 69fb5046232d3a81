import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SLOT_LABELS } from "@/constants/slots";
import type { LocalDate } from "@shared/records/base";
import type { Reservation, Slot } from "@shared/records/reservation";
import type { Stand } from "@shared/records/stand";
import { findOverlappingReservations } from "@shared/rules/reservations";

import type { ReserveSlot } from "../use-reserve-slot";
import { DAY_GAP, ROW_PADDING, SLOT_GAP } from "./grid-layout";
import { ReservedSlot } from "./ReservedSlot";
import { SlotButton } from "./SlotButton";

interface DayCellProps {
  stand: Stand;
  /** The stand's active reservations, on every date. */
  reservations: Reservation[];
  date: LocalDate;
  dayLabel: string;
  canReserve: boolean;
  left: number;
  width: number;
  onReserve: ReserveSlot;
  onOpenReservation: (reservationId: string) => void;
}

/** One stand's slots on one day. An unavailable slot stays pressable, so that a tap shows the reason. */
export const DayCell = memo(function DayCell({
  stand,
  reservations,
  date,
  dayLabel,
  canReserve,
  left,
  width,
  onReserve,
  onOpenReservation,
}: DayCellProps): ReactElement {
  const dayReservations = reservations.filter(
    (reservation) => reservation.date === date,
  );
  const isReservedAllDay = dayReservations.some(({ slot }) => slot === "all");

  function renderSlot(slot: Slot): ReactElement {
    const label = `${stand.name}, ${dayLabel}, ${SLOT_LABELS[slot]}`;
    const [reservation] = findOverlappingReservations(dayReservations, {
      date,
      slot,
    });
    if (reservation?.slot === slot)
      return (
        <ReservedSlot
          reservation={reservation}
          label={label}
          onPress={() => onOpenReservation(reservation.id)}
        />
      );
    const variant = canReserve && !reservation ? "open" : "unavailable";
    return (
      <SlotButton
        slot={slot}
        variant={variant}
        aria-label={`${label}, ${variant}`}
        onPress={() => onReserve(stand, date, slot)}
      />
    );
  }

  return (
    <View style={[styles.cell, { left, width }]}>
      {!isReservedAllDay && (
        <View style={styles.halfDays}>
          {renderSlot("am")}
          {renderSlot("pm")}
        </View>
      )}
      <View style={styles.allDay}>{renderSlot("all")}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: "absolute",
    top: ROW_PADDING,
    bottom: ROW_PADDING,
    gap: SLOT_GAP,
    paddingRight: DAY_GAP,
  },
  halfDays: { flex: 1, flexDirection: "row", gap: SLOT_GAP },
  allDay: { flex: 1 },
});
