import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import fc from "fast-check";

import { mutationSchema, type MutationType } from "@shared/mutations/mutation";

import { sendRequest } from "../fixtures/test-api";
import { REQUEST_FAULTS, SOCKET_FAULTS } from "./faulty-network";
import { buildPayloads } from "./mutation-payloads";
import { STORAGE_FAULTS, type SimulatedPhone } from "./simulated-phone";

const CLOCK_OFFSETS_MS = [
  0,
  millisecondsInMinute,
  180 * millisecondsInMinute,
  400 * millisecondsInDay,
].flatMap((offsetMs) => [offsetMs, -offsetMs]);

/** Favors the core job and conflicts, and then the types that create the records that the others need. */
function getMutationWeight(type: MutationType) {
  if (type === "checkIn.create") return 20;
  if (type === "checkIn.close" || type === "reservation.create") return 10;
  return type.endsWith(".create") || type === "membership.changeRole" ? 3 : 1;
}

function createOperationArbitrary<const Kind extends string, Value>(
  kind: Kind,
  weight: number,
  value: fc.Arbitrary<Value>,
) {
  return { weight, arbitrary: value.map((value) => ({ kind, value })) };
}

const indexArbitrary = fc.nat(999);

const writeArbitrary = fc.record({
  type: fc.oneof(
    ...mutationSchema.options.map(({ shape: { type } }) => ({
      weight: getMutationWeight(type.value),
      arbitrary: fc.constant(type.value),
    })),
  ),
  recordIndex: indexArbitrary,
  memberIndex: indexArbitrary,
  valueIndex: indexArbitrary,
});

export const operationArbitrary = fc.oneof(
  createOperationArbitrary("enqueueMutation", 66, writeArbitrary),
  createOperationArbitrary(
    "injectRequestFaults",
    8,
    fc.array(fc.constantFrom(...REQUEST_FAULTS), { maxLength: 8 }),
  ),
  createOperationArbitrary(
    "injectSocketFault",
    4,
    fc.constantFrom(...SOCKET_FAULTS),
  ),
  createOperationArbitrary(
    "injectStorageFault",
    6,
    fc.record({
      precedingWriteCount: fc.nat(12),
      fault: fc.constantFrom(...STORAGE_FAULTS),
    }),
  ),
  createOperationArbitrary("setOffline", 5, fc.boolean()),
  createOperationArbitrary(
    "setForeground",
    2,
    fc.constantFrom(true, true, false),
  ),
  createOperationArbitrary(
    "setClockOffset",
    3,
    fc.constantFrom(...CLOCK_OFFSETS_MS),
  ),
  createOperationArbitrary("openLease", 4, indexArbitrary),
  createOperationArbitrary("killApp", 1, fc.constant(null)),
  createOperationArbitrary("revokeToken", 1, fc.constant(null)),
);

type GeneratedValue<Source> =
  Source extends fc.Arbitrary<infer Value> ? Value : never;
export type Operation = GeneratedValue<typeof operationArbitrary>;

async function openLease(phone: SimulatedPhone, leaseIndex: number) {
  const leaseIds = Object.keys(
    phone.getUserServices().leaseViewStore.getState(),
  );
  const leaseId = leaseIds[leaseIndex % leaseIds.length];
  if (leaseId) await phone.openLease(leaseId);
}

async function enqueueMutation(
  phone: SimulatedPhone,
  { type, ...indexes }: GeneratedValue<typeof writeArbitrary>,
) {
  const leaseId = phone.services.sessionStore.getState().account?.activeLeaseId;
  const view = leaseId && phone.getView(leaseId);
  if (!view) return openLease(phone, indexes.recordIndex);

  // Throws for a payload that no longer matches its schema, which the app would only refuse.
  const { payload } = mutationSchema.parse({
    type,
    payload: buildPayloads(view, indexes)[type],
  });
  const result = await phone
    .getUserServices()
    .enqueueMutation(leaseId, type, payload);
  if (result.status === "queued")
    phone.queuedWrites.push({
      clientId: result.clientId,
      leaseId,
      type,
      payload,
    });
  else if (type === "checkIn.create" && view.membership.status === "active")
    expect(result.code).toBe("storage_failed");
}

async function revokeToken({ user, services }: SimulatedPhone) {
  const { token } = services.sessionStore.getState();
  if (token) await sendRequest({ ...user, token }, "POST", "/auth/sign-out");
}

export async function runOperation(
  phone: SimulatedPhone,
  { kind, value }: Operation,
) {
  await phone.openApp();
  switch (kind) {
    case "enqueueMutation":
      return enqueueMutation(phone, value);
    case "injectRequestFaults":
      return phone.faultyNetwork.requestFaults.push(...value);
    case "injectSocketFault":
      return phone.faultyNetwork.injectSocketFault(value);
    case "injectStorageFault":
      return phone.storageFaults.push(
        ...Array(value.precedingWriteCount).fill(null),
        value.fault,
      );
    case "setOffline":
      return phone.network.setOffline(value);
    case "setForeground":
      return phone.lifecycle.setForeground(value);
    case "setClockOffset":
      return phone.setClockOffset(value);
    case "openLease":
      return openLease(phone, value);
    case "killApp":
      return phone.killApp();
    case "revokeToken":
      return revokeToken(phone);
  }
}
