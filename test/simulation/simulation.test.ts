import { setTimeout as delay } from "node:timers/promises";

import { addSeconds } from "date-fns/addSeconds";
import fc from "fast-check";

import { HEARTBEAT_INTERVAL_MS } from "@shared/api/sync";

import { addMember, createTestLease } from "../fixtures/test-lease";
import { setUpTestServer } from "../fixtures/test-server";
import { waitForAssertion } from "../fixtures/wait-for-assertion";
import {
  expectLastCheckInOpen,
  expectLeaseToEqualSnapshot,
  expectOneOpenCheckInAtMost,
  expectRemovedLeasePurged,
  expectWritesAppliedOnceOrRejected,
  listAcceptedWrites,
} from "./invariants";
import { selectItem, TODAY } from "./mutation-payloads";
import { operationArbitrary, runOperation, type Operation } from "./operations";
import {
  createSimulatedPhone,
  TIMER_SPEED_FACTOR,
  type SimulatedPhone,
} from "./simulated-phone";

// The seed fixes the operations. Their interleaving with real I/O still varies between runs.
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 500);
const OPERATION_COUNT_PER_SCENARIO = 250;
const SCENARIO_COUNT = Math.ceil(
  OPERATION_COUNT / OPERATION_COUNT_PER_SCENARIO,
);
const SCENARIO_TIMEOUT_MS = 90_000;

interface Step {
  phoneIndex: number;
  operation: Operation;
  /** Real time for requests and storage writes to progress before the next step. */
  delayMs: number;
  /** How far the server's clock moves. Zero produces equal timestamps. */
  elapsedSeconds: number;
}

const scenarioArbitrary = fc.array(
  fc.record<Step>({
    phoneIndex: fc.nat(999),
    operation: operationArbitrary,
    delayMs: fc.nat(15),
    elapsedSeconds: fc.constantFrom(0, 1, 30),
  }),
  {
    minLength: OPERATION_COUNT_PER_SCENARIO,
    maxLength: OPERATION_COUNT_PER_SCENARIO,
  },
);

const server = setUpTestServer({
  heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS / TIMER_SPEED_FACTOR,
});

/** Four users share two leases, and one of them has two phones. */
async function createScenario() {
  const first = await createTestLease(server, { today: TODAY, plan: "ranch" });
  const second = await createTestLease(server, { plan: "ranch" });
  await addMember(first, { user: second.manager, role: "manager" });
  await addMember(second, { user: first.manager, role: "manager" });
  await addMember(second, { user: first.member });
  await addMember(second, { user: first.guest });

  const users = [
    first.manager,
    first.manager,
    second.manager,
    first.member,
    first.guest,
  ];
  const phones = await Promise.all(
    users.map((user) => createSimulatedPhone(user, first.lease.id)),
  );
  return { phones, leaseIds: [first.lease.id, second.lease.id] };
}

/** Ends the faults and waits until the server has answered every write. */
async function drainQueue(phone: SimulatedPhone) {
  phone.storageFaults.length = 0;
  phone.network.setOffline(false);
  phone.lifecycle.setForeground(true);
  await waitForAssertion(async () => {
    await phone.openApp();
    expect(phone.getUserServices().queueStore.getState().items).toEqual([]);
  });
  await phone.faultyNetwork.waitForDeliveries();
}

function waitForConvergence(phone: SimulatedPhone, leaseIds: string[]) {
  return waitForAssertion(async () => {
    await phone.openApp();
    for (const leaseId of leaseIds)
      await expectLeaseToEqualSnapshot(phone, leaseId);
  });
}

/** The open lease converges by itself, and the others at the next foregrounding. */
async function convergePhone(phone: SimulatedPhone, leaseIds: string[]) {
  const { account } = phone.services.sessionStore.getState();
  await waitForConvergence(
    phone,
    leaseIds.filter((leaseId) => leaseId === account?.activeLeaseId),
  );
  phone.faultyNetwork.requestFaults.length = 0;
  phone.lifecycle.setForeground(true);
  await waitForConvergence(phone, leaseIds);
  // Resolves once the converged state is on disk.
  await phone.getUserServices().syncNow();
}

async function runScenario(steps: Step[]) {
  const { phones, leaseIds } = await createScenario();

  for (const { phoneIndex, operation, delayMs, elapsedSeconds } of steps) {
    server.setNow(addSeconds(server.getNow(), elapsedSeconds));
    await runOperation(selectItem(phones, phoneIndex), operation);
    await delay(delayMs);
  }
  await Promise.all(phones.map(drainQueue));
  await Promise.all(phones.map((phone) => convergePhone(phone, leaseIds)));

  for (const phone of phones) {
    // After an offline launch, the invariants hold only if the phone's storage satisfies them.
    phone.killApp();
    phone.network.setOffline(true);
    await phone.openApp();
    for (const leaseId of leaseIds) {
      await expectLeaseToEqualSnapshot(phone, leaseId);
      await expectRemovedLeasePurged(phone, leaseId);
    }
    await expectWritesAppliedOnceOrRejected(phone);
    await expectOneOpenCheckInAtMost(phone);
    await expectLastCheckInOpen(phone, phones);
    phone.killApp();
  }
  return phones;
}

function summarizePhones(phones: SimulatedPhone[]) {
  const results = phones.flatMap((phone) => phone.faultyNetwork.syncResults);
  const answeredCount = new Set(results.map(({ clientId }) => clientId)).size;
  const acceptedWrites = phones.flatMap(listAcceptedWrites);
  return {
    operationCount: SCENARIO_COUNT * OPERATION_COUNT_PER_SCENARIO,
    queuedCount: phones.flatMap((phone) => phone.queuedWrites).length,
    acceptedCount: acceptedWrites.length,
    acceptedTypeCount: new Set(acceptedWrites.map(({ type }) => type)).size,
    rejectedCount: answeredCount - acceptedWrites.length,
    replayCount: results.length - answeredCount,
  };
}

test(
  "under random faults, every write is applied exactly once or visibly rejected and every phone converges",
  async () => {
    const phones: SimulatedPhone[] = [];

    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (steps) => {
        phones.push(...(await runScenario(steps)));
      }),
      // Shrinking would rerun a scenario of several seconds hundreds of times.
      {
        seed: SEED,
        numRuns: SCENARIO_COUNT,
        unbiased: true,
        endOnFailure: true,
      },
    );

    const summary = summarizePhones(phones);
    if (process.env.SIMULATION_OPERATION_COUNT) console.info(summary);
    // Without replays, the run would not have exercised deduplication.
    expect(summary.replayCount).toBeGreaterThan(0);
  },
  SCENARIO_COUNT * SCENARIO_TIMEOUT_MS,
);
