import { DEMO_ACCOUNTS, DEMO_PASSWORD } from "./accounts";
import { seedCheckIns } from "./check-ins";
import type { Demo } from "./demo";
import { createDemoApi } from "./demo-api";
import { seedDocuments } from "./documents";
import { seedDues } from "./dues";
import { seedHarvests } from "./harvests";
import { seedLeases } from "./leases";
import { seedMessages } from "./messages";
import { seedReservations } from "./reservations";
import { seedStands } from "./stands";
import { seedTasks } from "./tasks";
import { seedWorkWeekends } from "./work-weekends";

export async function isDemoSeeded(apiUrl: string): Promise<boolean> {
  const response = await fetch(`${apiUrl}/auth/sign-in`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({
      email: DEMO_ACCOUNTS.owner.email,
      password: DEMO_PASSWORD,
    }),
  });
  return response.ok;
}

/** Fills an empty database through the HTTP API, so that the data obeys every rule. */
export async function seedDemo(apiUrl: string): Promise<Demo> {
  const demo = await seedLeases(createDemoApi(apiUrl));
  await seedStands(demo);
  await seedReservations(demo);
  await seedCheckIns(demo);
  await seedTasks(demo);
  await seedDocuments(demo);
  await seedWorkWeekends(demo);
  await seedMessages(demo);
  await seedHarvests(demo);
  await seedDues(demo);
  return demo;
}
