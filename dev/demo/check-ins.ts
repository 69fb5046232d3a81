import { randomUUID } from "node:crypto";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";

import type { MutationPayload } from "@shared/mutations/mutation";
import type { Instant } from "@shared/records/base";

import type { DemoLogin } from "./accounts";
import { getDemoInstant, getInstantFromNow } from "./dates";
import type { Demo } from "./demo";
import type { DemoStandName } from "./stand-list";

type PastCheckIn = [
  dayOffset: number,
  login: DemoLogin,
  standName: DemoStandName,
  inTime: string,
  outTime: string,
  closedByLogin?: DemoLogin,
];

/** Oldest first, because one phone's check-ins apply in the order sent. */
const PAST_CHECK_INS: PastCheckIn[] = [
  [-13, "owner", "Pipeline Tower", "06:05", "09:50"],
  [-13, "dale", "Creek Bottom", "06:12", "10:25"],
  [-13, "manager", "Live Oak", "15:10", "18:02"],
  [-12, "ray", "Windmill", "06:20", "09:15"],
  [-12, "travis", "Tank Feeder", "11:30", "12:10"],
  [-11, "marisol", "Oat Patch", "15:25", "18:08"],
  [-9, "member", "Mesquite Flat", "06:18", "09:40"],
  [-8, "manager", "Crossing", "12:05", "12:30"],
  [-7, "dale", "Pipeline Tower", "15:02", "18:14"],
  [-6, "owner", "Creek Bottom", "06:08", "10:05"],
  [-6, "marisol", "Windmill", "06:25", "09:35"],
  [-6, "guest", "Windmill", "06:26", "09:35"],
  [-5, "travis", "Sendero", "15:15", "18:05"],
  [-4, "ray", "Oat Patch", "15:40", "18:11"],
  [-3, "member", "Pipeline Tower", "06:15", "10:45"],
  [-2, "manager", "Mesquite Flat", "15:20", "18:09"],
  [-1, "dale", "Live Oak", "06:10", "13:20", "manager"],
  [-1, "owner", "Oat Patch", "15:05", "18:16"],
];

export async function seedCheckIns(demo: Demo): Promise<void> {
  async function createCheckIn(
    login: DemoLogin,
    standName: DemoStandName,
    inAt: Instant,
    details?: Omit<MutationPayload<"checkIn.update">, "id">,
  ): Promise<string> {
    const id = randomUUID();
    await demo.sendMutation(
      demo.users[login],
      "checkIn.create",
      { id, standId: demo.getStandId(standName), ...details },
      inAt,
    );
    return id;
  }

  for (const [
    dayOffset,
    login,
    standName,
    inTime,
    outTime,
    closedByLogin = login,
  ] of PAST_CHECK_INS) {
    const id = await createCheckIn(
      login,
      standName,
      getDemoInstant(dayOffset, inTime),
    );
    await demo.sendMutation(
      demo.users[closedByLogin],
      "checkIn.close",
      { id },
      getDemoInstant(dayOffset, outTime),
    );
  }

  const expectedOutAt = roundToNearestMinutes(getInstantFromNow(70), {
    nearestTo: 30,
  }).toISOString();
  await createCheckIn("ray", "Main Camp", getInstantFromNow(-182));
  await createCheckIn("dale", "Creek Bottom", getInstantFromNow(-134));
  await createCheckIn("marisol", "Oat Patch", getInstantFromNow(-48), {
    note: "with Eli",
  });
  await createCheckIn("travis", "North Feeder", getInstantFromNow(-12), {
    expectedOutAt,
  });
}
