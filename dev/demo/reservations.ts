import { randomUUID } from "node:crypto";

import type { Slot } from "@shared/records/reservation";

import type { DemoLogin } from "./accounts";
import { getDemoDate, getDemoInstant } from "./dates";
import type { Demo } from "./demo";
import type { DemoStandName } from "./stand-list";

type DemoReservation = [
  dayOffset: number,
  login: DemoLogin,
  standName: DemoStandName,
  slot: Slot,
];

const WEEKLY_HUNT_LIMIT = 3;

/** Nobody has more than `WEEKLY_HUNT_LIMIT`, so the list is valid on any weekday. */
const RESERVATIONS: DemoReservation[] = [
  [0, "dale", "Creek Bottom", "all"],
  [0, "travis", "Live Oak", "am"],
  [0, "travis", "Sendero", "pm"],
  [0, "marisol", "Oat Patch", "pm"],
  [1, "member", "Live Oak", "am"],
  [1, "manager", "Live Oak", "pm"],
  [1, "dale", "Creek Bottom", "pm"],
  [1, "owner", "Oat Patch", "am"],
  [1, "ray", "Pipeline Tower", "all"],
  [2, "marisol", "Windmill", "am"],
  [2, "member", "Creek Bottom", "pm"],
  [2, "travis", "Mesquite Flat", "all"],
  [3, "manager", "Pipeline Tower", "am"],
  [4, "ray", "Oat Patch", "pm"],
  [5, "dale", "Live Oak", "am"],
  [6, "owner", "Creek Bottom", "all"],
];

export async function seedReservations(demo: Demo): Promise<void> {
  await demo.sendMutation(demo.users.owner, "lease.update", {
    weeklyHuntLimit: WEEKLY_HUNT_LIMIT,
  });
  for (const [dayOffset, login, standName, slot] of RESERVATIONS)
    await demo.sendMutation(
      demo.users[login],
      "reservation.create",
      {
        id: randomUUID(),
        standId: demo.getStandId(standName),
        date: getDemoDate(dayOffset),
        slot,
      },
      getDemoInstant(-1, "19:40"),
    );
}
