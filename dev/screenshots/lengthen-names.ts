import type { Demo } from "../demo/demo";

const MAX_NAME_LENGTH = 80;
const NAME_PADDING =
  " Montgomery-Featherstonehaugh of the Upper San Saba River Bottom";
const LARGE_AMOUNT_CENTS = 98_765_432;

/** Keeps `name` as the prefix, so that the scenarios' selectors still match. */
function padName(name: string): string {
  return name.padEnd(MAX_NAME_LENGTH, NAME_PADDING);
}

/** Gives every name in the demo lease the maximum length, and raises its dues to six figures. */
export async function lengthenNames(demo: Demo): Promise<void> {
  const { owner } = demo.users;
  const records = await demo.fetchRecords(owner);

  for (const user of Object.values(demo.users))
    await demo.sendRequest(user, "PATCH", "/account", {
      displayName: padName(user.displayName),
    });
  await demo.sendMutation(owner, "lease.update", {
    name: padName(demo.lease.name),
  });
  for (const { id, name } of records.properties)
    await demo.sendMutation(owner, "property.update", {
      id,
      name: padName(name),
    });
  for (const { id, name } of records.stands)
    await demo.sendMutation(owner, "stand.update", { id, name: padName(name) });
  for (const { id, title } of records.tasks)
    await demo.sendMutation(owner, "task.update", {
      id,
      title: padName(title),
    });
  for (const { id, title } of records.workWeekends)
    await demo.sendMutation(owner, "workWeekend.update", {
      id,
      title: padName(title),
    });
  for (const { id, title } of records.documents)
    await demo.sendMutation(owner, "document.update", {
      id,
      title: padName(title),
    });
  await demo.sendMutation(owner, "dues.bulkUpdate", {
    season: demo.lease.season,
    amountCents: LARGE_AMOUNT_CENTS,
  });
}
