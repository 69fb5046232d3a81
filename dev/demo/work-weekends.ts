import { randomUUID } from "node:crypto";

import { addDaysToDate, getWeekStart } from "@shared/lib/local-time";
import { RSVP_ANSWERS, type RsvpAnswer } from "@shared/records/work-weekend";

import type { DemoLogin } from "./accounts";
import { getDemoDate } from "./dates";
import type { Demo } from "./demo";

interface DemoWorkWeekend {
  title: string;
  notes: string;
  /** It falls on the Saturday this many weeks from the current week. */
  weekOffset: number;
  rsvps: Record<RsvpAnswer, DemoLogin[]>;
  attendees?: DemoLogin[];
}

const DEMO_WORK_WEEKENDS: DemoWorkWeekend[] = [
  {
    title: "Plant the food plots",
    notes: "Jack brings the tractor. Seed and fertilizer are in the barn.",
    weekOffset: -9,
    rsvps: {
      yes: ["owner", "manager", "member", "dale", "travis"],
      maybe: ["marisol"],
      no: ["ray"],
    },
    attendees: ["owner", "manager", "member", "dale", "marisol"],
  },
  {
    title: "Check every stand",
    notes: "New straps on the ladders, and wasp spray in the blinds.",
    weekOffset: -4,
    rsvps: {
      yes: ["owner", "dale", "ray", "marisol"],
      maybe: ["travis"],
      no: ["member"],
    },
    attendees: ["owner", "dale", "ray", "marisol"],
  },
  {
    title: "Rock the creek crossing",
    notes:
      "Meet at Main Camp at 8:00 AM. Bring gloves, a shovel and a chainsaw if you have one. Ray is cooking lunch.",
    weekOffset: 1,
    rsvps: {
      yes: ["owner", "dale", "ray", "marisol"],
      maybe: ["travis"],
      no: ["manager"],
    },
  },
  {
    title: "Camp clean-up",
    notes: "Haul the trash, split firewood and patch the skinning shed roof.",
    weekOffset: 5,
    rsvps: { yes: ["manager", "member"], maybe: ["owner"], no: [] },
  },
];

async function seedWorkWeekend(
  demo: Demo,
  { weekOffset, rsvps, attendees = [], ...fields }: DemoWorkWeekend,
): Promise<void> {
  const { users } = demo;
  const id = randomUUID();
  const date = addDaysToDate(getWeekStart(getDemoDate(weekOffset * 7)), 5);
  await demo.sendMutation(users.owner, "workWeekend.create", {
    ...fields,
    id,
    date,
  });
  for (const answer of RSVP_ANSWERS) {
    for (const login of rsvps[answer])
      await demo.sendMutation(users[login], "workWeekend.setRsvp", {
        id,
        answer,
      });
  }
  for (const login of attendees)
    await demo.sendMutation(users.owner, "workWeekend.setAttendance", {
      id,
      userId: users[login].id,
      hasAttended: true,
    });
}

export async function seedWorkWeekends(demo: Demo): Promise<void> {
  for (const workWeekend of DEMO_WORK_WEEKENDS)
    await seedWorkWeekend(demo, workWeekend);
}
