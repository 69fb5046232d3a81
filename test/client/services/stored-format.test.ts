import { getRecordColumns, RECORD_TABLES } from "@server/db/record-tables";
import { leases } from "@server/db/schema/leases";
import { parseMutation } from "@shared/mutations/mutation";
import { COLLECTION_NAMES } from "@shared/records/collections";

// Storage as the first release writes it. Once released, never edit it: migrate in json-storage.ts.
import storedValues from "../../fixtures/phone/storage-format-1.json";
import { createTestPhone } from "../../fixtures/test-phone";
import { getOwnCheckIn, getQueue } from "./phone-actions";

const storedAccount = storedValues["session/account"].value;

async function launchWithStoredValues(formatVersion = 1) {
  const phone = createTestPhone({
    url: "",
    getNow: () => new Date("2027-11-03T15:00:00Z"),
  });
  phone.network.setOffline(true);
  for (const [key, { value }] of Object.entries(storedValues))
    phone.storage.values.set(key, JSON.stringify({ formatVersion, value }));
  await phone.services.restoreSession();
  return phone;
}

describe("storage at format version 1", () => {
  test("opens the account", async () => {
    const phone = await launchWithStoredValues();

    expect(phone.services.sessionStore.getState()).toMatchObject({
      status: "ready",
      account: storedAccount,
    });
  });

  test("opens the unsent, accepted and rejected mutations", async () => {
    const phone = await launchWithStoredValues();

    expect(getQueue(phone)).toMatchObject({
      items: [
        {
          mutation: { type: "workWeekend.setRsvp" },
          acceptedVersion: expect.any(Number),
        },
        { mutation: { type: "checkIn.close" }, acceptedVersion: null },
        { mutation: { type: "checkIn.create" }, acceptedVersion: null },
        { mutation: { type: "message.create" }, acceptedVersion: null },
      ],
      rejections: [
        {
          mutation: { type: "reservation.create" },
          reason: "Stand already taken.",
        },
      ],
    });
  });

  test("holds only mutations that the server still parses", async () => {
    const phone = await launchWithStoredValues();

    for (const { mutation } of getQueue(phone).items)
      expect(parseMutation(mutation)).toMatchObject({
        status: "valid",
        mutation: { payload: mutation.payload },
      });
  });

  test("shows the pending check-in at its cached stand", async () => {
    const phone = await launchWithStoredValues();

    expect(getOwnCheckIn(phone)).toMatchObject({
      checkIn: { note: "With Eli" },
      stand: { name: "Creek Bottom" },
      lease: { name: "Cedar Creek" },
      isPending: true,
    });
  });

  test.each(COLLECTION_NAMES)(
    "opens the cached %s with every current field",
    async (name) => {
      const phone = await launchWithStoredValues();
      const expectedFieldNames = Object.keys(
        getRecordColumns({ ...RECORD_TABLES, leases }[name]),
      );

      const record = phone.getUserServices().leaseCache.getState()[
        storedAccount.activeLeaseId
      ]?.records[name][0];

      expect(Object.keys(record ?? {})).toEqual(
        expect.arrayContaining(expectedFieldNames),
      );
    },
  );

  test("opens the lease list, preferences and unsent photo", async () => {
    const { leaseListStore, preferencesStore, photoStore } = (
      await launchWithStoredValues()
    ).getUserServices();

    expect(leaseListStore.getState()).toMatchObject([
      { name: "Cedar Creek", role: "manager" },
    ]);
    expect(preferencesStore.getState()).toEqual({
      [storedAccount.activeLeaseId]: { isPlainMapPreferred: true },
    });
    expect(photoStore.getState()).toMatchObject([{ status: "draft" }]);
  });
});

test("storage from a later release is neither opened nor cleared", async () => {
  const phone = await launchWithStoredValues(999);

  expect(phone.services.sessionStore.getState().status).toBe("unreadable");
  expect([...phone.storage.values.keys()]).toEqual(Object.keys(storedValues));
});
